import type { TextRange } from '@/types/common';

import { Grade } from './close/phraseMatcher';
import { createQueryMatcher, createTermMatcher } from './close/queryMatcher';
import { parseQuery } from './query/parseQuery';
import { foldText, mapToSourceRanges } from './text/foldText';
import { mergeRanges } from './text/textRanges';

/** Returns a function that finds the sorted, disjoint ranges of a text that match `query`. */
export function createHighlighter(query: string): (text: string) => TextRange[] {
  const terms = parseQuery(query).terms.filter(({ operator }) => operator !== 'NOT');
  if (terms.length === 0) return () => [];
  const termMatchers = terms.map((term) => createTermMatcher(term, Grade.Fallback));
  const matchQuery = createQueryMatcher(terms, Grade.Fallback);

  return (text) => {
    const foldedText = foldText(text);
    const matches = termMatchers.flatMap((matchTerm) => matchTerm(foldedText) ?? []);
    const certainMatches = matches.filter(({ grade }) => grade === Grade.Always);
    // An uncertain reading is highlighted only if the query needs it: not "picket" beside
    // "invoice" for `invoice|ticket`.
    const queryMatch = certainMatches.length < matches.length ? matchQuery(foldedText) : null;
    const foldedRanges = certainMatches.concat(queryMatch ?? []).flatMap(({ ranges }) => ranges);
    return mergeRanges(mapToSourceRanges(text, foldedRanges));
  };
}
