import { orderBy } from 'es-toolkit';

import type { LibraryAccess } from '@/types/photoLibrary';

import type { DeviceSettingsStore } from '../platform/deviceSettingsStore';
import { BrowserPhotoLibrary } from './BrowserPhotoLibrary';
import {
  deleteStoredPhoto,
  readStoredPhotos,
  writeStoredPhotos,
  type PhotoFile,
  type StoredPhoto,
} from './photoStorage';

/** A library of image files in IndexedDB. Its access level follows the device settings. */
export class PersistentPhotoLibrary extends BrowserPhotoLibrary {
  private readonly filesByAssetId = new Map<string, File>();

  constructor(
    private readonly settings: DeviceSettingsStore,
    private readonly logHandoff: (message: string) => void,
  ) {
    super();
    this.applyAccessSettings();
    settings.subscribe(() => this.applyAccessSettings());
  }

  async loadPhotos(): Promise<void> {
    this.addGeneratedPhotos(this.settings.getState().generatedPhotoCount);
    (await readStoredPhotos()).forEach((storedPhoto) => this.putStoredPhoto(storedPhoto));
  }

  /** Adds a photo, or replaces the one with the same id. */
  async savePhotoFile(photoFile: PhotoFile): Promise<void> {
    await writeStoredPhotos([photoFile]);
    this.putStoredPhoto(photoFile);
  }

  async deletePhotoFile(assetId: string): Promise<void> {
    await deleteStoredPhoto(assetId);
    this.filesByAssetId.delete(assetId);
    this.deletePhoto(assetId);
  }

  /** Newest first, including the photos that the app cannot access. */
  listPhotoFiles(): PhotoFile[] {
    const photoFiles = [...this.filesByAssetId].map(([assetId, file]) => ({
      photo: this.getPhoto(assetId),
      file,
    }));
    return orderBy(photoFiles, [({ photo }) => photo.createdAt], ['desc']);
  }

  /** Ignores the access level, because a shared image is readable without library access. */
  findFileByUri(uri: string): File | undefined {
    return this.listPhotoFiles().find(({ photo }) => photo.uri === uri)?.file;
  }

  override async commitUpdates(assetIds: string[]): Promise<void> {
    await writeStoredPhotos(
      assetIds.map((id) => ({ photo: this.getPhoto(id), file: this.filesByAssetId.get(id) })),
    );
    await super.commitUpdates(assetIds);
  }

  override async requestAccess(): Promise<LibraryAccess> {
    const access = await super.requestAccess();
    this.settings.setState({ access });
    return access;
  }

  override async presentAccessPicker(): Promise<void> {
    this.logHandoff('Would show the photo picker. Tick photos in this panel.');
  }

  private applyAccessSettings(): void {
    const { access, limitedAssetIds } = this.settings.getState();
    this.access = access;
    this.limitedAssetIds = new Set(limitedAssetIds);
    this.emitChange();
  }

  private putStoredPhoto({ photo, file }: StoredPhoto): void {
    if (file) this.filesByAssetId.set(photo.id, file);
    // An object URL expires with its page, so the stored `uri` is always replaced.
    this.putPhoto({ ...photo, uri: file && URL.createObjectURL(file) });
  }
}
