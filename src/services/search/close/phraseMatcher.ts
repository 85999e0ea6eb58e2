import { clamp, minBy, once } from 'es-toolkit';

import type { TextRange } from '@/types/common';

import { findPhrase } from '../query/findPhrase';
import type { Phrase } from '../query/parseQuery';
import { regroupPair } from '../query/regroupPair';
import { findPatternRanges, mergeRanges, widenRange } from '../text/textRanges';
import { splitWords } from '../text/words';
import { alignSpelling, COSTS, createSpelling, type Alignment } from './alignment';
import {
  createAnchorPattern,
  createLiteralPattern,
  isLoosenable,
  listRespellings,
} from './closePatterns';

/** When a photo is shown. A lower grade is better. */
export enum Grade {
  Always,
  /** Only if few photos share the reading. A common one is a real word: "motel" for "hotel". */
  IfRare,
  /** Only if nothing else was found. */
  Fallback,
}

export type TextMatch = {
  grade: Grade;
  cost: number;
  /** Offsets into the folded text. */
  ranges: TextRange[];
  /** What the text has in place of the query. Empty for `Grade.Always`. */
  reading: string;
};

export type TextMatcher = (foldedText: string) => TextMatch | null;

const GRADES = [Grade.Always, Grade.IfRare, Grade.Fallback];
const MAX_COST = 3 * COSTS.different;

// Patterns for a phrase's words joined by spaces. A number of 6 digits is specific enough to be
// found inside a longer one.
const LEADING_SHORT_NUMBER = /^(?!(\d ?){6})\d+( |$)/;
const TRAILING_SHORT_NUMBER = /(^| )\d+$(?<!( ?\d){6})/;

/** The highest cost of each grade, for a phrase of `length` characters. */
function getCostLimits(length: number): Record<Grade, number> {
  const rareLimit = Math.min(2.5 * length - 2, MAX_COST);
  return {
    [Grade.Always]: Math.min(length, MAX_COST),
    [Grade.IfRare]: rareLimit,
    [Grade.Fallback]: clamp(5 * length - 11, rareLimit, MAX_COST),
  };
}

/** Returns a test that rejects a price or short number that is part of a longer number. */
function createWholeNumberTest(phrase: Phrase): (text: string, range: TextRange) => boolean {
  const words = phrase.words.join(' ');
  const checksStart =
    LEADING_SHORT_NUMBER.test(words) || (phrase.endsWithPrice && /^\d/.test(words));
  const checksEnd = TRAILING_SHORT_NUMBER.test(words) || phrase.endsWithPrice;
  return (text, { start, end }) =>
    !(checksStart && /\d[.,]?$/.test(text.substring(start - 2, start))) &&
    !(checksEnd && /^[.,]?\d/.test(text.substring(end, end + 2)));
}

function createAligner(phrase: Phrase, maxCost: number): (text: string) => Alignment[] {
  const wordLists = [phrase.words, ...listRespellings(phrase.words)];
  const anchorPattern = createAnchorPattern(wordLists);
  const spellings = wordLists.map((words, index) =>
    createSpelling(words, phrase.endsWithPrice, index === 0 ? 0 : COSTS.lookAlike),
  );
  const margin = phrase.words.join(' ').length;

  return (text) => {
    const anchors = findPatternRanges(text, anchorPattern);
    return mergeRanges(anchors.map((anchor) => widenRange(text, anchor, margin))).flatMap(
      (window) =>
        spellings
          .flatMap((spelling) =>
            alignSpelling(spelling, text.slice(window.start, window.end), maxCost),
          )
          .map(({ start, end, cost }) => ({
            start: window.start + start,
            end: window.start + end,
            cost,
          })),
    );
  };
}

function createFreeMatch(ranges: TextRange[]): TextMatch | null {
  return ranges.length > 0 ? { grade: Grade.Always, cost: 0, ranges, reading: '' } : null;
}

export function createExactMatcher(phrase: Phrase): TextMatcher {
  return (text) => createFreeMatch(findPhrase(text, phrase));
}

/** Returns a matcher for the best occurrences of `phrase` that have at most `maxGrade`. */
export function createPhraseMatcher(phrase: Phrase, maxGrade: Grade): TextMatcher {
  const matchExactly = createExactMatcher(phrase);
  const pair = regroupPair(phrase);
  if (pair) return (text) => matchExactly(text) ?? createFreeMatch(findPhrase(text, pair));
  if (!isLoosenable(phrase)) return matchExactly;

  // NFC makes a Hangul syllable count as one character.
  const costLimits = getCostLimits([...phrase.words.join('').normalize('NFC')].length);
  const literalPattern = createLiteralPattern(phrase);
  const isWholeNumber = createWholeNumberTest(phrase);
  const getAligner = once(() => createAligner(phrase, costLimits[maxGrade]));

  const matchLiterally: TextMatcher = (text) =>
    createFreeMatch(
      findPatternRanges(text, literalPattern).filter((range) => isWholeNumber(text, range)),
    );

  const matchMisreading: TextMatcher = (text) => {
    const alignments = getAligner()(text).filter((range) => isWholeNumber(text, range));
    const best = minBy(alignments, ({ cost }) => cost);
    if (!best) return null;
    const grade = GRADES.find((candidate) => best.cost <= costLimits[candidate]) ?? maxGrade;
    return {
      grade,
      cost: best.cost,
      ranges: alignments.filter(({ cost }) => cost === best.cost),
      reading: grade === Grade.Always ? '' : splitWords(text.slice(best.start, best.end)).join(''),
    };
  };

  return (text) => matchExactly(text) ?? matchLiterally(text) ?? matchMisreading(text);
}
