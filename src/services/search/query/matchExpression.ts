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

/** The `search_index` expression for non-empty `terms`, parenthesized to run left to right. */
export function compileMatchExpression([firstTerm, ...otherTerms]: Term[]): string {
  return otherTerms.reduce(
    (expression, term) => `(${expression} ${term.operator} ${compilePhrase(term)})`,
    compilePhrase(firstTerm),
  );
}
