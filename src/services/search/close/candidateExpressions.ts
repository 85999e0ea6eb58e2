import { difference, range, uniq } from 'es-toolkit';

import type { Phrase, Term } from '../query/parseQuery';
import { regroupPair } from '../query/regroupPair';
import { listGrams, listWordOutlines, listWordPrefixes } from './candidateTokens';
import { isLoosenable, listRespellings } from './closePatterns';

// Expressions for `candidate_index`. They select photos for the matcher to confirm.

/** A term is cut into `segmentCount` equal segments, of which `misreadSegments` may differ. */
type MisreadingLayout = { segmentCount: number; misreadSegments: number[] };

const ANY_QUARTER: readonly MisreadingLayout[] = range(4).map((segment) => ({
  segmentCount: 4,
  misreadSegments: [segment],
}));
const ANY_TWO_FIFTHS: readonly MisreadingLayout[] = range(5).flatMap((second) =>
  range(second).map((first) => ({ segmentCount: 5, misreadSegments: [first, second] })),
);

function joinExpressions(expressions: string[], operator: 'AND' | 'OR'): string {
  return `(${uniq(expressions).join(` ${operator} `)})`;
}

function quoteToken(token: string): string {
  return `"${token}"`;
}

/** The conditions for a run of consecutive characters. A run of under three has none. */
function listRunConditions(characters: string[]): string[] {
  const grams = listGrams(characters).map(quoteToken);
  return grams.length === 1 ? [`${grams[0]}*`] : grams.slice(0, -1);
}

function compileWords(words: string[]): string {
  const conditions = listRunConditions([...words.join('')]);
  const prefixes = words.flatMap((word) => listWordPrefixes(word).slice(-1));
  return joinExpressions(conditions.length > 0 ? conditions : prefixes.map(quoteToken), 'AND');
}

function compilePhrase(phrase: Phrase): string {
  const wordLists = [phrase.words, regroupPair(phrase)?.words ?? phrase.words];
  if (isLoosenable(phrase)) wordLists.push(...listRespellings(phrase.words));
  return joinExpressions(wordLists.map(compileWords), 'OR');
}

function compileTerm(term: Term): string {
  if (term.parts.length === 1) return compilePhrase(term);
  const apart = joinExpressions(term.parts.map(compilePhrase), 'AND');
  // The grams of the parts also select the whole phrase, unless a part is too short to have any.
  return term.parts.every(isLoosenable)
    ? apart
    : joinExpressions([compilePhrase(term), apart], 'OR');
}

/** Selects every photo that has the terms with no change but gaps and look-alikes. */
export function compileIntactExpression([firstTerm, ...otherTerms]: Term[]): string {
  return otherTerms.reduce(
    (expression, term) =>
      term.operator === 'NOT'
        ? expression
        : joinExpressions([expression, compileTerm(term)], term.operator),
    compileTerm(firstTerm),
  );
}

/** Requires the runs of `characters` before, between and after the misread segments. */
function listLayoutConditions(
  characters: string[],
  { segmentCount, misreadSegments }: MisreadingLayout,
): string[] {
  const getOffset = (segment: number): number =>
    Math.round((segment * characters.length) / segmentCount);
  const runStarts = [0, ...misreadSegments.map((segment) => getOffset(segment + 1))];
  const runEnds = [...misreadSegments.map(getOffset), characters.length];
  return runStarts.flatMap((start, index) =>
    listRunConditions(characters.slice(start, runEnds[index])),
  );
}

function compileMisreadings({ words }: Phrase, layouts: readonly MisreadingLayout[]): string[] {
  const text = words.join('');
  const expressions = layouts
    .map((layout) => listLayoutConditions([...text], layout))
    .filter((conditions) => conditions.length > 0)
    .map((conditions) => joinExpressions(conditions, 'AND'));
  return uniq(expressions).concat(listWordOutlines(text).map(quoteToken));
}

/** In each expression one term is partly misread, and those that AND joins to it are intact. */
function listMisreadExpressions(terms: Term[], layouts: readonly MisreadingLayout[]): string[] {
  return terms.flatMap((term, index) => {
    if (term.operator === 'NOT' || !isLoosenable(term)) return [];
    const required = terms
      .slice(index + 1)
      .filter(({ operator }) => operator === 'AND')
      .map(compileTerm);
    if (term.operator === 'AND' && index > 0) {
      required.push(compileIntactExpression(terms.slice(0, index)));
    }
    return compileMisreadings(term, layouts).map((expression) =>
      joinExpressions([expression, ...required], 'AND'),
    );
  });
}

/** The expressions for one misread stretch of a term, then those for two. */
export function listMisreadTiers(terms: Term[]): string[][] {
  const firstTier = listMisreadExpressions(terms, ANY_QUARTER);
  return [firstTier, difference(listMisreadExpressions(terms, ANY_TWO_FIFTHS), firstTier)];
}
