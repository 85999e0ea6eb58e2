import { union } from 'es-toolkit';

import type { HitList, SearchHit, SearchRequest } from '@/types/search';

import { compileIntactExpression, listMisreadTiers } from './close/candidateExpressions';
import { CandidateScanner, type CloseHit } from './close/candidateScanner';
import { isLoosenable } from './close/closePatterns';
import { Grade } from './close/phraseMatcher';
import { createQueryMatcher } from './close/queryMatcher';
import { createHitList, listAccessibleHits, RESULT_LIMIT } from './hitList';
import { compileRegroupedExpression, compilePhrase } from './query/matchExpression';
import { parseQuery, type Term } from './query/parseQuery';
import { regroupPair } from './query/regroupPair';
import type { SearchContext } from './searchContext';
import { readMatchKeys } from './searchIndexReader';
import { getYearPeriod, type SearchPeriod } from './searchPeriod';

/** How many photos each search for misread letters examines, whatever the library's size. */
const MISREAD_CANDIDATE_LIMIT = 150;
/** A reading is rare if it is in one photo, or in at most this many photos per match. */
const RARE_READING_RATIO = 0.1;

type CloseSearch = {
  terms: Term[];
  period: SearchPeriod;
  matchIds: ReadonlySet<string>;
  /** What the matches leave of the result limit. */
  limit: number;
  signal: AbortSignal | undefined;
};

function hasCloseForms(term: Term): boolean {
  return (
    term.operator !== 'NOT' &&
    (isLoosenable(term) || term.parts.length > 1 || regroupPair(term) !== null)
  );
}

/** The photos that an exclusion removes and no later OR term can add again. */
async function readExcludedKeys({ database }: SearchContext, terms: Term[]): Promise<number[]> {
  const lastOrIndex = terms.map(({ operator }) => operator).lastIndexOf('OR');
  const exclusions = terms.slice(lastOrIndex + 1).filter(({ operator }) => operator === 'NOT');
  if (exclusions.length === 0) return [];
  return readMatchKeys(database, exclusions.map(compilePhrase).join(' OR '));
}

function selectLikelyHits(hits: CloseHit[], matchCount: number): CloseHit[] {
  const photoCounts = new Map<string, number>();
  for (const { match } of hits) {
    photoCounts.set(match.reading, (photoCounts.get(match.reading) ?? 0) + 1);
  }
  const maxPhotoCount = Math.max(1, matchCount * RARE_READING_RATIO);
  return hits.filter(
    ({ match: { grade, reading } }) =>
      grade === Grade.Always ||
      (grade === Grade.IfRare && (photoCounts.get(reading) ?? 0) <= maxPhotoCount),
  );
}

function selectCheapestHits(hits: CloseHit[]): CloseHit[] {
  const minCost = hits.reduce((minimum, { match }) => Math.min(minimum, match.cost), Infinity);
  return hits.filter(({ match }) => match.cost === minCost);
}

/** The matches and the close matches together, in no set order. */
async function listShownHits(
  context: SearchContext,
  { terms, period, matchIds, limit, signal }: CloseSearch,
): Promise<SearchHit[]> {
  // What the word index finds needs no confirmation against the text.
  const wordHits = await listAccessibleHits(
    context,
    compileRegroupedExpression(terms),
    period,
    RESULT_LIMIT + 1,
  );
  // If these alone overfill the list, no older photo can be shown.
  const firstOverflowHit = wordHits.filter(({ assetId }) => !matchIds.has(assetId)).at(limit);
  const scanner = new CandidateScanner(context, {
    matchText: createQueryMatcher(terms, wordHits.length > 0 ? Grade.IfRare : Grade.Fallback),
    period: { ...period, maxKey: firstOverflowHit?.photoKey ?? period.maxKey },
    skippedKeys: wordHits
      .map(({ photoKey }) => photoKey)
      .concat(await readExcludedKeys(context, terms)),
    signal,
  });
  const listLikelyHits = (): SearchHit[] => [
    ...wordHits,
    ...selectLikelyHits(scanner.hits, wordHits.length),
  ];

  const countCertainHits = (): number =>
    scanner.hits.filter(({ match }) => match.grade === Grade.Always).length;
  await scanner.scanUntil(compileIntactExpression(terms), () => countCertainHits() > limit);
  if (listLikelyHits().length > RESULT_LIMIT) return listLikelyHits();

  await scanner.scanMostSelective(listMisreadTiers(terms), MISREAD_CANDIDATE_LIMIT);
  const needsFallback = wordHits.length + countCertainHits() === 0;
  return union(listLikelyHits(), needsFallback ? selectCheapestHits(scanner.hits) : []);
}

/** Resolves to an empty list once `signal` is aborted. */
export async function findCloseMatches(
  context: SearchContext,
  { query, year }: SearchRequest,
  matches: HitList,
  signal?: AbortSignal,
): Promise<HitList> {
  const { terms } = parseQuery(query);
  const limit = RESULT_LIMIT - matches.hits.length;
  if (matches.isCapped || signal?.aborted || !terms.some(hasCloseForms)) {
    return createHitList([], limit);
  }

  const matchIds = new Set(matches.hits.map(({ assetId }) => assetId));
  const period = getYearPeriod(year);
  const hits = await listShownHits(context, { terms, period, matchIds, limit, signal });
  return createHitList(
    signal?.aborted ? [] : hits.filter(({ assetId }) => !matchIds.has(assetId)),
    limit,
  );
}
