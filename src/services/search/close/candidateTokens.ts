import { getShape } from './lookAlikes';

// The tokens of `candidate_index`: 4-grams, word prefixes and word outlines.

/** The shortest text that the index can locate inside a word, as a prefix of 4-grams. */
export const MIN_SUBSTRING_LENGTH = 3;

const OUTLINED_WORD = /^\D.{3,5}$/u;

/**
 * The 4-grams of `characters` in order, with look-alikes made equal. The last item has only three
 * characters, so that every trigram is the prefix of an item.
 */
export function listGrams(characters: string[]): string[] {
  const shapes = characters.map(getShape);
  return shapes
    .slice(2)
    .map((third, index) => shapes[index] + shapes[index + 1] + third + (shapes[index + 3] ?? ''));
}

/** The first one and two characters of `word`. They locate terms too short for a trigram. */
export function listWordPrefixes([first, second]: string): string[] {
  return second === undefined ? [first] : [first, first + second];
}

/**
 * The first two and last two characters of a word of 4 to 6, or nothing for other words.
 * They locate a word whose misread middle leaves it no intact trigram.
 */
export function listWordOutlines(word: string): string[] {
  if (!OUTLINED_WORD.test(word)) return [];
  const shapes = [...word].map(getShape);
  return [`${shapes[0]}${shapes[1]}…${shapes.slice(-2).join('')}`];
}

/** The tokens of a photo. 4-grams span the gaps between `words`. */
export function listCandidateTokens(words: string[]): string[] {
  const grams = listGrams([...words.join('')]);
  return grams.concat(words.flatMap(listWordPrefixes), words.flatMap(listWordOutlines));
}
