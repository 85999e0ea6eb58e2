import { getHorizontalGap, isRightToLeft, sortTopToBottom, type Fragment } from './fragment';

/** A total may be printed at double height. Beyond that, the text belongs to something else. */
const MAX_HEIGHT_RATIO = 2.5;

function isOnSameRow(upper: Fragment, lower: Fragment): boolean {
  const minHeight = Math.min(upper.height, lower.height);
  const maxHeight = Math.max(upper.height, lower.height);
  return lower.centerY - upper.centerY < maxHeight / 2 && maxHeight <= minHeight * MAX_HEIGHT_RATIO;
}

function isStacked(first: Fragment, second: Fragment): boolean {
  return -getHorizontalGap(first, second) > Math.min(first.width, second.width) / 2;
}

function orderRow(row: Fragment[], isPageRightToLeft: boolean): Fragment[][] {
  if (row.length === 1) return [row];
  const direction = isPageRightToLeft || isRightToLeft(row) ? -1 : 1;
  const ordered = [...row].sort((first, second) => direction * (first.centerX - second.centerX));
  const hasStackedFragments = ordered.some(
    (fragment, index) => index > 0 && isStacked(ordered[index - 1], fragment),
  );
  return hasStackedFragments ? sortTopToBottom(row).map((fragment) => [fragment]) : [ordered];
}

/** Groups fragments, sorted top to bottom, into rows that are each in reading order. */
export function groupIntoRows(fragments: Fragment[], isPageRightToLeft: boolean): Fragment[][] {
  const rows: Fragment[][] = [];
  for (const fragment of fragments) {
    const currentRow = rows[rows.length - 1];
    if (currentRow && isOnSameRow(currentRow[0], fragment)) currentRow.push(fragment);
    else rows.push([fragment]);
  }
  return rows.flatMap((row) => orderRow(row, isPageRightToLeft));
}
