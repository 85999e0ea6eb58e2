import type { Coordinates, EpochMs, Unsubscribe } from './common';

export type LibraryAccess = 'undetermined' | 'full' | 'limited' | 'denied';

export type PhotoAsset = {
  id: string;
  /** Pixel size of the upright photo, or 0 when the library does not know it. */
  width: number;
  height: number;
  /** Null for many Android screenshots and downloads. */
  createdAt: EpochMs | null;
  /** Changes when the photo is edited. */
  modifiedAt: EpochMs | null;
};

/** What a view needs to display a photo. `modifiedAt` invalidates the image cache. */
export type PhotoReference = { assetId: string; modifiedAt: EpochMs };

export type PhotoAlbum = { id: string; title: string };

/** Read access to the system photo library. No method returns a video. */
export interface PhotoLibrary {
  getAccess(): Promise<LibraryAccess>;
  requestAccess(): Promise<LibraryAccess>;
  /** Shows the system picker for limited access. May resolve before the picker closes. */
  presentAccessPicker(): Promise<void>;
  /**
   * Lists the accessible photos of the library or of one album, in pages and in no set order.
   * A library change between two pages can skip or repeat a photo.
   */
  listPhotos(albumId?: string): PhotoPageReader;
  /** Returns those of `assetIds` that exist and are accessible, in one native call. */
  getPhotos(assetIds: string[]): Promise<PhotoAsset[]>;
  /** True while a storage volume that held photos, such as an SD card, is unmounted. */
  hasUnmountedStorage(): Promise<boolean>;
  /** The URI that an image view and the recognizer load. */
  getPhotoUri(assetId: string): string;
  getLocation(assetId: string): Promise<Coordinates | null>;
  listAlbums(): Promise<PhotoAlbum[]>;
  /** Best effort: the system omits some edits and access changes. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}

export interface PhotoPageReader {
  /** Resolves to null after the last page. A page may be empty. */
  readNextPage(): Promise<PhotoAsset[] | null>;
}
