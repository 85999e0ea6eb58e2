import { expect, test } from 'vitest';

import { isConfidentLine } from '../../../dev/recognition/isConfidentLine';

test.each([
  { text: 'Tea', wordConfidence: 80, lineConfidence: 10, expected: true },
  { text: 'Tea', wordConfidence: 79, lineConfidence: 59, expected: false },
  { text: 'B2', wordConfidence: 99, lineConfidence: 59, expected: false },
  { text: 'B2', wordConfidence: 60, lineConfidence: 60, expected: true },
  { text: 'i|', wordConfidence: 99, lineConfidence: 99, expected: false },
])(
  'returns $expected for $text at word confidence $wordConfidence and line confidence $lineConfidence',
  ({ text, wordConfidence, lineConfidence, expected }) => {
    const words = [{ text, confidence: wordConfidence }];

    expect(isConfidentLine({ text, confidence: lineConfidence, words })).toBe(expected);
  },
);
