import { getShape } from './lookAlikes';

export const TRIGRAM_LENGTH = 3;

/** The trigrams of `characters`, in order, with look-alikes made equal. */
export function listTrigrams(characters: string[]): string[] {
  const shapes = characters.map(getShape);
  return shapes.slice(2).map((shape, index) => shapes[index] + shapes[index + 1] + shape);
}

/** The first one and two characters of `word`. They locate terms too short for a trigram. */
export function listWordPrefixes([first, second]: string): string[] {
  return second === undefined ? [first] : [first, first + second];
}

/** The distinct `candidate_index` tokens of a photo. Trigrams span the gaps between `words`. */
export function listCandidateTokens(words: string[]): string[] {
  return [...new Set(listTrigrams([...words.join('')]).concat(words.flatMap(listWordPrefixes)))];
}
