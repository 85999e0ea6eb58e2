import type { TextRange } from '@/types/common';
import type { Snippet } from '@/types/search';

type TextSegment = { text: string; isHighlighted: boolean };

/** `highlights` must be sorted and disjoint. */
export function splitIntoSegments(text: string, highlights: TextRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of highlights) {
    segments.push({ text: text.slice(offset, start), isHighlighted: false });
    segments.push({ text: text.slice(start, end), isHighlighted: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Splits `text` at line breaks, and makes each line's highlights relative to that line. */
export function splitIntoLines(text: string, highlights: TextRange[]): Snippet[] {
  if (text === '') return [];
  let lineStart = 0;
  let firstOpenIndex = 0;
  return text.split('\n').map((lineText) => {
    const lineEnd = lineStart + lineText.length;
    const lineHighlights: TextRange[] = [];
    for (let index = firstOpenIndex; index < highlights.length; index++) {
      const { start, end } = highlights[index];
      if (start >= lineEnd) break;
      if (end <= lineStart) {
        firstOpenIndex = index + 1;
        continue;
      }
      lineHighlights.push({
        start: Math.max(start, lineStart) - lineStart,
        end: Math.min(end, lineEnd) - lineStart,
      });
    }
    lineStart = lineEnd + 1;
    return { text: lineText, highlights: lineHighlights };
  });
}
