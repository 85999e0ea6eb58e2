import { listOperatorTokens } from '../text/operatorTokens';
import type { Phrase, Term } from './parseQuery';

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

/** Like `compileMatchExpression`, but the parts of an included term may be anywhere. */
export function compileApartExpression(terms: Term[]): string {
  return combineTerms(terms, (term) =>
    term.operator === 'NOT'
      ? compilePhrase(term)
      : `(${term.parts.map(compilePhrase).join(' AND ')})`,
  );
}
