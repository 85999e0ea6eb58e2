import { getYear } from 'date-fns';

import type { MatchList, SearchRequest } from '@/types/search';

import { createHitList, listAccessibleHits, RESULT_LIMIT } from './hitList';
import { compileMatchExpression } from './query/matchExpression';
import { parseQuery, type Term } from './query/parseQuery';
import type { SearchContext } from './searchContext';
import type { KeyedHit } from './searchIndexReader';
import { ALL_TIME, createPeriod, getYearPeriod, type SearchPeriod } from './searchPeriod';
import { foldText } from './text/foldText';

function listMatches(
  context: SearchContext,
  terms: Term[],
  period: SearchPeriod,
  count: number,
): Promise<KeyedHit[]> {
  const expression = terms.length > 0 ? compileMatchExpression(terms) : null;
  return listAccessibleHits(context, expression, period, count);
}

async function hasMatch(
  context: SearchContext,
  terms: Term[],
  period: SearchPeriod,
): Promise<boolean> {
  return (await listMatches(context, terms, period, 1)).length > 0;
}

export async function findMatches(
  context: SearchContext,
  { query, year }: SearchRequest,
): Promise<MatchList> {
  const { terms, hint } = parseQuery(query);
  if (hint !== null) return { hits: [], isCapped: false, hint };
  const hits = await listMatches(context, terms, getYearPeriod(year), RESULT_LIMIT + 1);
  return { ...createHitList(hits, RESULT_LIMIT), hint };
}

export async function findOfferedQuery(
  context: SearchContext,
  query: string,
): Promise<string | null> {
  const quotedQuery = `"${query.trim()}"`;
  const { terms } = parseQuery(quotedQuery);
  const hasOperator = terms.some(({ gapOperators }) => gapOperators.join('') !== '');
  if (!hasOperator || foldText(query).includes('"')) return null;
  return (await hasMatch(context, terms, ALL_TIME)) ? quotedQuery : null;
}

/** Reads one match per year, then skips to the keys of the years before it. */
export async function listYears(context: SearchContext, query: string): Promise<number[]> {
  const { terms, hint } = parseQuery(query);
  if (hint !== null) return [];

  const years: number[] = [];
  let [hit] = await listMatches(context, terms, ALL_TIME, 1);
  while (hit) {
    const year = getYear(hit.createdAt);
    // A match of the next year can have a spilled key that comes after the key of `hit`.
    const nextYear = getYearPeriod(year + 1);
    const mayHaveSkippedYear = hit.photoKey <= nextYear.maxKey && !years.includes(year + 1);
    if (mayHaveSkippedYear && (await hasMatch(context, terms, nextYear))) years.push(year + 1);
    years.push(year);

    const earlierYears = createPeriod(ALL_TIME.start, getYearPeriod(year).start - 1);
    [hit] = await listMatches(context, terms, earlierYears, 1);
  }
  return years;
}
