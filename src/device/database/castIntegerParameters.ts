import type { SqlValue } from '@/types/database';

// Also matches literals, quoted identifiers and comments, so that a "?" inside one is skipped.
const SQL_TOKEN_PATTERN = /'[^']*'|"[^"]*"|--.*|\/\*[\s\S]*?\*\/|\?\d*/g;

/**
 * Makes each integer in `parameters` reach `sql` as an INTEGER. On iOS, expo-sqlite binds every
 * number as a REAL. FTS5 then ignores a bound on its rowid and scans every match, division keeps
 * the fraction, and a TEXT column stores "5.0".
 */
export function castIntegerParameters(sql: string, parameters: SqlValue[]): string {
  let maxParameterNumber = 0;
  return sql.replace(SQL_TOKEN_PATTERN, (token) => {
    if (!token.startsWith('?')) return token;
    const parameterNumber = token === '?' ? maxParameterNumber + 1 : Number(token.slice(1));
    maxParameterNumber = Math.max(maxParameterNumber, parameterNumber);
    // The unary plus removes the cast's type affinity, which a bound value does not have.
    return Number.isSafeInteger(parameters[parameterNumber - 1])
      ? `(+CAST(${token} AS INTEGER))`
      : token;
  });
}
