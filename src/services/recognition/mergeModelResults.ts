import { sumBy } from 'es-toolkit';

import type { RecognizedLine } from '@/types/textRecognizer';

import { getOverlapHeight, getOverlapWidth } from './boxes';

const MIN_DUPLICATE_AREA_RATIO = 0.6;

function isSameArea(first: RecognizedLine, second: RecognizedLine): boolean {
  const overlapHeight = getOverlapHeight(first, second);
  if (overlapHeight <= 0) return false;
  const minArea = Math.min(first.w * first.h, second.w * second.h);
  return overlapHeight * getOverlapWidth(first, second) > minArea * MIN_DUPLICATE_AREA_RATIO;
}

/** A model skips or misreads, with low confidence, the characters of another model's script. */
function estimateCorrectCharacters(lines: RecognizedLine[]): number {
  return sumBy(lines, (line) => line.text.length * line.confidence);
}

function mergeTwoResults(
  firstLines: RecognizedLine[],
  secondLines: RecognizedLine[],
): RecognizedLine[] {
  const mergedLines = new Set([...firstLines, ...secondLines]);
  for (const line of secondLines) {
    // One model may read as a single line what the other reads as several.
    const firstReading = firstLines.filter(
      (other) => mergedLines.has(other) && isSameArea(line, other),
    );
    if (!mergedLines.has(line) || firstReading.length === 0) continue;
    const secondReading = secondLines.filter(
      (other) => mergedLines.has(other) && firstReading.some((first) => isSameArea(first, other)),
    );
    const isSecondBetter =
      estimateCorrectCharacters(secondReading) > estimateCorrectCharacters(firstReading);
    for (const duplicate of isSecondBetter ? firstReading : secondReading) {
      mergedLines.delete(duplicate);
    }
  }
  return [...mergedLines];
}

/**
 * Merges what one or more script models read in the same image. Every model reads Latin text, so
 * where boxes coincide only the best reading is kept.
 */
export function mergeModelResults(linesByModel: RecognizedLine[][]): RecognizedLine[] {
  return linesByModel.reduce(mergeTwoResults);
}
