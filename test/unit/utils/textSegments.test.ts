import { expect, test } from 'vitest';

import { splitIntoLines, splitIntoSegments } from '@/utils/textSegments';

test('segments alternate around the highlights', () => {
  expect(splitIntoSegments('Total 4.20', [{ start: 0, end: 5 }])).toEqual([
    { text: 'Total', isHighlighted: true },
    { text: ' 4.20', isHighlighted: false },
  ]);
});

test('a highlight across a line break is split between the lines', () => {
  expect(splitIntoLines('my boarding\npass 4\ngate', [{ start: 3, end: 16 }])).toEqual([
    { text: 'my boarding', highlights: [{ start: 3, end: 11 }] },
    { text: 'pass 4', highlights: [{ start: 0, end: 4 }] },
    { text: 'gate', highlights: [] },
  ]);
});

test('empty text has no lines', () => {
  expect(splitIntoLines('', [])).toEqual([]);
});
