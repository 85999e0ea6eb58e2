import { chunk } from 'es-toolkit';

import type { SearchHit } from '@/types/search';

import { formatMonth } from './formatting';

export type ResultRow =
  | { type: 'header'; key: string; title: string }
  | { type: 'tiles'; key: string; hits: SearchHit[] };

type ResultSection = { title: string; hits: SearchHit[] };

function groupByMonth(hits: SearchHit[]): ResultSection[] {
  const sections: ResultSection[] = [];
  let previousMonthIndex: number | null = null;
  for (const hit of hits) {
    const date = new Date(hit.createdAt);
    const monthIndex = date.getFullYear() * 12 + date.getMonth();
    if (monthIndex !== previousMonthIndex) {
      sections.push({ title: formatMonth(hit.createdAt), hits: [] });
      previousMonthIndex = monthIndex;
    }
    sections[sections.length - 1].hits.push(hit);
  }
  return sections;
}

/** Flattens results into list rows: a header, then rows of up to `columnCount` tiles. */
export function buildResultRows(
  matches: SearchHit[],
  closeMatches: SearchHit[],
  columnCount: number,
): ResultRow[] {
  const sections = groupByMonth(matches);
  if (closeMatches.length > 0) sections.push({ title: 'Close matches', hits: closeMatches });

  const rows: ResultRow[] = [];
  for (const section of sections) {
    rows.push({ type: 'header', key: `header:${section.hits[0].assetId}`, title: section.title });
    for (const hits of chunk(section.hits, columnCount)) {
      rows.push({ type: 'tiles', key: `tiles:${hits[0].assetId}`, hits });
    }
  }
  return rows;
}
