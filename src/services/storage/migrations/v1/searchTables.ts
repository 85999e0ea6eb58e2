// The rowid of both tables is the photo key. Text is folded and tokenized in TypeScript, so the
// ascii tokenizer only splits at spaces.
export const SEARCH_TABLES = `
  -- Words in reading order, then operator tokens. Answers matches.
  CREATE VIRTUAL TABLE search_index USING fts5(
    tokens, tokenize = "ascii tokenchars '<>+-|'", prefix = '1 2',
    content = '', contentless_delete = 1
  );

  -- Trigrams and word prefixes. Yields the candidates for close matches.
  CREATE VIRTUAL TABLE candidate_index USING fts5(
    tokens, tokenize = 'ascii', detail = none, content = '', contentless_delete = 1
  );
`;
