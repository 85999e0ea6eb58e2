import { clamp, median } from 'es-toolkit';

import { getHorizontalGap, sortTopToBottom, type Fragment } from './fragment';

const DEGREE = Math.PI / 180;
/** A text height cannot be recovered from a bounding box as the skew approaches 45 degrees. */
const MAX_SKEW = 30 * DEGREE;
const SEARCH_STEP = 0.25 * DEGREE;
const SEARCH_RADIUS_WITH_ANGLES = 2 * DEGREE;
const SEARCH_RADIUS_WITHOUT_ANGLES = 8 * DEGREE;
/** How many following fragments each one is compared with. Keeps the search linear. */
const NEIGHBOR_COUNT = 8;
/** Evenly spaced rows also align when shifted by one row, so a smaller correction is preferred. */
const PENALTY_PER_STEP = 0.005;
// Both in line heights.
const ROW_TOLERANCE = 0.5;
const MARGIN_TOLERANCE = 0.25;

/** The skew that would align two fragments. Both values are in radians. */
type Alignment = { skew: number; tolerance: number };

function rotateFragment(fragment: Fragment, sine: number, cosine: number): Fragment {
  const { line, centerX, centerY, width, height } = fragment;
  // A bounding box grows with the skew of its text. This solves for the size of the text.
  const determinant = cosine * cosine - sine * sine;
  const textWidth = (width * cosine - height * Math.abs(sine)) / determinant;
  const textHeight = (height * cosine - width * Math.abs(sine)) / determinant;
  const minSize = Math.min(height, width / line.text.length);
  return {
    line,
    centerX: centerX * cosine + centerY * sine,
    centerY: centerY * cosine - centerX * sine,
    width: Math.max(textWidth, minSize),
    height: Math.max(textHeight, minSize),
  };
}

function removeSkew(fragments: Fragment[], skew: number): Fragment[] {
  const sine = Math.sin(skew);
  const cosine = Math.cos(skew);
  return sortTopToBottom(fragments.map((fragment) => rotateFragment(fragment, sine, cosine)));
}

/** The median deviation of the recognizer's angles from a quarter turn, in radians. */
function getReportedSkew(fragments: Fragment[]): number | null {
  const deviations = fragments
    .map((fragment) => fragment.line.angle)
    .filter((angle) => angle !== undefined)
    .map((angle) => angle - Math.round(angle / 90) * 90);
  return deviations.length > 0 ? clamp(median(deviations) * DEGREE, -MAX_SKEW, MAX_SKEW) : null;
}

/** Side-by-side fragments may share a row. */
function getRowAlignment(upper: Fragment, lower: Fragment): Alignment | null {
  if (getHorizontalGap(upper, lower) <= 0) return null;
  const distance = lower.centerX - upper.centerX;
  return {
    skew: Math.atan((lower.centerY - upper.centerY) / distance),
    tolerance: (Math.min(upper.height, lower.height) * ROW_TOLERANCE) / Math.abs(distance),
  };
}

/** Stacked fragments may share a left margin. */
function getMarginAlignment(upper: Fragment, lower: Fragment): Alignment | null {
  const distance = lower.centerY - upper.centerY;
  if (getHorizontalGap(upper, lower) > 0 || distance === 0) return null;
  const offset = upper.centerX - upper.width / 2 - (lower.centerX - lower.width / 2);
  return {
    skew: Math.atan(offset / distance),
    tolerance: (Math.min(upper.height, lower.height) * MARGIN_TOLERANCE) / distance,
  };
}

function listAlignments(
  sortedFragments: Fragment[],
  getAlignment: (upper: Fragment, lower: Fragment) => Alignment | null,
): Alignment[] {
  const alignments: Alignment[] = [];
  sortedFragments.forEach((upper, index) => {
    for (const lower of sortedFragments.slice(index + 1, index + 1 + NEIGHBOR_COUNT)) {
      const alignment = getAlignment(upper, lower);
      if (alignment) alignments.push(alignment);
    }
  });
  return alignments;
}

/** A Hough transform: each alignment votes for the skews within its tolerance. */
function estimateSkew(alignments: Alignment[], searchRadius: number): number {
  const maxStep = Math.round(searchRadius / SEARCH_STEP);
  const votes = new Float64Array(2 * maxStep + 1);
  for (const { skew, tolerance } of alignments) {
    const firstStep = Math.max(-maxStep, Math.ceil((skew - tolerance) / SEARCH_STEP));
    const lastStep = Math.min(maxStep, Math.floor((skew + tolerance) / SEARCH_STEP));
    for (let step = firstStep; step <= lastStep; step++) {
      votes[step + maxStep] += 1 - Math.abs(step * SEARCH_STEP - skew) / tolerance;
    }
  }

  let bestStep = 0;
  // Any one pair aligns at some skew, so a single vote is no evidence.
  let bestScore = 1;
  for (let step = -maxStep; step <= maxStep; step++) {
    const score = votes[step + maxStep] * (1 - Math.abs(step) * PENALTY_PER_STEP);
    if (score > bestScore) {
      bestStep = step;
      bestScore = score;
    }
  }
  return bestStep * SEARCH_STEP;
}

function estimateCorrection(sortedFragments: Fragment[], hasAngles: boolean): number {
  const rowAlignments = listAlignments(sortedFragments, getRowAlignment);
  // The order of a single column does not depend on its skew.
  if (rowAlignments.length === 0) return 0;
  if (hasAngles) return estimateSkew(rowAlignments, SEARCH_RADIUS_WITH_ANGLES);
  // In a wide search, only the margins distinguish tilted rows from alternating chat bubbles.
  const marginAlignments = listAlignments(sortedFragments, getMarginAlignment);
  return estimateSkew([...rowAlignments, ...marginAlignments], SEARCH_RADIUS_WITHOUT_ANGLES);
}

/** Rotates the fragments of a tilted photo until rows are horizontal, sorted top to bottom. */
export function deskewFragments(fragments: Fragment[]): Fragment[] {
  const reportedSkew = getReportedSkew(fragments);
  const initialSkew = reportedSkew ?? 0;
  const deskewed = removeSkew(fragments, initialSkew);
  const correction = estimateCorrection(deskewed, reportedSkew !== null);
  return correction === 0 ? deskewed : removeSkew(fragments, initialSkew + correction);
}
