import { range } from 'es-toolkit';

import { startsWithBytes } from './bytes';
import { endsAtImageEnd } from './keywordSplice';

/**
 * - `intact`: the file equals the original or the updated content.
 * - `half-written`: it holds only parts of the two.
 * - `edited`: another app has changed it.
 */
export type InterruptedWriteState = 'intact' | 'half-written' | 'edited';

const SECTOR_SIZE = 512;

function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  return left.length === right.length && startsWithBytes(left, right);
}

/** Classifies the `current` content of a file whose overwrite with `updated` was interrupted. */
export function classifyInterruptedWrite(
  current: Uint8Array,
  original: Uint8Array,
  updated: Uint8Array,
): InterruptedWriteState {
  if (areBytesEqual(current, original) || areBytesEqual(current, updated)) return 'intact';
  // An editor that only removes a trailer leaves a prefix of the file that is still an image.
  const isPrefix = startsWithBytes(original, current) || startsWithBytes(updated, current);
  const isTrailerRemoved = isPrefix && endsAtImageEnd(current);
  if (current.length > updated.length || isTrailerRemoved) return 'edited';

  // After a power loss, sectors are stored in any order and an unwritten one may read as zeros.
  const isFromInterruptedWrite = (start: number): boolean => {
    const sector = current.subarray(start, start + SECTOR_SIZE);
    const isExpectedByte = (byte: number, index: number): boolean =>
      byte === updated[start + index] || byte === (original[start + index] ?? 0);
    return sector.every(isExpectedByte) || sector.every((byte) => byte === 0);
  };
  const sectorOffsets = range(0, current.length, SECTOR_SIZE);
  return sectorOffsets.every(isFromInterruptedWrite) ? 'half-written' : 'edited';
}
