import type { TextRange } from '@/types/common';

import { findNextWord, listGapOperators, splitWords } from '../text/words';
import type { Phrase } from './parseQuery';

/** Enough text to hold the gap, or the character with its marks, beside an occurrence. */
const CONTEXT_LENGTH = 16;

function hasGapOperators(foldedText: string, { start, end }: TextRange, phrase: Phrase): boolean {
  const before = listGapOperators(foldedText.substring(start - CONTEXT_LENGTH, start));
  const inside = listGapOperators(foldedText.slice(start, end));
  const after = listGapOperators(foldedText.slice(end, end + CONTEXT_LENGTH));
  return phrase.gapOperators.every((expected, index) => {
    if (index === 0) return before[before.length - 1].endsWith(expected);
    if (index === phrase.words.length) return after[0].startsWith(expected);
    return expected === '' || inside[index] === expected;
  });
}

function matchWordsAt(
  foldedText: string,
  start: number,
  { words, isPrefix }: Phrase,
): TextRange | null {
  const precedingText = foldedText.substring(start - CONTEXT_LENGTH, start);
  const isWordStart = splitWords(precedingText + words[0]).at(-1) === words[0];
  if (!isWordStart) return null;

  let end = start;
  for (const [index, expected] of words.entries()) {
    const word = findNextWord(foldedText, end);
    const mayBeUnfinished = isPrefix && index === words.length - 1;
    if (!word || !(mayBeUnfinished ? word.text.startsWith(expected) : word.text === expected)) {
      return null;
    }
    end = word.start + expected.length;
  }
  return { start, end };
}

/** Where `foldedText` contains `phrase` exactly. A contentless index cannot report offsets. */
export function findPhrase(foldedText: string, phrase: Phrase): TextRange[] {
  const [firstWord] = phrase.words;
  const ranges: TextRange[] = [];
  let start = foldedText.indexOf(firstWord);
  while (start !== -1) {
    const range = matchWordsAt(foldedText, start, phrase);
    if (range && (!phrase.isQuoted || hasGapOperators(foldedText, range, phrase))) {
      ranges.push(range);
    }
    start = foldedText.indexOf(firstWord, start + 1);
  }
  return ranges;
}
