import type { Term } from '../query/parseQuery';
import {
  createExactMatcher,
  createPhraseMatcher,
  Grade,
  type TextMatch,
  type TextMatcher,
} from './phraseMatcher';

const EMPTY_MATCH: TextMatch = { grade: Grade.Always, cost: 0, ranges: [], reading: '' };

function intersectMatches(first: TextMatch, second: TextMatch | null): TextMatch | null {
  if (!second) return null;
  return {
    grade: Math.max(first.grade, second.grade),
    cost: first.cost + second.cost,
    ranges: first.ranges.concat(second.ranges),
    reading: first.reading + second.reading,
  };
}

function pickBetterMatch(first: TextMatch | null, second: TextMatch | null): TextMatch | null {
  if (!first || !second) return first ?? second;
  return (second.grade - first.grade || second.cost - first.cost) < 0 ? second : first;
}

/** An excluded term is exact. Any other is there as a phrase, or as all of its parts apart. */
export function createTermMatcher(term: Term, maxGrade: Grade): TextMatcher {
  if (term.operator === 'NOT') return createExactMatcher(term);
  const matchPhrase = createPhraseMatcher(term, maxGrade);
  if (term.parts.length === 1) return matchPhrase;

  // Parts that are both apart and misread are only a fallback.
  const partGrade = maxGrade === Grade.Fallback ? Grade.IfRare : Grade.Always;
  const partMatchers = term.parts.map((part) => createPhraseMatcher(part, partGrade));
  return (text) => {
    const phraseMatch = matchPhrase(text);
    if (phraseMatch?.grade === Grade.Always) return phraseMatch;
    const partsMatch = partMatchers.reduce<TextMatch | null>(
      (match, matchPart) => match && intersectMatches(match, matchPart(text)),
      EMPTY_MATCH,
    );
    return pickBetterMatch(
      phraseMatch,
      partsMatch?.grade === Grade.IfRare ? { ...partsMatch, grade: Grade.Fallback } : partsMatch,
    );
  };
}

/** Returns a matcher that evaluates `terms` from left to right. */
export function createQueryMatcher(terms: Term[], maxGrade: Grade): TextMatcher {
  const termMatchers = terms.map((term) => createTermMatcher(term, maxGrade));
  return (text) =>
    termMatchers.reduce<TextMatch | null>((match, matchTerm, index) => {
      switch (terms[index].operator) {
        case 'AND':
          return match && intersectMatches(match, matchTerm(text));
        case 'NOT':
          return match && !matchTerm(text) ? match : null;
        case 'OR':
          return pickBetterMatch(match, matchTerm(text));
      }
    }, EMPTY_MATCH);
}
