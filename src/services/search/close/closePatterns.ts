import type { Phrase } from '../query/parseQuery';
import { listGrams, listWordOutlines, MIN_SUBSTRING_LENGTH } from './candidateTokens';
import { listSameShapeCharacters } from './lookAlikes';

// Words hold only letters, digits and marks, so they need no escaping in a pattern.

// The common separators. A Unicode property class, repeated per character, is slow to compile.
const GAP_CHARACTERS = '\\0-/:-`{-\\xbf\\u2000-\\u2bff\\u3000-\\u3004\\u30fb';
const GAP = `[${GAP_CHARACTERS}]`;

const RESPELLINGS: Readonly<Record<string, string>> = { m: 'rn', rn: 'm', w: 'vv', vv: 'w' };
const RESPELLED_LETTERS = new RegExp(Object.keys(RESPELLINGS).join('|'), 'g');
const MAX_RESPELLING_COUNT = 3;

// While a Hangul syllable is typed, its initial consonant shows as the previous one's final.
const HANGUL_FINALS = 'ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ';
const HANGUL_INITIALS = 'ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ';

export function isLoosenable({ words, isQuoted }: Phrase): boolean {
  return !isQuoted && [...words.join('')].length >= MIN_SUBSTRING_LENGTH;
}

/** `words` with one, or all, of its look-alikes of another length replaced: rn for m. */
export function listRespellings(words: string[]): string[][] {
  const text = words.join(' ');
  const respellings = Array.from(text.matchAll(RESPELLED_LETTERS))
    .slice(0, MAX_RESPELLING_COUNT)
    .map(
      ({ 0: letters, index }) =>
        text.slice(0, index) + RESPELLINGS[letters] + text.slice(index + letters.length),
    );
  if (respellings.length > 1) {
    respellings.push(text.replace(RESPELLED_LETTERS, (letters) => RESPELLINGS[letters]));
  }
  return respellings.map((respelling) => respelling.split(' '));
}

function joinWordPatterns(wordPatterns: string[], endsWithPrice: boolean): string {
  const pattern = wordPatterns.reduce((joined, wordPattern, index) => {
    const isDecimalPart = endsWithPrice && index === wordPatterns.length - 1;
    return `${joined}${GAP}${isDecimalPart ? '+' : '*'}${wordPattern}`;
  });
  const initial = HANGUL_INITIALS[HANGUL_FINALS.indexOf(pattern.slice(-1))];
  return initial ? `${pattern.slice(0, -1)}[${pattern.slice(-1)}${initial}]` : pattern;
}

/**
 * Matches the characters of `phrase` unchanged: with lost gaps anywhere, and with added gaps from
 * the start of a word. So "wifi" is in "Wi-Fi", but "dean" is not in "made and".
 */
export function createLiteralPattern({ words, endsWithPrice }: Phrase): RegExp {
  const splitWords = words.map((word) => [...word].join(`${GAP}*`));
  const withLostGaps = joinWordPatterns(words, endsWithPrice);
  const withAddedGaps = joinWordPatterns(splitWords, endsWithPrice);
  return new RegExp(`${withLostGaps}|(?<![^${GAP_CHARACTERS}])${withAddedGaps}`, 'g');
}

function toShapePattern(character: string): string {
  const characters = listSameShapeCharacters(character);
  return characters.length > 1 ? `[${characters.join('')}]` : character;
}

/** Matches any trigram or outline of the word lists. A misreading is sought only around these. */
export function createAnchorPattern(wordLists: string[][]): RegExp {
  const patterns = wordLists.flatMap((words) => [
    ...listGrams([...words.join('')]).map((gram) =>
      [...gram].slice(0, MIN_SUBSTRING_LENGTH).map(toShapePattern).join(`${GAP}*`),
    ),
    ...listWordOutlines(words.join('')).map((outline) => {
      const [first, second, , ...lastTwo] = [...outline].map(toShapePattern);
      return `${first}${second}.{0,2}${lastTwo.join('')}`;
    }),
  ]);
  return new RegExp([...new Set(patterns)].join('|'), 'g');
}
