import type { PhotoAsset, PhotoLibrary, PhotoPageReader } from '@/types/photoLibrary';

type PhotoTransform = (photos: PhotoAsset[]) => Promise<PhotoAsset[]>;

export function transformPages(
  reader: PhotoPageReader,
  transform: PhotoTransform,
): PhotoPageReader {
  return {
    async readNextPage() {
      const page = await reader.readNextPage();
      return page && transform(page);
    },
  };
}

/**
 * Applies `transform` to every photo that `library` returns. It runs after the library is read,
 * and writers record a change before they make it, so it finds the record of every visible change.
 */
export function decorateLibrary(library: PhotoLibrary, transform: PhotoTransform): PhotoLibrary {
  return {
    listPhotos: (albumId) => transformPages(library.listPhotos(albumId), transform),
    getPhotos: async (assetIds) => transform(await library.getPhotos(assetIds)),
    getAccess: () => library.getAccess(),
    requestAccess: () => library.requestAccess(),
    presentAccessPicker: () => library.presentAccessPicker(),
    hasUnmountedStorage: () => library.hasUnmountedStorage(),
    getPhotoUri: (assetId) => library.getPhotoUri(assetId),
    getLocation: (assetId) => library.getLocation(assetId),
    listAlbums: () => library.listAlbums(),
    subscribeToChanges: (listener) => library.subscribeToChanges(listener),
  };
}
