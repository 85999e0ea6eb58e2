/*
 * Phrases ignore punctuation, yet a quoted "w-2" requires its hyphen. So each gap with operators
 * is also indexed as two tokens that no word can equal: `<w-` for the word before the gap and
 * `>2-` for the word after it. Each lists the operators outward from its word, so that a prefix
 * query finds "c+" in "c++".
 */

/** For each gap with operators, its tokens. A gap at either end of `words` has only one. */
export function listOperatorTokens(words: string[], gapOperators: string[]): string[][] {
  return gapOperators.flatMap((operators, index) => {
    if (operators === '') return [];
    const tokens: string[] = [];
    if (index > 0) tokens.push(`<${words[index - 1]}${operators}`);
    if (index < words.length) tokens.push(`>${words[index]}${[...operators].reverse().join('')}`);
    return [tokens];
  });
}
