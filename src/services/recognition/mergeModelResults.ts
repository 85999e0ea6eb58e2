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
function estimateCorrectCharacters(line: RecognizedLine): number {
  return line.text.length * line.confidence;
}

export function mergeModelResults(linesByModel: RecognizedLine[][]): RecognizedLine[] {
  return linesByModel.reduce((mergedLines, modelLines) => {
    const betterLines = modelLines.filter(
      (line) =>
        estimateCorrectCharacters(line) >=
        sumBy(
          mergedLines.filter((other) => isSameArea(line, other)),
          estimateCorrectCharacters,
        ),
    );
    return [
      ...mergedLines.filter((line) => !betterLines.some((other) => isSameArea(line, other))),
      ...betterLines,
    ];
  });
}
