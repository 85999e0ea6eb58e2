import { listOperatorTokens } from '../text/operatorTokens';
import type { Phrase, Term } from './parseQuery';
import { regroupPair } from './regroupPair';

// Tokens never contain a quote, so inside an FTS5 string they cannot be read as syntax.

/** The `search_index` expression for the photos that contain `phrase`. */
export function compilePhrase({ words, gapOperators, isPrefix }: Phrase): string {
  const wordCondition = `"${words.join(' ')}"${isPrefix ? '*' : ''}`;
  const operatorConditions = listOperatorTokens(words, gapOperators).map((tokens) =>
    tokens.length === 1 ? `"${tokens[0]}"*` : `"${tokens.join(' ')}"`,
  );
  return `(${[wordCondition, ...operatorConditions].join(' AND ')})`;
}

/** Parenthesizes, so that non-empty `terms` are evaluated from left to right. */
function combineTerms(
  [firstTerm, ...otherTerms]: Term[],
  compileTerm: (term: Term) => string,
): string {
  return otherTerms.reduce(
    (expression, term) => `(${expression} ${term.operator} ${compileTerm(term)})`,
    compileTerm(firstTerm),
  );
}

export function compileMatchExpression(terms: Term[]): string {
  return combineTerms(terms, compilePhrase);
}

function compileWithPair(phrase: Phrase, expression: string): string {
  const pair = regroupPair(phrase);
  return pair ? `(${expression} OR ${compilePhrase(pair)})` : expression;
}

/** Selects the matches, and the close matches made of exact words: parts apart, and pairs. */
export function compileRegroupedExpression(terms: Term[]): string {
  return combineTerms(terms, (term) => {
    if (term.operator === 'NOT') return compilePhrase(term);
    const parts = term.parts.map((part) => compileWithPair(part, compilePhrase(part)));
    return compileWithPair(term, `(${parts.join(' AND ')})`);
  });
}
