import { beforeEach, describe, expect, test, vi } from 'vitest';

import { WRITE_FAIL_REASONS } from '@/services/library-writes/writeFailReasons';

import { JPEG, PNG } from '../keywords/imageFixtures';
import {
  crashAtEachStep,
  createAndroidDevice,
  listAllPhotos,
} from '../library-writes/androidDevice';

const TAX_PATH = 'Pictures/Tax/';
const TAX_ALBUM = { type: 'new', title: 'Tax' };
const TRIP_ALBUM = { type: 'new', title: 'Trip' };
let device, store, adapters;

async function createDeviceWithPhotos() {
  const newDevice = await createAndroidDevice();
  newDevice.store.addPhoto('a', JPEG);
  newDevice.store.addPhoto('b', PNG, { relativePath: 'Download/' });
  return newDevice;
}

beforeEach(async () => {
  device = await createDeviceWithPhotos();
  store = device.store;
  adapters = device.createAdapters();
});

/** Resolves to the fail reason of each asset. */
async function addToAlbum(assetIds, target: object = TAX_ALBUM) {
  const results = await adapters.writer.addToAlbum(assetIds, target, () => {});
  return results.map((result) => result.failReason);
}

function createExistingTarget(id) {
  return { type: 'existing', album: { id, title: id } };
}

async function listAssetIds(albumId?, library = adapters.library) {
  return (await listAllPhotos(library, albumId)).map((photo) => photo.id);
}

describe('addToAlbum', () => {
  test('copies each photo into a directory with a safe name', async () => {
    expect(await addToAlbum(['a', 'b'], { type: 'new', title: '../a|b' })).toEqual([null, null]);
    expect(store.listPublishedFiles('Pictures/_._a_b/')).toMatchObject([
      { content: JPEG },
      { content: PNG },
    ]);
  });

  test('leaves the original unchanged', async () => {
    const expectedFile = { ...store.getFile('a') };

    await addToAlbum(['a']);

    expect(store.getFile('a')).toEqual(expectedFile);
  });

  test('does not copy a photo into the same album twice', async () => {
    await addToAlbum(['a']);

    expect(await addToAlbum(['a', 'b'], createExistingTarget(TAX_PATH))).toEqual([null, null]);
    expect(store.listPublishedFiles(TAX_PATH)).toHaveLength(2);
  });

  test('does not copy a photo twice in overlapping actions', async () => {
    await Promise.all([addToAlbum(['a']), addToAlbum(['a'])]);

    expect(store.listPublishedFiles(TAX_PATH)).toHaveLength(1);
  });

  test('does not copy a photo into its own directory', async () => {
    expect(await addToAlbum(['a'], createExistingTarget('DCIM/Camera/'))).toEqual([null]);
    expect(store.listPublishedFiles('DCIM/Camera/')).toHaveLength(1);
  });

  test('copies a photo again after the user deletes its copy', async () => {
    await addToAlbum(['a', 'b']);
    store.deletePhoto('copy-1');

    await addToAlbum(['a']);

    expect(await listAssetIds(TAX_PATH)).toEqual(['b', 'a']);
  });

  test('fails for an album that no longer exists', async () => {
    expect(await addToAlbum(['a'], createExistingTarget(TAX_PATH))).toEqual([
      WRITE_FAIL_REASONS.albumUnavailable,
    ]);
  });

  test('refuses a photo that would be redacted', async () => {
    store.hasMediaLocationAccess = false;

    expect(await addToAlbum(['a'])).toEqual([WRITE_FAIL_REASONS.originalUnavailable]);
  });

  test('deletes a copy that cannot be published', async () => {
    vi.spyOn(store, 'publishCopy').mockRejectedValueOnce(new Error('Simulated failure'));

    expect(await addToAlbum(['a', 'b'])).toEqual([WRITE_FAIL_REASONS.refused, null]);
    expect([...store.files.keys()]).toEqual(['a', 'b', 'copy-2']);
  });
});

test('listWritableAlbums omits directories that MediaStore does not accept', async () => {
  expect(await adapters.writer.listWritableAlbums()).toEqual([
    { id: 'DCIM/Camera/', title: 'Camera' },
  ]);
});

describe('a recorded copy', () => {
  beforeEach(async () => {
    await addToAlbum(['a']);
  });

  test('is omitted from the library', async () => {
    expect(await listAssetIds()).toEqual(['a', 'b']);
    expect(await adapters.library.getPhotos(['copy-1'])).toEqual([]);
  });

  test('is replaced by its original in an album listing', async () => {
    expect(await listAllPhotos(adapters.library, TAX_PATH)).toEqual(
      await adapters.library.getPhotos(['a']),
    );
  });

  test.each([1, 10])('is listed once beside its original with pageSize %i', async (pageSize) => {
    store.library.pageSize = pageSize;
    store.library.updatePhoto('a', { albumTitles: [TAX_PATH] });

    expect(await listAssetIds(TAX_PATH)).toEqual(['a']);
  });

  test('becomes an ordinary photo when it is edited', async () => {
    store.replaceContent('copy-1', PNG);

    expect(await listAssetIds()).toEqual(['a', 'b', 'copy-1']);
  });

  test('stays hidden while its original is deselected under limited access', async () => {
    store.library.access = 'limited';
    store.library.limitedAssetIds = new Set(['b', 'copy-1']);

    expect(await listAssetIds()).toEqual(['b']);
  });

  test('stays hidden while its original is on an unmounted volume', async () => {
    store.library.unmountedAssetIds.add('a');

    expect(await listAssetIds()).toEqual(['b']);
  });
});

describe('after the original is deleted', () => {
  beforeEach(async () => {
    await addToAlbum(['a']);
    await addToAlbum(['a'], TRIP_ALBUM);
    store.deletePhoto('a');
  });

  test('the oldest copy becomes an ordinary photo', async () => {
    expect(await listAssetIds()).toEqual(['b', 'copy-1']);
    expect(await adapters.library.getPhotos(['copy-1'])).toHaveLength(1);
  });

  test('the oldest copy replaces the other copies in their albums', async () => {
    expect(await listAssetIds('Pictures/Trip/')).toEqual(['copy-1']);
  });

  test('a keyword on the oldest copy does not reveal the others', async () => {
    await adapters.writer.addKeyword(['copy-1'], 'Tax', () => {});

    expect(await listAssetIds()).toEqual(['b', 'copy-1']);
  });

  test('the oldest copy stays visible under limited access', async () => {
    await listAssetIds();
    store.library.access = 'limited';
    store.library.limitedAssetIds = new Set(['copy-1', 'copy-2']);

    expect(await listAssetIds()).toEqual(['copy-1']);
  });

  test('restoring the original hides its copies, including a copy of a copy', async () => {
    await addToAlbum(['copy-1'], { type: 'new', title: 'Work' });
    store.addPhoto('a', JPEG);

    expect(await listAssetIds()).toEqual(['b', 'a']);
    expect(await listAssetIds('Pictures/Work/')).toEqual(['a']);
  });
});

describe('after a crash at each step of a copy', () => {
  const operation = ({ writer }) => writer.addToAlbum(['a'], TAX_ALBUM, () => {});

  async function verifyEachCrash(verifyDevice) {
    const createDevice = createDeviceWithPhotos;
    const methodNames = await crashAtEachStep({ createDevice, operation, verifyDevice });
    expect(methodNames).toContain('publishCopy');
  }

  test('no photo is listed twice', () =>
    verifyEachCrash(async ({ createAdapters }) => {
      expect(await listAssetIds(undefined, createAdapters().library)).toEqual(['a', 'b']);
    }));

  test('repeating the action leaves exactly one copy', () =>
    verifyEachCrash(async (crashedDevice) => {
      const relaunchedAdapters = crashedDevice.createAdapters();
      await relaunchedAdapters.recoverInterruptedWrites();

      await operation(relaunchedAdapters);

      expect(crashedDevice.store.listPublishedFiles(TAX_PATH)).toHaveLength(1);
    }));
});

test('recovery deletes a recorded copy that was never published', async () => {
  await device.runUntilCrash(
    ({ writer }) => writer.addToAlbum(['a'], TAX_ALBUM, () => {}),
    (methodName) => methodName === 'publishCopy',
  );

  await adapters.recoverInterruptedWrites();

  expect([...store.files.keys()]).toEqual(['a', 'b']);
});
