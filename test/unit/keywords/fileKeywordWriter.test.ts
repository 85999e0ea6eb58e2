import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { MAX_FILE_SIZE } from '@/services/keywords/keywordTransaction';
import { WRITE_FAIL_REASONS } from '@/services/library-writes/writeFailReasons';

import { createAndroidDevice, listAllPhotos } from '../library-writes/androidDevice';
import { JPEG, PNG, PROGRESSIVE_JPEG, readKeywords } from './imageFixtures';

const LABEL = 'Café & <Tür> 旅';
const STORAGE_FULL_ERROR = new Error('write failed: ENOSPC (No space left on device)');
let device, store, adapters;

beforeEach(async () => {
  device = await createAndroidDevice();
  store = device.store;
  store.addPhoto('jpeg', JPEG);
  store.addPhoto('png', PNG, { createdAt: null });
  adapters = device.createAdapters();
});

/** Resolves to the fail reason of each asset. */
async function addKeyword(assetIds, label = LABEL) {
  const results = await adapters.writer.addKeyword(assetIds, label, () => {});
  return results.map((result) => result.failReason);
}

async function failAfterPartialWrite(assetId, content) {
  store.writePartialContent(assetId, content);
  throw STORAGE_FULL_ERROR;
}

test('writes the keyword into each file', async () => {
  expect(await addKeyword(['jpeg', 'png'])).toEqual([null, null]);
  expect(readKeywords(store.getFile('jpeg').content)).toEqual([LABEL]);
  expect(readKeywords(store.getFile('png').content)).toEqual([LABEL]);
});

test('deletes the backup of a verified write', async () => {
  await addKeyword(['jpeg']);

  expect(store.backupFiles.size).toBe(0);
});

test('reports progress after each photo', async () => {
  const onProgress = vi.fn();

  await adapters.writer.addKeyword(['jpeg', 'deleted', 'png'], LABEL, onProgress);

  expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
});

test('overlapping actions keep both keywords', async () => {
  await Promise.all([addKeyword(['jpeg'], 'First'), addKeyword(['jpeg'], 'Second')]);

  expect(readKeywords(store.getFile('jpeg').content)).toEqual(['First', 'Second']);
});

describe('consent', () => {
  test('is requested once for all photos', async () => {
    await addKeyword(['jpeg', 'png']);

    expect(store.consentRequests).toEqual([['jpeg', 'png']]);
  });

  test('is not requested when every photo already has the keyword', async () => {
    await addKeyword(['jpeg']);

    expect(await addKeyword(['jpeg'])).toEqual([null]);
    expect(store.consentRequests).toHaveLength(1);
  });

  test('covers at most 2,000 photos per request', async () => {
    const gifIds = range(1999).map(String);
    gifIds.forEach((assetId) => store.addPhoto(assetId, Buffer.from('GIF89a')));

    await addKeyword(['jpeg', ...gifIds, 'png']);

    expect(store.consentRequests.map((assetIds) => assetIds.length)).toEqual([2000, 1]);
  });

  test('omits a photo that is deleted during the action', async () => {
    adapters = device.createAdapters(async (methodName) => {
      if (methodName === 'readOriginal') store.deletePhoto('png');
    });

    expect(await addKeyword(['jpeg', 'png'])).toEqual([null, WRITE_FAIL_REASONS.inaccessible]);
  });

  test('fails every photo when declined', async () => {
    store.isConsentGiven = false;
    const { consentDeclined } = WRITE_FAIL_REASONS;

    expect(await addKeyword(['jpeg', 'png'])).toEqual([consentDeclined, consentDeclined]);
    expect(store.getFile('jpeg').content).toEqual(JPEG);
  });
});

describe('refusals', () => {
  test('an unsupported file does not stop the others', async () => {
    store.addPhoto('gif', Buffer.from('GIF89a'));

    expect(await addKeyword(['gif', 'png'])).toEqual([WRITE_FAIL_REASONS.unsupportedFormat, null]);
  });

  test('a photo that would be redacted is refused', async () => {
    store.hasMediaLocationAccess = false;

    expect(await addKeyword(['jpeg'])).toEqual([WRITE_FAIL_REASONS.originalUnavailable]);
  });

  test('a file over the size limit is refused', async () => {
    store.addPhoto('large', Buffer.alloc(MAX_FILE_SIZE + 1));

    expect(await addKeyword(['large'])).toEqual([WRITE_FAIL_REASONS.fileTooLarge]);
  });

  test('a photo is not written if its backup fails', async () => {
    vi.spyOn(store, 'writeBackupFile').mockRejectedValue(STORAGE_FULL_ERROR);

    expect(await addKeyword(['jpeg'])).toEqual([WRITE_FAIL_REASONS.storageFull]);
    expect(store.getFile('jpeg').content).toEqual(JPEG);
  });

  test.each([
    ['the consent dialog is open', 'requestWriteConsent'],
    ['the backup is written', 'writeBackupFile'],
    ['the database is busy', 'execute'],
  ])('an edit made while %s is kept', async (_name, blockedMethodName) => {
    adapters = device.createAdapters(async (methodName) => {
      if (methodName === blockedMethodName) store.replaceContent('jpeg', PROGRESSIVE_JPEG);
    });

    expect(await addKeyword(['jpeg'])).toEqual([WRITE_FAIL_REASONS.concurrentEdit]);
    expect(store.getFile('jpeg').content).toEqual(PROGRESSIVE_JPEG);
  });
});

describe('when the backup leaves no space for the index', () => {
  beforeEach(() => {
    adapters = device.createAdapters(async (methodName) => {
      const isDatabaseWrite = ['execute', 'runTransaction'].includes(methodName);
      if (isDatabaseWrite) throw new Error('database or disk is full');
    });
  });

  test('the fail reason is full storage', async () => {
    expect(await addKeyword(['jpeg'])).toEqual([WRITE_FAIL_REASONS.storageFull]);
  });

  test('the photo is unchanged', async () => {
    await addKeyword(['jpeg']);

    expect(store.getFile('jpeg').content).toEqual(JPEG);
  });

  test('the backup is deleted', async () => {
    await addKeyword(['jpeg']);

    expect(store.backupFiles.size).toBe(0);
  });
});

describe('rollback', () => {
  test('restores the original after a failed write', async () => {
    vi.spyOn(store, 'overwritePhoto').mockImplementationOnce(failAfterPartialWrite);

    expect(await addKeyword(['jpeg'])).toEqual([WRITE_FAIL_REASONS.storageFull]);
    expect(store.getFile('jpeg').content).toEqual(JPEG);
  });

  test('restores the original after a write that reads back differently', async () => {
    vi.spyOn(store, 'overwritePhoto').mockImplementationOnce(async (assetId, content) =>
      store.writePartialContent(assetId, content),
    );

    expect(await addKeyword(['jpeg'])).toEqual([WRITE_FAIL_REASONS.verificationFailed]);
    expect(store.getFile('jpeg').content).toEqual(JPEG);
  });

  test('stops the action and keeps the backup if it fails', async () => {
    vi.spyOn(store, 'overwritePhoto').mockImplementation(failAfterPartialWrite);
    const { restoreFailed, aborted } = WRITE_FAIL_REASONS;

    expect(await addKeyword(['jpeg', 'png'])).toEqual([restoreFailed, aborted]);
    expect([...store.backupFiles.keys()]).toEqual(['jpeg.backup']);
  });
});

describe('reported dates', () => {
  let expectedPhotos;

  beforeEach(async () => {
    expectedPhotos = await listAllPhotos(adapters.library);
  });

  test('are unchanged after repeated writes', async () => {
    await addKeyword(['jpeg', 'png'], 'First');
    await addKeyword(['jpeg', 'png'], 'Second');

    expect(await listAllPhotos(store.library)).not.toEqual(expectedPhotos);
    expect(await listAllPhotos(adapters.library)).toEqual(expectedPhotos);
    expect(await adapters.library.getPhotos(['jpeg', 'png'])).toEqual(expectedPhotos);
  });

  test('are unchanged in a listing at each step of a write', async () => {
    const { library } = adapters;
    const listings: unknown[] = [];
    adapters = device.createAdapters(async () => listings.push(await listAllPhotos(library)));

    expect(await addKeyword(['jpeg'])).toEqual([null]);
    expect(listings).toEqual(listings.map(() => expectedPhotos));
  });

  test('are unchanged while MediaStore still reports the previous write', async () => {
    await addKeyword(['jpeg'], 'First');
    const { modifiedAt } = store.getFile('jpeg');
    await addKeyword(['jpeg'], 'Second');
    store.library.updatePhoto('jpeg', { modifiedAt });

    expect(await listAllPhotos(adapters.library)).toEqual(expectedPhotos);
  });

  test('are unchanged after a rollback', async () => {
    vi.spyOn(store, 'overwritePhoto').mockImplementationOnce(failAfterPartialWrite);

    await addKeyword(['jpeg']);

    expect(await listAllPhotos(adapters.library)).toEqual(expectedPhotos);
  });

  test('change with a later edit', async () => {
    await addKeyword(['jpeg']);
    store.replaceContent('jpeg', PROGRESSIVE_JPEG);

    const [photo] = await adapters.library.getPhotos(['jpeg']);

    expect(photo.modifiedAt).toBe(store.getFile('jpeg').modifiedAt);
  });
});

test('the file keeps its modification time where the system permits it', async () => {
  store.canSetModificationTime = true;
  const { modifiedAt } = store.getFile('png');

  await addKeyword(['png']);

  expect(store.getFile('png').modifiedAt).toBe(modifiedAt);
});
