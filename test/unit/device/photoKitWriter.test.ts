import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createPhotoKitWriter } from '@/device/library/photoKitWriter';
import { WRITE_FAIL_REASONS } from '@/services/library-writes/writeFailReasons';

import { FakePhotoLibrary } from '../../../dev/fakes/FakePhotoLibrary';

const NEW_ALBUM = { type: 'new', title: 'Tax' } as const;
const EXISTING_ALBUM = { type: 'existing', album: { id: 'album-1', title: 'Trip' } } as const;
let library, mediaLibrary, keywordsModule, albumsModule, addAssets;

beforeEach(() => {
  library = new FakePhotoLibrary(['a', 'b'].map((id) => ({ id, createdAt: 1 })));
  addAssets = vi.fn();
  mediaLibrary = {
    Asset: class {
      constructor(readonly id) {}
    },
    Album: class {
      static create = vi.fn();
      constructor(readonly id) {}
      add = (assets) => addAssets(this.id, assets);
    },
  };
  keywordsModule = {
    canAddKeywords: () => true,
    addKeyword: vi.fn(async (assetIds) => assetIds.map(() => 'added')),
  };
  albumsModule = {
    listWritableAlbums: async () => [EXISTING_ALBUM.album],
    createAlbum: vi.fn(),
    addToAlbum: vi.fn(),
  };
});

function createWriter() {
  return createPhotoKitWriter({ library, mediaLibrary, keywordsModule, albumsModule });
}

/** Resolves to the fail reason of each asset. */
async function addKeyword(assetIds, onProgress = () => {}) {
  const results = await createWriter().addKeyword(assetIds, 'Tax', onProgress);
  return results.map((result) => result.failReason);
}

/** Resolves to the fail reason of each asset. */
async function addToAlbum(assetIds, target) {
  const results = await createWriter().addToAlbum(assetIds, target, () => {});
  return results.map((result) => result.failReason);
}

test.each([
  [true, 'library'],
  [false, 'unsupported'],
])('canAddKeywords %s gives the capability %s', (canAddKeywords, expectedCapability) => {
  keywordsModule.canAddKeywords = () => canAddKeywords;

  expect(createWriter().capabilities.keywords).toBe(expectedCapability);
});

describe('addKeyword', () => {
  test('maps each native status to a reason', async () => {
    keywordsModule.addKeyword.mockResolvedValue(['added', 'refused', 'inaccessible']);
    const { refused, inaccessible } = WRITE_FAIL_REASONS;

    expect(await addKeyword(['a', 'b', 'c'])).toEqual([null, refused, inaccessible]);
  });

  test('isolates the asset that fails a change block', async () => {
    keywordsModule.addKeyword.mockImplementation(async (assetIds) => {
      if (assetIds.includes('b')) throw new Error('Simulated failure');
      return ['added'];
    });

    expect(await addKeyword(['a', 'b', 'c'])).toEqual([null, WRITE_FAIL_REASONS.refused, null]);
  });

  test('stops the per-asset retries once the user declines', async () => {
    keywordsModule.addKeyword
      .mockRejectedValueOnce(new Error('Simulated failure'))
      .mockResolvedValueOnce(['consentDeclined']);

    expect(await addKeyword(['a', 'b', 'c'])).toEqual(
      Array(3).fill(WRITE_FAIL_REASONS.consentDeclined),
    );
  });

  test('reports progress after each batch', async () => {
    const onProgress = vi.fn();

    await addKeyword(range(250).map(String), onProgress);

    expect(onProgress.mock.calls).toEqual([[100], [200], [250]]);
  });

  test('skips the remaining batches once the user declines', async () => {
    keywordsModule.addKeyword.mockResolvedValueOnce(Array(100).fill('consentDeclined'));

    expect(await addKeyword(range(250).map(String))).toEqual(
      Array(250).fill(WRITE_FAIL_REASONS.consentDeclined),
    );
  });
});

describe('addToAlbum under full access', () => {
  test('creates an album without the photos that were deleted', async () => {
    expect(await addToAlbum(['deleted', 'a'], NEW_ALBUM)).toEqual([
      WRITE_FAIL_REASONS.inaccessible,
      null,
    ]);
    expect(mediaLibrary.Album.create).toHaveBeenCalledWith('Tax', [{ id: 'a' }]);
  });

  test('creates no empty album', async () => {
    await addToAlbum(['deleted'], NEW_ALBUM);

    expect(mediaLibrary.Album.create).not.toHaveBeenCalled();
  });

  test('adds to an existing album', async () => {
    await addToAlbum(['b', 'a'], EXISTING_ALBUM);

    expect(addAssets).toHaveBeenCalledWith('album-1', [{ id: 'b' }, { id: 'a' }]);
  });

  test('fails for an album that is no longer writable', async () => {
    albumsModule.listWritableAlbums = async () => [];

    expect(await addToAlbum(['a'], EXISTING_ALBUM)).toEqual([WRITE_FAIL_REASONS.albumUnavailable]);
  });

  test('reports a rejected write', async () => {
    addAssets.mockRejectedValue(new Error('Simulated failure'));

    expect(await addToAlbum(['a'], EXISTING_ALBUM)).toEqual([WRITE_FAIL_REASONS.refused]);
  });
});

describe('addToAlbum under limited access', () => {
  beforeEach(() => {
    library.access = 'limited';
    library.limitedAssetIds = new Set(['a']);
  });

  test('creates an album of the permitted photos through the local module', async () => {
    await addToAlbum(['a', 'b'], NEW_ALBUM);

    expect(albumsModule.createAlbum).toHaveBeenCalledWith('Tax', ['a']);
  });

  test('adds the permitted photos to an album through the local module', async () => {
    await addToAlbum(['a', 'b'], EXISTING_ALBUM);

    expect(albumsModule.addToAlbum).toHaveBeenCalledWith('album-1', ['a']);
  });
});
