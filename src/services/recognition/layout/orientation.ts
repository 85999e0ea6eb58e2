import { groupBy, sumBy } from 'es-toolkit';

import type { Fragment } from './fragment';

const MIN_ELONGATED_TEXT_LENGTH = 3;
const MIN_ELONGATION = 1.5;
// Kana, Han and Hangul.
const CJK_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

/** Clockwise quarter turns from 0 to 3. */
function getReportedQuarterTurns({ line }: Fragment): number {
  return ((Math.round((line.angle ?? 0) / 90) % 4) + 4) % 4;
}

function hasVerticalShape({ line, width, height }: Fragment): boolean {
  return line.text.length >= MIN_ELONGATED_TEXT_LENGTH && height > width * MIN_ELONGATION;
}

function hasHorizontalShape({ line, width, height }: Fragment): boolean {
  return line.text.length >= MIN_ELONGATED_TEXT_LENGTH && width > height * MIN_ELONGATION;
}

/**
 * Vertical CJK lines advance from right to left, like text turned clockwise. For other scripts,
 * the order in which the recognizer returned the lines is the only evidence of the direction.
 */
function inferQuarterTurns(verticalFragments: Fragment[]): number {
  const first = verticalFragments[0];
  const last = verticalFragments[verticalFragments.length - 1];
  const isCjk = verticalFragments.some((fragment) => CJK_CHARACTER.test(fragment.line.text));
  return !isCjk && first.centerX < last.centerX ? 3 : 1;
}

function rotateCounterclockwise(fragment: Fragment, quarterTurns: number): Fragment {
  if (quarterTurns === 0) return fragment;
  const { line, centerX, centerY, width, height } = fragment;
  const rotated = { line, centerX: centerY, centerY: -centerX, width: height, height: width };
  return rotateCounterclockwise(rotated, quarterTurns - 1);
}

/**
 * Groups fragments by text orientation and rotates each group upright.
 * The group with the most text comes first.
 */
export function groupByOrientation(fragments: Fragment[]): Fragment[][] {
  const verticalFragments = fragments.filter(hasVerticalShape);
  const inferredTurns = verticalFragments.length > 0 ? inferQuarterTurns(verticalFragments) : 0;
  // The shape of a line of one or two characters says nothing, so it follows the majority.
  const isMostlyVertical = verticalFragments.length > fragments.filter(hasHorizontalShape).length;
  const isVertical = (fragment: Fragment): boolean =>
    isMostlyVertical ? !hasHorizontalShape(fragment) : hasVerticalShape(fragment);
  const getQuarterTurns = (fragment: Fragment): number =>
    getReportedQuarterTurns(fragment) || (isVertical(fragment) ? inferredTurns : 0);
  const countCharacters = (group: Fragment[]): number =>
    sumBy(group, (fragment) => fragment.line.text.length);

  return Object.entries(groupBy(fragments, getQuarterTurns))
    .map(([quarterTurns, group]) =>
      group.map((fragment) => rotateCounterclockwise(fragment, Number(quarterTurns))),
    )
    .sort((first, second) => countCharacters(second) - countCharacters(first));
}
