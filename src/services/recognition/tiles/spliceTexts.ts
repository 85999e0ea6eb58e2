/** Characters vary in width, so a count that is estimated from boxes is inexact. */
const LENGTH_TOLERANCE_RATIO = 0.25;
const MIN_LENGTH_TOLERANCE = 3;
/** Low enough for one misread character in the middle and a cut character at each end. */
const MIN_MATCH_RATIO = 0.35;
/** A run of this length suffices for a long line, which may have several misread characters. */
const SUFFICIENT_MATCH_LENGTH = 8;

/** `length` equal characters, from `firstIndex` in one text and `secondIndex` in the other. */
type CommonRun = { firstIndex: number; secondIndex: number; length: number };

/** The longest run of equal characters when `second` starts at index `offset` of `first`. */
function findCommonRun(first: string[], second: string[], offset: number): CommonRun {
  let longestLength = 0;
  let longestEnd = 0;
  let length = 0;
  const endIndex = Math.min(first.length, second.length + offset);
  for (let index = Math.max(offset, 0); index < endIndex; index++) {
    length = first[index] === second[index - offset] ? length + 1 : 0;
    if (length > longestLength) {
      longestLength = length;
      longestEnd = index + 1;
    }
  }
  const firstIndex = longestEnd - longestLength;
  return { firstIndex, secondIndex: firstIndex - offset, length: longestLength };
}

function findBestRun(first: string[], second: string[], expectedLength: number): CommonRun | null {
  const tolerance = Math.max(expectedLength * LENGTH_TOLERANCE_RATIO, MIN_LENGTH_TOLERANCE);
  const minRunLength = Math.min(expectedLength * MIN_MATCH_RATIO, SUFFICIENT_MATCH_LENGTH);
  let bestRun: CommonRun | null = null;
  let bestScore = -Infinity;
  for (let offset = 1 - second.length; offset < first.length; offset++) {
    const overlapLength = Math.min(first.length, second.length + offset) - Math.max(offset, 0);
    const deviation = Math.abs(overlapLength - expectedLength);
    if (deviation > tolerance) continue;

    const run = findCommonRun(first, second, offset);
    // Repetitive text matches at several offsets. The boxes then decide.
    const score = Math.min(run.length, expectedLength) - deviation / tolerance;
    if (run.length >= minRunLength && score > bestScore) {
      bestRun = run;
      bestScore = score;
    }
  }
  return bestRun;
}

/**
 * Joins two overlapping readings of one line, in either order: "the quick bro" and "ick brown fox"
 * give "the quick brown fox". `overlapRatio` is the part of `firstText` that both should contain.
 * Returns null if the texts do not agree there.
 */
export function spliceTexts(
  firstText: string,
  secondText: string,
  overlapRatio: number,
): string | null {
  const first = [...firstText];
  const second = [...secondText];
  const run = findBestRun(first, second, first.length * overlapRatio);
  if (!run) return null;

  // A tie takes the start of `first` and the end of `second`, the sides away from the seam.
  const { firstIndex, secondIndex } = run;
  const prefix =
    firstIndex >= secondIndex ? first.slice(0, firstIndex) : second.slice(0, secondIndex);
  const suffix =
    first.length - firstIndex > second.length - secondIndex
      ? first.slice(firstIndex)
      : second.slice(secondIndex);
  return prefix.join('') + suffix.join('');
}
