import { meanBy, partition } from 'es-toolkit';

import type { NormalizedBox } from '@/types/common';
import type { RecognizedLine } from '@/types/textRecognizer';

import { getUnionBox } from '../boxes';
import { splitIntoBlocks } from './columns';
import { deskewFragments } from './deskew';
import { createFragment, isRightToLeft, type Fragment } from './fragment';
import { groupByOrientation } from './orientation';
import { groupIntoRows } from './rows';

function joinLines(lines: RecognizedLine[]): RecognizedLine {
  const boxes: NormalizedBox[] = lines;
  const { x, y, w, h } = boxes.reduce(getUnionBox);
  const text = lines.map((line) => line.text).join(' ');
  return { text, x, y, w, h, confidence: meanBy(lines, (line) => line.confidence) };
}

function findRows(uprightFragments: Fragment[]): RecognizedLine[][] {
  const isPageRightToLeft = isRightToLeft(uprightFragments);
  return splitIntoBlocks(deskewFragments(uprightFragments), isPageRightToLeft)
    .flatMap((block) => groupIntoRows(block, isPageRightToLeft))
    .map((row) => row.map((fragment) => fragment.line));
}

/**
 * Returns one line per row of text, in reading order. Lines with an empty box come last.
 * `aspectRatio` is the image's width divided by its height.
 */
export function arrangeInReadingOrder(
  lines: RecognizedLine[],
  aspectRatio: number,
): RecognizedLine[] {
  const [linesWithBox, linesWithoutBox] = partition(lines, (line) => line.w > 0 && line.h > 0);
  const fragments = linesWithBox.map((line) => createFragment(line, aspectRatio));
  const rows = groupByOrientation(fragments).flatMap(findRows);
  return [...rows, ...linesWithoutBox.map((line) => [line])].map(joinLines);
}
