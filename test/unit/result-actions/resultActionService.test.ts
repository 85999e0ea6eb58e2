import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { createResultActionService } from '@/services/actions/resultActionService';
import { WRITE_FAIL_REASONS } from '@/services/library-writes/writeFailReasons';
import { openDatabase } from '@/services/storage/openDatabase';

import { FakeLibraryWriter } from '../../../dev/fakes/FakeLibraryWriter';
import { FakePhotoLibrary } from '../../../dev/fakes/FakePhotoLibrary';
import { MemoryDatabaseFile } from '../../../dev/sqlite/MemoryDatabaseFile';

const CURRENT_TIME = Date.UTC(2027, 0, 8);
const ASSET_IDS = ['a', 'b', 'c', 'd'];
let database, library, writer, service;

beforeEach(async () => {
  database = await openDatabase(await MemoryDatabaseFile.create());
  library = new FakePhotoLibrary(ASSET_IDS.map((id) => ({ id, createdAt: 1 })));
  writer = new FakeLibraryWriter(library);
  service = createResultActionService({
    database,
    library,
    writer,
    getCurrentTime: () => CURRENT_TIME,
    createUuid: randomUUID,
  });
});

function createRequest(overrides = {}) {
  return { assetIds: ASSET_IDS, query: 'receipt', onProgress: () => {}, ...overrides };
}

function listSavedActions() {
  return database.queryRows('SELECT * FROM result_action');
}

describe('addKeyword', () => {
  test('writes the normalized label', async () => {
    await service.addKeyword('  Cafe\u0301 \n bills\u200B', createRequest());

    expect(library.findAccessiblePhoto('a').keywords).toEqual(['Café bills']);
  });

  test('saves a ResultAction', async () => {
    await service.addKeyword("O'Brien", createRequest());

    expect(await listSavedActions()).toEqual([
      {
        id: expect.any(String),
        type: 'keyword',
        label: "O'Brien",
        query: 'receipt',
        asset_count: 4,
        created_at: CURRENT_TIME,
        outcome: 'ok',
      },
    ]);
  });

  test('groups failures by reason, largest group first', async () => {
    library.updatePhoto('a', { isReadOnly: true });
    library.deletePhoto('b');
    library.deletePhoto('c');

    expect(await service.addKeyword('Tax', createRequest())).toEqual({
      outcome: 'partial',
      addedCount: 1,
      failures: [
        { reason: WRITE_FAIL_REASONS.inaccessible, count: 2 },
        { reason: WRITE_FAIL_REASONS.refused, count: 1 },
      ],
    });
  });

  test('counts a repeated asset id once', async () => {
    const summary = await service.addKeyword('Tax', createRequest({ assetIds: ['a', 'a'] }));

    expect(summary.addedCount).toBe(1);
  });

  test('includes inaccessible photos in the progress count', async () => {
    const completedCounts: number[] = [];
    library.deletePhoto('a');

    await service.addKeyword(
      'Tax',
      createRequest({ onProgress: (count) => completedCounts.push(count) }),
    );

    expect(completedCounts).toEqual([2, 3, 4]);
  });

  test('saves a failed outcome when the writer throws', async () => {
    writer.addKeyword = () => Promise.reject(new Error('Simulated failure'));

    expect(await service.addKeyword('Tax', createRequest())).toEqual({
      outcome: 'failed',
      addedCount: 0,
      failures: [{ reason: WRITE_FAIL_REASONS.refused, count: 4 }],
    });
    expect(await listSavedActions()).toMatchObject([{ outcome: 'failed' }]);
  });

  test('fails without a write where keywords are unsupported', async () => {
    writer.capabilities = { keywords: 'unsupported', albums: 'references' };

    const { failures } = await service.addKeyword('Tax', createRequest());

    expect(failures).toEqual([{ reason: WRITE_FAIL_REASONS.keywordsUnsupported, count: 4 }]);
    expect(library.findAccessiblePhoto('a').keywords).toBeUndefined();
  });

  test('rejects an invalid label', async () => {
    await expect(service.addKeyword(' ', createRequest())).rejects.toThrow('Invalid label');
  });

  test('reports a completed write even if the ResultAction cannot be saved', async () => {
    await database.executeScript('PRAGMA query_only = ON');

    expect(await service.addKeyword('Tax', createRequest())).toMatchObject({ outcome: 'ok' });
  });
});

describe('addToAlbum', () => {
  const NEW_ALBUM = { type: 'new', title: ' Receipts ' };

  test('creates an album with the normalized title', async () => {
    const summary = await service.addToAlbum(NEW_ALBUM, createRequest());

    expect(summary).toEqual({ outcome: 'ok', addedCount: 4, failures: [] });
    expect(await library.listPhotos('Receipts').readNextPage()).toHaveLength(4);
  });

  test('adds only permitted photos under limited access', async () => {
    library.access = 'limited';
    library.limitedAssetIds = new Set(['a']);

    expect(await service.addToAlbum(NEW_ALBUM, createRequest())).toEqual({
      outcome: 'partial',
      addedCount: 1,
      failures: [{ reason: WRITE_FAIL_REASONS.inaccessible, count: 3 }],
    });
  });

  test('does not call the writer when no photo is accessible', async () => {
    let callCount = 0;
    writer.addToAlbum = async () => callCount++;

    await service.addToAlbum(NEW_ALBUM, createRequest({ assetIds: ['deleted'] }));

    expect(callCount).toBe(0);
  });

  test('saves the title of an existing album as the label', async () => {
    const album = { id: 'album-1', title: 'Trips' };

    await service.addToAlbum({ type: 'existing', album }, createRequest());

    expect(await listSavedActions()).toMatchObject([{ type: 'album', label: 'Trips' }]);
  });
});

test('findAlbumConflict compares against the writable albums', async () => {
  library.updatePhoto('a', { albumTitles: ['Receipts'] });

  expect(await service.findAlbumConflict('Receipts')).toEqual({
    existingAlbum: { id: 'Receipts', title: 'Receipts' },
    alternativeTitle: 'Receipts 2',
  });
});
