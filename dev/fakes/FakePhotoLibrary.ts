import type { Coordinates, Unsubscribe } from '@/types/common';
import type {
  LibraryAccess,
  PhotoAlbum,
  PhotoAsset,
  PhotoLibrary,
  PhotoPageReader,
} from '@/types/photoLibrary';

import { DEFAULT_PHOTO_SIZE, type FakePhoto } from './fakePhoto';

const URI_PREFIX = 'fake://';

function toPhotoAsset(photo: FakePhoto): PhotoAsset {
  const { id, createdAt, modifiedAt = createdAt } = photo;
  const { width = DEFAULT_PHOTO_SIZE.width, height = DEFAULT_PHOTO_SIZE.height } = photo;
  return { id, width, height, createdAt, modifiedAt };
}

/** An in-memory photo library. An album's id is its title. */
export class FakePhotoLibrary implements PhotoLibrary {
  access: LibraryAccess = 'full';
  /** The user's response to the permission prompt. */
  accessOnRequest: LibraryAccess = 'full';
  /** The assets that are accessible under limited access. */
  limitedAssetIds = new Set<string>();
  /** The assets on an unmounted volume. */
  unmountedAssetIds = new Set<string>();
  pageSize = 1000;

  private readonly photosById = new Map<string, FakePhoto>();
  private readonly assetIdsByUri = new Map<string, string>();
  private readonly listeners = new Set<() => void>();

  constructor(photos: FakePhoto[] = []) {
    photos.forEach((photo) => this.putPhoto(photo));
  }

  /** Adds or replaces a photo. Mutations emit no event: call `emitChange` for that. */
  putPhoto(photo: FakePhoto): void {
    this.photosById.set(photo.id, photo);
    if (photo.uri) this.assetIdsByUri.set(photo.uri, photo.id);
  }

  getPhoto(assetId: string): FakePhoto {
    const photo = this.photosById.get(assetId);
    if (!photo) throw new Error(`Unknown assetId "${assetId}"`);
    return photo;
  }

  updatePhoto(assetId: string, changes: Partial<FakePhoto>): void {
    this.putPhoto({ ...this.getPhoto(assetId), ...changes });
  }

  deletePhoto(assetId: string): void {
    this.photosById.delete(assetId);
  }

  emitChange(): void {
    this.listeners.forEach((listener) => listener());
  }

  /** Ends a batch of `updatePhoto` calls. A persistent library saves the photos here. */
  async commitUpdates(_assetIds: string[]): Promise<void> {
    this.emitChange();
  }

  getAllPhotos(): FakePhoto[] {
    return [...this.photosById.values()];
  }

  findAccessiblePhoto(assetId: string): FakePhoto | undefined {
    const photo = this.photosById.get(assetId);
    return photo && this.isAccessible(photo) ? photo : undefined;
  }

  findAccessiblePhotoByUri(uri: string): FakePhoto | undefined {
    return this.findAccessiblePhoto(this.assetIdsByUri.get(uri) ?? uri.slice(URI_PREFIX.length));
  }

  async getAccess(): Promise<LibraryAccess> {
    return this.access;
  }

  async requestAccess(): Promise<LibraryAccess> {
    if (this.access === 'undetermined') this.access = this.accessOnRequest;
    return this.access;
  }

  async presentAccessPicker(): Promise<void> {
    this.emitChange();
  }

  listPhotos(albumId?: string): PhotoPageReader {
    const photos = this.getAllPhotos().filter(
      (photo) => albumId === undefined || photo.albumTitles?.includes(albumId),
    );
    let offset = 0;
    return {
      readNextPage: async () => {
        if (offset >= photos.length) return null;
        const page = photos.slice(offset, offset + this.pageSize);
        offset += page.length;
        return this.toAccessibleAssets(page.map((photo) => photo.id));
      },
    };
  }

  async getPhotos(assetIds: string[]): Promise<PhotoAsset[]> {
    return this.toAccessibleAssets(assetIds);
  }

  async hasUnmountedStorage(): Promise<boolean> {
    return this.unmountedAssetIds.size > 0;
  }

  getPhotoUri(assetId: string): string {
    return this.photosById.get(assetId)?.uri ?? URI_PREFIX + assetId;
  }

  async getLocation(assetId: string): Promise<Coordinates | null> {
    return this.findAccessiblePhoto(assetId)?.coordinates ?? null;
  }

  async listAlbums(): Promise<PhotoAlbum[]> {
    const titles = this.getAllPhotos()
      .filter((photo) => this.isAccessible(photo))
      .flatMap((photo) => photo.albumTitles ?? []);
    return [...new Set(titles)].map((title) => ({ id: title, title }));
  }

  subscribeToChanges(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private toAccessibleAssets(assetIds: string[]): PhotoAsset[] {
    return assetIds.flatMap((assetId) => {
      const photo = this.findAccessiblePhoto(assetId);
      return photo ? [toPhotoAsset(photo)] : [];
    });
  }

  private isAccessible(photo: FakePhoto): boolean {
    if (photo.isVideo || this.unmountedAssetIds.has(photo.id)) return false;
    return (
      this.access === 'full' || (this.access === 'limited' && this.limitedAssetIds.has(photo.id))
    );
  }
}
