// Text is folded and tokenized in TypeScript, so the ascii tokenizer only splits at spaces.
export const SEARCH_TABLES = `
  -- Words in reading order, then operator tokens. The rowid is the photo key. Without a prefix
  -- index of its length, a prefix query reads all its rows before it returns the first.
  CREATE VIRTUAL TABLE search_index USING fts5(
    tokens, tokenize = "ascii tokenchars '<>+-|'", prefix = '1 2 3 4 5 6 7',
    content = '', contentless_delete = 1
  );

  -- Merges earlier than the default of 4, since a query opens every segment once per term.
  INSERT INTO search_index (search_index, rank) VALUES ('automerge', 2);

  -- Yields the candidates for close matches. The rowid is candidate_photo.id: consecutive ids
  -- take less than half the space of photo keys in the posting lists.
  CREATE VIRTUAL TABLE candidate_index USING fts5(
    tokens, tokenize = 'ascii', prefix = '3', detail = none, content = '', contentless_delete = 1
  );

  CREATE TABLE candidate_photo (id INTEGER PRIMARY KEY, photo_key INTEGER NOT NULL UNIQUE);
`;
