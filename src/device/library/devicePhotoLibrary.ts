import type * as MediaLibrary from 'expo-media-library';

import { isAccessGranted } from '@/services/library/libraryAccess';
import type { LibraryAccess, PhotoLibrary, PhotoPageReader } from '@/types/photoLibrary';
import type { PhotoLibraryModule } from '@modules/photo-library';

import { toLibraryAccess } from './libraryAccess';
import { isValidLocation, toPhotoAsset } from './nativePhoto';

type Dependencies = {
  isAndroid: boolean;
  mediaLibrary: Pick<
    typeof MediaLibrary,
    | 'Asset'
    | 'addListener'
    | 'getPermissionsAsync'
    | 'presentPermissionsPicker'
    | 'requestPermissionsAsync'
  >;
  nativeModule: PhotoLibraryModule;
};

/** A page is converted to JavaScript objects in one task, so this bounds the time it blocks. */
const PAGE_SIZE = 2000;

const IS_WRITE_ONLY = false;

/**
 * Listings and `getPhotos` share one native serializer, so they agree on every value. The `Query`
 * of expo-media-library cannot select by id, pages by offset only and lacks the iOS edit time.
 */
export function createDevicePhotoLibrary(dependencies: Dependencies): PhotoLibrary {
  const { isAndroid, mediaLibrary, nativeModule } = dependencies;
  const listeners = new Set<() => void>();
  let subscription: MediaLibrary.EventSubscription | null = null;
  let lastAccess: LibraryAccess = 'undetermined';
  let wasPrompted = false;

  /** Observing the library before access is granted would show the iOS permission prompt. */
  function updateSubscription(): void {
    if (listeners.size > 0 && isAccessGranted(lastAccess)) {
      subscription ??= mediaLibrary.addListener(() => listeners.forEach((listener) => listener()));
    } else {
      subscription?.remove();
      subscription = null;
    }
  }

  async function readAccess(): Promise<LibraryAccess> {
    // expo-media-library reports less than full access if only ACCESS_MEDIA_LOCATION is denied.
    if (isAndroid && (await nativeModule.hasFullAccess())) return 'full';
    const response = await mediaLibrary.getPermissionsAsync(IS_WRITE_ONLY, ['photo']);
    return toLibraryAccess(response, wasPrompted);
  }

  async function getAccess(): Promise<LibraryAccess> {
    lastAccess = await readAccess();
    updateSubscription();
    return lastAccess;
  }

  function listPhotos(albumId?: string): PhotoPageReader {
    let cursor: string | null = null;
    let hasNextPage = true;
    return {
      async readNextPage() {
        if (!hasNextPage) return null;
        const page = await nativeModule.listPhotos(albumId ?? null, cursor, PAGE_SIZE);
        cursor = page.nextCursor ?? null;
        hasNextPage = cursor !== null;
        return page.photos.map(toPhotoAsset);
      },
    };
  }

  return {
    getAccess,
    listPhotos,

    async requestAccess() {
      await mediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY, ['photo']);
      wasPrompted = true;
      return getAccess();
    },

    presentAccessPicker: () => mediaLibrary.presentPermissionsPicker(['photo']),

    getPhotos: async (assetIds) => (await nativeModule.getPhotos(assetIds)).map(toPhotoAsset),

    hasUnmountedStorage: async () => isAndroid && nativeModule.hasUnmountedVolume(),

    // `Asset.getUri` would download the photo from iCloud, and the id is already a loadable URI.
    getPhotoUri: (assetId) => assetId,

    async getLocation(assetId) {
      const location = await new mediaLibrary.Asset(assetId).getLocation();
      return location && isValidLocation(location) ? location : null;
    },

    listAlbums: () => nativeModule.listAlbums(),

    subscribeToChanges(listener) {
      listeners.add(listener);
      updateSubscription();
      return () => {
        listeners.delete(listener);
        updateSubscription();
      };
    },
  };
}
