import { splitWords } from '../text/words';
import type { Phrase } from './parseQuery';

const PAIR_WITH_LETTER = /^(?!\d\d)..$/u;

/**
 * The close form of a two-character phrase, with its gap added or lost: "w 2" for "w2", and "hm"
 * for "h&m". Null for any other phrase.
 */
export function regroupPair(phrase: Phrase): Phrase | null {
  const text = phrase.words.join('');
  if (phrase.isQuoted || !PAIR_WITH_LETTER.test(text)) return null;
  const words = phrase.words.length === 1 ? [...text] : splitWords(text);
  if (words.length === phrase.words.length) return null;
  return { ...phrase, words, gapOperators: new Array(words.length + 1).fill(''), isPrefix: false };
}
