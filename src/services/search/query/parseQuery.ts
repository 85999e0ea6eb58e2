import { foldText } from '../text/foldText';
import { listGapOperators, splitWords } from '../text/words';

export const MAX_QUERY_LENGTH = 500;
export const MAX_TERM_COUNT = 32;
// A Hangul syllable folds to three characters, but an Arabic ligature to as many as eighteen.
const MAX_FOLDED_LENGTH = 3 * MAX_QUERY_LENGTH;

export type Operator = 'AND' | 'NOT' | 'OR';

export type Phrase = {
  /** Folded, and never empty. */
  words: string[];
  /** The operator characters that the photo must have around `words`. See `listGapOperators`. */
  gapOperators: string[];
  /** True if the last word may be unfinished. */
  isPrefix: boolean;
  isQuoted: boolean;
  endsWithPrice: boolean;
};

export type Term = Phrase & {
  /** Combines the term with the result of all terms before it. */
  operator: Operator;
  /** The pieces that the user separated with spaces, commas or quotes. */
  parts: Phrase[];
};

/** `terms` is empty for a blank query, and when `hint` is set. It never starts with NOT. */
type ParsedQuery = { terms: Term[]; hint: string | null };

const OPERATORS: ReadonlyMap<string, Operator> = new Map([
  ['+', 'AND'],
  ['-', 'NOT'],
  ['|', 'OR'],
]);

// A quoted string, an operator, or unquoted text up to a space or a comma outside a number.
// An unpaired quote matches none of them, so it is skipped.
const LEXEME = /"[^"]*"|[+|-]|(?:[^\s"+|,\u060c\u3001-]|(?<=\d),(?=\d))+/g;
// 1.20, 1,234.56 or 1.234,56, but not the unfinished date 28.03.20.
const TRAILING_PRICE = /(?:^|[^\d.,]|(?:^|\D)[.,])(?:\d[\d,]*\.|\d[\d.]*,)\d\d[^\p{L}\p{N}]*$/u;
// A Hangul syllable with a vowel is complete. A lone consonant is a syllable being typed.
const COMPLETE_HANGUL_SYLLABLE = /[\u1160-\u11ff]$/;

function isQuotedLexeme(lexeme: string): boolean {
  return lexeme.startsWith('"');
}

function createPhrase(lexemes: string[], allowsPrefix: boolean): Phrase {
  const text = lexemes.join(' ');
  const words = splitWords(text);
  const endsWithPrice = TRAILING_PRICE.test(text);
  const isComplete =
    endsWithPrice || text.endsWith('"') || COMPLETE_HANGUL_SYLLABLE.test(words[words.length - 1]);
  return {
    words,
    gapOperators: listGapOperators(text),
    isPrefix: allowsPrefix && !isComplete,
    isQuoted: lexemes.some(isQuotedLexeme),
    endsWithPrice,
  };
}

function createTerm(operator: Operator, lexemes: string[]): Term {
  const phrase = createPhrase(lexemes, operator !== 'NOT');
  const parts = lexemes.map((lexeme, index) =>
    createPhrase([lexeme], phrase.isPrefix && index === lexemes.length - 1),
  );
  return { ...phrase, operator, parts };
}

function splitTerms(foldedQuery: string): Term[] {
  const groups: { operator: Operator; lexemes: string[] }[] = [{ operator: 'AND', lexemes: [] }];
  for (const lexeme of foldedQuery.match(LEXEME) ?? []) {
    const operator = OPERATORS.get(lexeme);
    if (operator) groups.push({ operator, lexemes: [] });
    else if (splitWords(lexeme).length > 0) groups[groups.length - 1].lexemes.push(lexeme);
  }
  return groups
    .filter(({ lexemes }) => lexemes.length > 0)
    .map(({ operator, lexemes }) => createTerm(operator, lexemes));
}

function refuseQuery(hint: string): ParsedQuery {
  return { terms: [], hint };
}

export function parseQuery(query: string): ParsedQuery {
  const lengthHint = `Shorten your search to ${MAX_QUERY_LENGTH} characters or fewer`;
  if (query.length > MAX_QUERY_LENGTH) return refuseQuery(lengthHint);
  const foldedQuery = foldText(query);
  if (foldedQuery.length > MAX_FOLDED_LENGTH) return refuseQuery(lengthHint);
  if (foldedQuery.trim() === '') return { terms: [], hint: null };

  const terms = splitTerms(foldedQuery);
  if (terms.length > MAX_TERM_COUNT) {
    return refuseQuery(`Combine ${MAX_TERM_COUNT} terms or fewer`);
  }
  const firstIndex = terms.findIndex(({ operator }) => operator !== 'NOT');
  if (firstIndex === -1) return refuseQuery('Add a word to include');

  // `-a+b` is `b-a`, and `-a|b` is `b`.
  const firstTerm = terms[firstIndex];
  const exclusions = firstTerm.operator === 'AND' ? terms.slice(0, firstIndex) : [];
  return {
    terms: [{ ...firstTerm, operator: 'AND' }, ...exclusions, ...terms.slice(firstIndex + 1)],
    hint: null,
  };
}
