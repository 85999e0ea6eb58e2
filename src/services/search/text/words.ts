// Everything here applies to folded text, in which a Hangul syllable is a sequence of jamo.

// Thai, Lao, Myanmar, Hangul, Khmer, kana, Bopomofo and Han: every character is a word.
const UNSPACED_SCRIPTS =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1100-\\u11ff\\u1780-\\u17ff\\u3005-\\u3007\\u3040-\\u312f' +
  '\\u31f0-\\u31ff\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{3ffff}';

const SEPARATORS = '\\p{P}\\p{S}\\p{Z}\\p{C}';
const SPACED_WORD = `[^${SEPARATORS}${UNSPACED_SCRIPTS}]+`;
const HANGUL_SYLLABLE = '[\\u1100-\\u115f][\\u1160-\\u11ff]*';
const UNSPACED_WORD = `[^${SEPARATORS}]\\p{M}*`;
const WORD = new RegExp(`${SPACED_WORD}|${HANGUL_SYLLABLE}|${UNSPACED_WORD}`, 'gu');
const FIRST_WORD = new RegExp(WORD.source, 'u');

const NON_OPERATOR = /[^+|-]/g;

type Word = { text: string; start: number };

export function locateWords(foldedText: string): Word[] {
  let offset = 0;
  return splitWords(foldedText).map((text) => {
    const start = foldedText.indexOf(text, offset);
    offset = start + text.length;
    return { text, start };
  });
}

/** The first word at or after `offset`, which must not be inside a word. */
export function findNextWord(foldedText: string, offset: number): Word | null {
  const match = FIRST_WORD.exec(foldedText.slice(offset));
  return match && { text: match[0], start: offset + match.index };
}

export function splitWords(foldedText: string): string[] {
  return foldedText.match(WORD) ?? [];
}

/**
 * The `+`, `-` and `|` characters in each gap between words. Item n precedes word n, and the
 * last item follows the last word.
 */
export function listGapOperators(foldedText: string): string[] {
  return foldedText.split(WORD).map((gap) => gap.replace(NON_OPERATOR, ''));
}
