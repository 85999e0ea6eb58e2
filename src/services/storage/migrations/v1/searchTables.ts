// The rowid of both tables is the photo key. Text is folded and tokenized in TypeScript.
export const SEARCH_TABLES = `
  CREATE VIRTUAL TABLE search_index USING fts5(
    words, tokenize = 'ascii', prefix = '1 2', content = '', contentless_delete = 1
  );

  CREATE VIRTUAL TABLE trigram_index USING fts5(
    characters, tokenize = 'trigram', detail = none, content = '', contentless_delete = 1
  );
`;
