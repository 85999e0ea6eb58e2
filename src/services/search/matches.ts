import { getYear } from 'date-fns';

import type { MatchList, SearchRequest } from '@/types/search';

import { createHitList, listAccessibleHits, RESULT_LIMIT } from './hitList';
import { compileMatchExpression } from './query/matchExpression';
import { parseQuery, type Term } from './query/parseQuery';
import type { SearchContext } from './searchContext';
import type { KeyedHit } from './searchIndexReader';
import { ALL_TIME, createPeriod, getYearPeriod, type SearchPeriod } from './searchPeriod';
import { foldText } from './text/foldText';

const PHONE_NUMBER = /^\+?(?:[ ().-]*\d){7,}$/;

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

/** Forms of `query` in which its operators are text, best first. */
function listLiteralForms(query: string): string[] {
  const quotedQuery = `"${query.trim()}"`;
  const [term] = parseQuery(quotedQuery).terms;
  const foldedQuery = foldText(query).trim();
  if (!term || term.gapOperators.join('') === '' || foldedQuery.includes('"')) return [];
  // People type 202-555-0142 for a number that is printed as (202) 555-0142 or 2025550142.
  return PHONE_NUMBER.test(foldedQuery)
    ? [quotedQuery, term.words.join(' '), term.words.join('')]
    : [quotedQuery];
}

export async function findOfferedQuery(
  context: SearchContext,
  query: string,
): Promise<string | null> {
  for (const literalForm of listLiteralForms(query)) {
    if (await hasMatch(context, parseQuery(literalForm).terms, ALL_TIME)) return literalForm;
  }
  return null;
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
