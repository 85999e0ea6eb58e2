import { memoize } from 'es-toolkit';

import type { TextRange } from '@/types/common';

/** Each key replaces the characters of its value. Unicode has no decomposition for these. */
const CHARACTERS_BY_REPLACEMENT: Record<string, string> = {
  ae: 'æ',
  d: 'đð',
  e: 'ə',
  h: 'ħ',
  i: 'ı',
  l: 'ł',
  n: 'ŋ',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  t: 'ŧ',
  th: 'þ',
  σ: 'ς',
  // Alef, kaf, heh and yeh, which Arabic and Persian keyboards encode differently.
  '\u0627': '\u0671',
  '\u0643': '\u06a9',
  '\u0647': '\u0629',
  '\u064a': '\u0649\u06cc',
  "'": '‘’‚‛ʻʼ',
  '"': '“”„‟«»「」『』〝〞〟',
  // Hyphen, figure dash, en dash, em dash, horizontal bar and minus sign.
  '-': '\u2010\u2012\u2013\u2014\u2015\u2212',
};

const REPLACEMENTS: ReadonlyMap<string, string> = new Map(
  Object.entries(CHARACTERS_BY_REPLACEMENT).flatMap(([replacement, characters]) =>
    [...characters].map((character) => [character, replacement]),
  ),
);
const REPLACED_CHARACTER = new RegExp(`[${[...REPLACEMENTS.keys()].join('')}]`, 'g');

const ACCENTS = '\\u0300-\\u036f\\u1ab0-\\u1aff\\u1dc0-\\u1dff\\u20d0-\\u20ff\\ufe20-\\ufe2f';
const HEBREW_POINTS = '\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c4\\u05c5\\u05c7';
const ARABIC_POINTS = '\\u0610-\\u061a\\u0640\\u064b-\\u065f\\u0670\\u06d6-\\u06ed';
const INVISIBLES = '\\p{Cf}\\ufe00-\\ufe0f\\u{e0100}-\\u{e01ef}';
const IGNORED = new RegExp(`[${ACCENTS}${HEBREW_POINTS}${ARABIC_POINTS}${INVISIBLES}]`, 'gu');

const NON_ASCII = /[^\0-\x7f]/;
const NON_ASCII_DIGIT = /[^\P{Nd}0-9]/gu;
const DIGIT = /\p{Nd}/u;
// NFKD would append the letters of these signs to the preceding word.
const TRADEMARK_SIGN = /[™℠]/g;
const VOICED_KANA = /[\u3041-\u30ff][\u3099\u309a]/g;
// One character with the marks that fold together with it.
const CLUSTER = /[^][\p{M}\p{Cf}\uff9e\uff9f]*/gu;

/** Unicode encodes every set of decimal digits as a contiguous run from 0 to 9. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset++;
  return String(offset % 10);
}

/** Removes the differences that search ignores. A change needs a new SEARCH_INDEX_VERSION. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(TRADEMARK_SIGN, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(VOICED_KANA, (kana) => kana.normalize('NFC'))
    .replace(IGNORED, '')
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS.get(character) ?? character)
    .replace(NON_ASCII_DIGIT, toAsciiDigit);
}

/** Converts non-empty ranges of `foldText(text)` to ranges of whole characters in `text`. */
export function mapToSourceRanges(text: string, foldedRanges: TextRange[]): TextRange[] {
  if (!NON_ASCII.test(text)) return foldedRanges;

  const getFoldedLength = memoize((cluster: string) => foldText(cluster).length);
  const foldedEnd = foldedRanges.reduce((maximum, { end }) => Math.max(maximum, end), 0);
  const sourceRanges: TextRange[] = [];
  for (const { 0: cluster, index } of text.matchAll(CLUSTER)) {
    if (sourceRanges.length >= foldedEnd) break;
    const sourceRange = { start: index, end: index + cluster.length };
    for (let count = getFoldedLength(cluster); count > 0; count--) sourceRanges.push(sourceRange);
  }
  return foldedRanges.map(({ start, end }) => ({
    start: sourceRanges[start].start,
    end: sourceRanges[end - 1].end,
  }));
}
