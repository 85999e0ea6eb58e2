import { beforeEach, describe, expect, test } from 'vitest';

import { applySplice } from '@/services/keywords/bytes';
import { createKeywordSplice } from '@/services/keywords/keywordSplice';

import {
  crashAtEachStep,
  createAndroidDevice,
  listAllPhotos,
} from '../library-writes/androidDevice';
import { JPEG, PROGRESSIVE_JPEG } from './imageFixtures';

const ASSET_ID = 'content://media/external/images/media/7';
const LABEL = 'Café & <Tür> 旅';
const UPDATED_JPEG = Buffer.from(applySplice(JPEG, createKeywordSplice(JPEG, LABEL)!));

function addKeyword(adapters) {
  return adapters.writer.addKeyword([ASSET_ID], LABEL, () => {});
}

function addToAlbum(adapters) {
  return adapters.writer.addToAlbum([ASSET_ID], { type: 'new', title: 'Tax' }, () => {});
}

function recoverWrites(adapters) {
  return adapters.recoverInterruptedWrites();
}

async function createDeviceWithPhoto() {
  const device = await createAndroidDevice();
  device.store.addPhoto(ASSET_ID, JPEG);
  return device;
}

async function createDeviceWithHalfWrittenPhoto() {
  const device = await createDeviceWithPhoto();
  await device.runUntilCrash(addKeyword, (methodName) => methodName === 'overwritePhoto');
  return device;
}

describe.each([
  ['a write', createDeviceWithPhoto, addKeyword],
  ['a recovery', createDeviceWithHalfWrittenPhoto, recoverWrites],
])('after a crash at each step of %s', (_name, createDevice, operation) => {
  async function verifyEachCrash(verifyDevice) {
    const methodNames = await crashAtEachStep({ createDevice, operation, verifyDevice });
    expect(methodNames).toEqual(expect.arrayContaining(['overwritePhoto', 'deleteBackupFile']));
  }

  test('recovery leaves an intact photo and no backup', () =>
    verifyEachCrash(async ({ store, createAdapters }) => {
      await recoverWrites(createAdapters());

      expect([JPEG, UPDATED_JPEG]).toContainEqual(store.getFile(ASSET_ID).content);
      expect(store.backupFiles.size).toBe(0);
    }));

  test('recovery does not need the index', () =>
    verifyEachCrash(async ({ store, createAdapters, deleteIndex }) => {
      await deleteIndex();

      await recoverWrites(createAdapters());

      expect([JPEG, UPDATED_JPEG]).toContainEqual(store.getFile(ASSET_ID).content);
    }));

  test('the reported dates are unchanged before and after recovery', async () => {
    const expectedPhotos = await listAllPhotos((await createDeviceWithPhoto()).store.library);

    await verifyEachCrash(async ({ createAdapters }) => {
      const adapters = createAdapters();
      expect(await listAllPhotos(adapters.library)).toEqual(expectedPhotos);

      await recoverWrites(adapters);
      expect(await listAllPhotos(adapters.library)).toEqual(expectedPhotos);
    });
  });

  test('a later edit is kept and reported', () =>
    verifyEachCrash(async ({ store, createAdapters }) => {
      store.replaceContent(ASSET_ID, PROGRESSIVE_JPEG);
      const { modifiedAt } = store.getFile(ASSET_ID);
      const adapters = createAdapters();

      await recoverWrites(adapters);

      expect(store.getFile(ASSET_ID).content).toEqual(PROGRESSIVE_JPEG);
      expect(await adapters.library.getPhotos([ASSET_ID])).toMatchObject([{ modifiedAt }]);
    }));
});

test('recovery of a complete write requests no consent', async () => {
  const { store, createAdapters, runUntilCrash } = await createDeviceWithPhoto();
  await runUntilCrash(addKeyword, (methodName) => methodName === 'deleteBackupFile');
  store.consentRequests.length = 0;

  await recoverWrites(createAdapters());

  expect(store.consentRequests).toEqual([]);
});

test('an album copy waits for a running keyword write', async () => {
  const { store, createAdapters } = await createDeviceWithPhoto();
  const adapters = createAdapters();

  await Promise.all([addKeyword(adapters), addToAlbum(adapters)]);

  expect(store.listPublishedFiles('Pictures/Tax/')).toMatchObject([{ content: UPDATED_JPEG }]);
});

describe('a half-written photo', () => {
  let store, adapters;

  beforeEach(async () => {
    const device = await createDeviceWithHalfWrittenPhoto();
    store = device.store;
    adapters = device.createAdapters();
  });

  test('is restored at a later launch if consent is declined at first', async () => {
    store.isConsentGiven = false;
    await recoverWrites(adapters);
    expect(store.getFile(ASSET_ID).content).not.toEqual(JPEG);

    store.isConsentGiven = true;
    await recoverWrites(adapters);
    expect(store.getFile(ASSET_ID).content).toEqual(JPEG);
  });

  test('is restored before another keyword write', async () => {
    await addKeyword(adapters);

    expect(store.getFile(ASSET_ID).content).toEqual(UPDATED_JPEG);
  });

  test('keeps an edit made while the consent dialog is open', async () => {
    const requestWriteConsent = store.requestWriteConsent.bind(store);
    store.requestWriteConsent = (assetIds) => {
      store.replaceContent(ASSET_ID, PROGRESSIVE_JPEG);
      return requestWriteConsent(assetIds);
    };

    await recoverWrites(adapters);

    expect(store.getFile(ASSET_ID).content).toEqual(PROGRESSIVE_JPEG);
  });

  test('is restored before it is copied to an album', async () => {
    await addToAlbum(adapters);

    expect(store.listPublishedFiles('Pictures/Tax/')).toMatchObject([{ content: JPEG }]);
  });

  test('is not copied to an album if consent is declined', async () => {
    store.isConsentGiven = false;

    await addToAlbum(adapters);

    expect(store.listPublishedFiles('Pictures/Tax/')).toEqual([]);
  });

  test('keeps its backup while its volume is unmounted', async () => {
    store.library.unmountedAssetIds.add(ASSET_ID);

    await recoverWrites(adapters);

    expect(store.backupFiles.size).toBe(1);
  });

  test('keeps its backup while the original cannot be read', async () => {
    store.hasMediaLocationAccess = false;

    await recoverWrites(adapters);

    expect(store.backupFiles.size).toBe(1);
  });

  test('loses its backup once the user has deleted it', async () => {
    store.deletePhoto(ASSET_ID);

    await recoverWrites(adapters);

    expect(store.backupFiles.size).toBe(0);
  });
});
