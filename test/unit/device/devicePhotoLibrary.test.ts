import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';

import { createDevicePhotoLibrary } from '@/device/library/devicePhotoLibrary';
import { toPhotoAsset } from '@/device/library/nativePhoto';

import { listAllPhotos } from '../library-writes/androidDevice';

const PHOTO = { id: 'ph://1', width: 400, height: 300, createdAt: 1000, modifiedAt: 9000 };

const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { ...UNDETERMINED, status: 'denied' };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true, accessPrivileges: 'all' };
const LIMITED = { ...GRANTED, accessPrivileges: 'limited' };

function createLibrary(options = {}) {
  const system = {
    isAndroid: false,
    permission: GRANTED as object,
    hasFullAccess: false,
    photos: [] as (typeof PHOTO)[],
    getLocation: async () => null,
    listeners: new Set<() => void>(),
    ...options,
  };
  const mediaLibrary = {
    getPermissionsAsync: async () => system.permission,
    requestPermissionsAsync: vi.fn(async () => system.permission),
    addListener(listener) {
      system.listeners.add(listener);
      return { remove: () => system.listeners.delete(listener) };
    },
    Asset: class {
      getLocation = system.getLocation;
    },
  };
  const androidFunctions = {
    hasFullAccess: async () => system.hasFullAccess,
    hasUnmountedVolume: async () => true,
  };
  const nativeModule = {
    ...(system.isAndroid ? androidFunctions : {}),
    getPhotos: async (assetIds) => system.photos.filter((photo) => assetIds.includes(photo.id)),
    async listPhotos(_albumId, cursor, pageSize) {
      const end = Number(cursor) + pageSize;
      const nextCursor = end < system.photos.length ? String(end) : undefined;
      return { photos: system.photos.slice(Number(cursor), end), nextCursor };
    },
  };
  const dependencies = { isAndroid: system.isAndroid, mediaLibrary, nativeModule };
  return { library: createDevicePhotoLibrary(dependencies as never), system, mediaLibrary };
}

describe('access', () => {
  test.each([
    ['a fresh install', 'undetermined', UNDETERMINED],
    ['a full grant', 'full', GRANTED],
    ['a partial grant', 'limited', LIMITED],
    ['a first denial', 'denied', DENIED],
    ['a blocked prompt', 'denied', { ...UNDETERMINED, canAskAgain: false }],
  ])('after %s is %s', async (_name, expectedAccess, permission) => {
    expect(await createLibrary({ permission }).library.getAccess()).toBe(expectedAccess);
  });

  test('is limited under the partial access of Android 14', async () => {
    const { library } = createLibrary({ isAndroid: true, permission: LIMITED });

    expect(await library.getAccess()).toBe('limited');
  });

  test('is full on Android when only the media location is denied', async () => {
    const { library } = createLibrary({
      isAndroid: true,
      permission: LIMITED,
      hasFullAccess: true,
    });

    expect(await library.getAccess()).toBe('full');
  });

  test('is denied after a prompt that grants no read permission', async () => {
    const { library } = createLibrary({ isAndroid: true, permission: UNDETERMINED });

    expect(await library.requestAccess()).toBe('denied');
  });

  test('is requested for photos only', async () => {
    const { library, mediaLibrary } = createLibrary();

    await library.requestAccess();

    expect(mediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(false, ['photo']);
  });
});

describe('subscribeToChanges', () => {
  test('does not observe the library before access is granted', async () => {
    const { library, system } = createLibrary({ permission: UNDETERMINED });

    library.subscribeToChanges(() => {});
    await library.getAccess();

    expect(system.listeners.size).toBe(0);
  });

  test('notifies an earlier subscriber once access is granted', async () => {
    const { library, system } = createLibrary();
    const listener = vi.fn();
    library.subscribeToChanges(listener);

    await library.requestAccess();
    await library.getAccess();
    system.listeners.forEach((emitChange) => emitChange());

    expect(listener).toHaveBeenCalledOnce();
  });

  test('stops observing after the last unsubscribe', async () => {
    const { library, system } = createLibrary();
    await library.getAccess();

    const unsubscribe = library.subscribeToChanges(() => {});
    unsubscribe();

    expect(system.listeners.size).toBe(0);
  });
});

test.each([0, 2000, 4500])('a listing returns each of %i photos once', async (photoCount) => {
  const photos = range(photoCount).map((index) => ({ ...PHOTO, id: `ph://${index}` }));

  expect(await listAllPhotos(createLibrary({ photos }).library)).toEqual(photos);
});

test('a listing and getPhotos return identical values', async () => {
  const { library } = createLibrary({ photos: [{ ...PHOTO, orientation: 90, editedAt: 0 }] });

  expect(await library.getPhotos([PHOTO.id])).toEqual(await listAllPhotos(library));
});

test.each([true, false])('hasUnmountedStorage with isAndroid %s', async (isAndroid) => {
  expect(await createLibrary({ isAndroid }).library.hasUnmountedStorage()).toBe(isAndroid);
});

describe('toPhotoAsset', () => {
  test.each([
    [0, 400, 300],
    [90, 300, 400],
    [180, 400, 300],
    [270, 300, 400],
  ])('orientation %i gives the size %i × %i', (orientation, width, height) => {
    expect(toPhotoAsset({ ...PHOTO, orientation })).toMatchObject({ width, height });
  });

  test('an unknown creation time is null', () => {
    expect(toPhotoAsset({ ...PHOTO, createdAt: 0 }).createdAt).toBeNull();
  });

  test.each([
    ['an Android photo', 9000, {}],
    ['an edited photo on iOS 17', 9000, { isEdited: true }],
    ['an edited photo on iOS 18', 5000, { isEdited: true, editedAt: 5000 }],
    ['a reverted photo on iOS 18', null, { isEdited: false, editedAt: 7000 }],
  ])('modifiedAt of %s is %s', (_name, expectedTime, editFields) => {
    expect(toPhotoAsset({ ...PHOTO, ...editFields }).modifiedAt).toBe(expectedTime);
  });

  test.each([
    ['an upgrade from iOS 17 to 18', { editedAt: 0 }],
    ['a favourite', { modifiedAt: 9500 }],
    ['an adjusted date', { createdAt: 2000, modifiedAt: 9500 }],
  ])('%s keeps modifiedAt of an unedited iOS photo', (_name, changedFields) => {
    const photo = { ...PHOTO, isEdited: false };

    expect(toPhotoAsset({ ...photo, ...changedFields }).modifiedAt).toBe(
      toPhotoAsset(photo).modifiedAt,
    );
  });
});

describe('getLocation', () => {
  function readLocation(getLocation) {
    return createLibrary({ getLocation }).library.getLocation(PHOTO.id);
  }

  test('returns a position on the equator', async () => {
    const location = { latitude: 0, longitude: -78.5 };

    expect(await readLocation(async () => location)).toEqual(location);
  });

  test.each([
    [0, 0],
    [NaN, NaN],
    [91, 10],
  ])('returns null for %d, %d', async (latitude, longitude) => {
    expect(await readLocation(async () => ({ latitude, longitude }))).toBeNull();
  });
});
