import type { TextRange } from '@/types/common';
import type { Snippet } from '@/types/search';

import { createHighlighter } from './highlights';
import type { SearchContext } from './searchContext';
import { readAssetTexts } from './searchIndexReader';

// A tile shows two lines of about 16 characters, so little may precede the first highlight.
const MAX_LEAD_LENGTH = 10;
const MAX_SNIPPET_LENGTH = 64;
const ELLIPSIS = '…';

// Whole words if any fit, or else up to three characters of a long word or unspaced text.
const SHORTENED_LEAD = /(?<=\s).*$|(?:[\p{L}\p{N}]\p{M}*){0,3}$/u;
const SNIPPET_BODY = new RegExp(`^[^]{0,${MAX_SNIPPET_LENGTH}}\\p{M}*`, 'u');

function findSnippetStart(text: string, lineStart: number, highlightStart: number): number {
  if (highlightStart - lineStart <= MAX_LEAD_LENGTH) return lineStart;
  const precedingText = text.slice(highlightStart - MAX_LEAD_LENGTH, highlightStart);
  return highlightStart - MAX_LEAD_LENGTH + precedingText.search(SHORTENED_LEAD);
}

export function createSnippet(text: string, highlights: TextRange[]): Snippet {
  const highlightStart = highlights[0]?.start ?? 0;
  const lineStart = text.lastIndexOf('\n', highlightStart) + 1;
  const start = findSnippetStart(text, lineStart, highlightStart);
  const body = SNIPPET_BODY.exec(text.slice(start))?.[0] ?? '';
  const end = start + body.length;

  const prefix = start > lineStart ? ELLIPSIS : '';
  const shift = prefix.length - start;
  return {
    text: prefix + body.replace(/\s/g, ' ') + (end < text.length ? ELLIPSIS : ''),
    highlights: highlights
      .filter((range) => range.start < end)
      .map((range) => ({ start: range.start + shift, end: Math.min(range.end, end) + shift })),
  };
}

export async function getSnippets(
  { database, filterAccessible }: SearchContext,
  query: string,
  assetIds: string[],
): Promise<Map<string, Snippet>> {
  const findHighlights = createHighlighter(query);
  const rows = await filterAccessible(await readAssetTexts(database, assetIds));
  return new Map(
    rows.map(({ assetId, text }) => [assetId, createSnippet(text, findHighlights(text))]),
  );
}
