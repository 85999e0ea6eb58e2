import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { applySplice } from '@/services/keywords/bytes';
import { classifyInterruptedWrite } from '@/services/keywords/interruptedWrite';
import { createKeywordSplice } from '@/services/keywords/keywordSplice';

import { concatParts, JPEG, PROGRESSIVE_JPEG } from './imageFixtures';

const ORIGINAL = concatParts(JPEG, 'trailer');
const SPLICE = createKeywordSplice(ORIGINAL, 'Tax')!;
const UPDATED = Buffer.from(applySplice(ORIGINAL, SPLICE));

function classifyContent(current) {
  return classifyInterruptedWrite(current, ORIGINAL, UPDATED);
}

test.each([
  ['the original content', 'intact', ORIGINAL],
  ['the updated content', 'intact', UPDATED],
  ['an empty file', 'half-written', Buffer.alloc(0)],
  ['a truncated file', 'half-written', UPDATED.subarray(0, 1500)],
  ['a zeroed sector', 'half-written', Buffer.from(UPDATED).fill(0, 1024, 1536)],
  [
    'an extended file that is not yet overwritten',
    'half-written',
    concatParts(ORIGINAL, UPDATED.subarray(ORIGINAL.length)),
  ],
  ['a re-encoded image', 'edited', PROGRESSIVE_JPEG],
  ['appended data', 'edited', concatParts(UPDATED, 'x')],
  ['a removed trailer', 'edited', JPEG],
  ['a removed trailer after the write', 'edited', UPDATED.subarray(0, -'trailer'.length)],
  ['erased GPS tags', 'edited', Buffer.from(UPDATED).fill(0, SPLICE.start - 48, SPLICE.start)],
])('%s is %s', (_name, expectedState, current) => {
  expect(classifyContent(current)).toBe(expectedState);
});

test('a write that stops at any offset is half-written', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: ORIGINAL.length - 1 }), (offset) => {
      const current = concatParts(
        UPDATED.subarray(0, offset),
        ORIGINAL.subarray(offset),
        UPDATED.subarray(ORIGINAL.length),
      );

      expect(classifyContent(current)).toBe('half-written');
    }),
    { seed: 1, numRuns: 300 },
  );
});
