import type { TextRange } from '@/types/common';

/** Sorts `ranges` and joins those that overlap or touch. */
export function mergeRanges(ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((first, second) => first.start - second.start)) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

/** `pattern` must have the `g` flag and match no empty string. */
export function findPatternRanges(text: string, pattern: RegExp): TextRange[] {
  const ranges: TextRange[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    ranges.push({ start: match.index, end: pattern.lastIndex });
  }
  return ranges;
}

/** Extends `range` by `margin` on both sides, then to the nearest spaces or line breaks. */
export function widenRange(text: string, range: TextRange, margin: number): TextRange {
  let start = Math.max(range.start - margin, 0);
  let end = Math.min(range.end + margin, text.length);
  while (start > 0 && text[start - 1] > ' ') start--;
  while (end < text.length && text[end] > ' ') end++;
  return { start, end };
}
