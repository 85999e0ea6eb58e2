import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createTextDocumentSharer } from '@/device/textDocumentSharing';

/** Like expo-file-system, `create` throws if the path exists and `delete` if it does not. */
class FakeEntry {
  readonly uri: string;

  constructor(parent: { uri: string }, name: string) {
    this.uri = join(parent.uri, name);
  }

  get exists() {
    return existsSync(this.uri);
  }

  delete() {
    rmSync(this.uri, { recursive: true });
  }
}

class FakeDirectory extends FakeEntry {
  create() {
    mkdirSync(this.uri);
  }
}

class FakeFile extends FakeEntry {
  create() {
    writeFileSync(this.uri, '', { flag: 'wx' });
  }

  write(text: string, options: { encoding: 'utf8' }) {
    writeFileSync(this.uri, text, options);
  }
}

describe('createTextDocumentSharer', () => {
  let cachePath: string;

  function createSharer(shareAsync = vi.fn()) {
    const fileSystem = {
      Directory: FakeDirectory,
      File: FakeFile,
      Paths: { cache: { uri: cachePath } },
    };
    return createTextDocumentSharer(fileSystem as never, { shareAsync });
  }

  beforeEach(() => {
    cachePath = mkdtempSync(join(tmpdir(), 'wordlight-cache-'));
  });
  afterEach(() => rmSync(cachePath, { recursive: true }));

  test('leaves a UTF-8 file for the receiving app to read after the sheet closes', async () => {
    const shareAsync = vi.fn();

    await createSharer(shareAsync).shareTextDocument('a.txt', 'Café 旅');

    expect(readFileSync(shareAsync.mock.calls[0][0], 'utf8')).toBe('Café 旅');
  });

  test('keeps only the latest document', async () => {
    const { shareTextDocument } = createSharer();

    await shareTextDocument('a.txt', 'first');
    await shareTextDocument('b.txt', 'second');

    expect(readdirSync(join(cachePath, 'text-documents'))).toEqual(['b.txt']);
  });

  test('deletes the document of an earlier launch', async () => {
    await createSharer().shareTextDocument('a.txt', 'first');

    await createSharer().deleteTextDocument();

    expect(readdirSync(cachePath)).toEqual([]);
  });
});
