import { partition, sumBy } from 'es-toolkit';

import { getHorizontalGap, type Fragment } from './fragment';

const MIN_PROSE_LINE_LENGTH = 15;
const MIN_PROSE_LINE_COUNT = 2;
const MIN_PROSE_CHARACTER_RATIO = 0.6;
/** In line heights. The baselines of two columns need not align. */
const MAX_BASELINE_OFFSET = 1.2;
const THREE_WORDS = /[^\d ] [^\d ]+ [^\d ]/;
// Thai, kana and Han are written without spaces.
const UNSPACED_PHRASE = /[\u0e00-\u0e7f\u3001-\u30ff\u3400-\u9fff\uff0c]{8}/;

/** Two columns, which together hold the fragments from `startIndex` to before `endIndex`. */
type ColumnPair = { startIndex: number; endIndex: number; left: Fragment[]; right: Fragment[] };

function isProseLine({ line: { text } }: Fragment): boolean {
  const hasWords = text.length >= MIN_PROSE_LINE_LENGTH && THREE_WORDS.test(text);
  return hasWords || UNSPACED_PHRASE.test(text);
}

function isProseColumn(fragments: Fragment[]): boolean {
  const proseLines = fragments.filter(isProseLine);
  const getLength = (fragment: Fragment): number => fragment.line.text.length;
  return (
    proseLines.length >= MIN_PROSE_LINE_COUNT &&
    sumBy(proseLines, getLength) >= sumBy(fragments, getLength) * MIN_PROSE_CHARACTER_RATIO
  );
}

/** An x position between two side-by-side lines, next to the aligned edge, not the ragged one. */
function findGutterX(upper: Fragment, lower: Fragment, isPageRightToLeft: boolean): number | null {
  const gap = getHorizontalGap(upper, lower);
  const lineHeight = Math.min(upper.height, lower.height);
  if (gap <= 0 || lower.centerY - upper.centerY > lineHeight * MAX_BASELINE_OFFSET) return null;

  const [left, right] = upper.centerX < lower.centerX ? [upper, lower] : [lower, upper];
  const margin = Math.min(gap, lineHeight) / 2;
  return isPageRightToLeft
    ? left.centerX + left.width / 2 + margin
    : right.centerX - right.width / 2 - margin;
}

/** Extends a gutter up and down from `index` until a fragment, such as a title, crosses it. */
function splitAtGutter(fragments: Fragment[], index: number, gutterX: number): ColumnPair {
  const isBesideGutter = (fragment: Fragment): boolean =>
    Math.abs(fragment.centerX - gutterX) >= fragment.width / 2;
  let startIndex = index;
  let endIndex = index;
  while (startIndex > 0 && isBesideGutter(fragments[startIndex - 1])) startIndex--;
  while (endIndex < fragments.length && isBesideGutter(fragments[endIndex])) endIndex++;

  const [left, right] = partition(
    fragments.slice(startIndex, endIndex),
    (fragment) => fragment.centerX < gutterX,
  );
  return { startIndex, endIndex, left, right };
}

function findProseColumns(fragments: Fragment[], isPageRightToLeft: boolean): ColumnPair | null {
  let previousProseLine: Fragment | null = null;
  for (let index = 0; index < fragments.length; index++) {
    const fragment = fragments[index];
    if (!isProseLine(fragment)) continue;
    const gutterX =
      previousProseLine && findGutterX(previousProseLine, fragment, isPageRightToLeft);
    previousProseLine = fragment;
    if (gutterX === null) continue;

    const columns = splitAtGutter(fragments, index, gutterX);
    if (isProseColumn(columns.left) && isProseColumn(columns.right)) return columns;
    // The range is a table. Skipping it keeps the search linear.
    index = Math.max(index, columns.endIndex - 1);
  }
  return null;
}

/**
 * Splits fragments, sorted top to bottom, into blocks in reading order. A gutter separates blocks
 * only if it has prose on both sides, so a receipt or a table stays one block.
 */
export function splitIntoBlocks(fragments: Fragment[], isPageRightToLeft: boolean): Fragment[][] {
  const blocks: Fragment[][] = [];
  const stack = [fragments];
  for (let block = stack.pop(); block; block = stack.pop()) {
    const columns = findProseColumns(block, isPageRightToLeft);
    if (columns) {
      const { startIndex, endIndex, left, right } = columns;
      const [first, second] = isPageRightToLeft ? [right, left] : [left, right];
      stack.push(block.slice(endIndex), second, first, block.slice(0, startIndex));
    } else if (block.length > 0) {
      blocks.push(block);
    }
  }
  return blocks;
}
