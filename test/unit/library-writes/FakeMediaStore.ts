import type { AlbumFileSystem } from '@/services/albums/albumCopyWriter';
import type { KeywordFileSystem } from '@/services/keywords/keywordFileSystem';

import { FakePhotoLibrary } from '../../../dev/fakes/FakePhotoLibrary';

type MediaFile = { content: Buffer; relativePath: string; modifiedAt: number; isPending: boolean };

/** Android's shared storage and the app's backup directory. An album's id is its relative path. */
export class FakeMediaStore implements KeywordFileSystem, AlbumFileSystem {
  readonly library = new FakePhotoLibrary();
  readonly files = new Map<string, MediaFile>();
  readonly backupFiles = new Map<string, Uint8Array>();
  readonly consentRequests: string[][] = [];
  readonly writableAssetIds = new Set<string>();
  isConsentGiven = true;
  hasMediaLocationAccess = true;
  canSetModificationTime = false;

  private currentTime = 1_000_000;
  private copyCount = 0;

  addPhoto(id, content, { relativePath = 'DCIM/Camera/', createdAt = 500 as number | null } = {}) {
    const modifiedAt = this.advanceClock();
    this.files.set(id, { content, relativePath, modifiedAt, isPending: false });
    this.library.putPhoto({ id, createdAt, modifiedAt, albumTitles: [relativePath] });
  }

  /** As on a device, the scan after a write loses an Exif date that has no time zone. */
  replaceContent(assetId, content, modifiedAt = this.advanceClock()) {
    Object.assign(this.getFile(assetId), { content: Buffer.from(content), modifiedAt });
    this.library.updatePhoto(assetId, { createdAt: null, modifiedAt });
  }

  writePartialContent(assetId, content) {
    const offset = Math.floor(content.length / 2);
    const remainder = this.getFile(assetId).content.subarray(offset);
    this.replaceContent(assetId, Buffer.concat([content.subarray(0, offset), remainder]));
  }

  deletePhoto(assetId) {
    this.files.delete(assetId);
    this.library.deletePhoto(assetId);
  }

  getFile(assetId) {
    const file = this.files.get(assetId);
    if (!file) throw new Error(`FileNotFoundException: ${assetId}`);
    return file;
  }

  listPublishedFiles(relativePath) {
    return [...this.files.values()].filter(
      (file) => file.relativePath === relativePath && !file.isPending,
    );
  }

  async requestWriteConsent(assetIds) {
    const missingId = assetIds.find((assetId) => !this.files.has(assetId));
    if (missingId) throw new Error(`IllegalArgumentException: Invalid Uri: ${missingId}`);
    this.consentRequests.push(assetIds);
    if (this.isConsentGiven) assetIds.forEach((assetId) => this.writableAssetIds.add(assetId));
    return this.isConsentGiven;
  }

  async hasPhoto(assetId) {
    return this.files.has(assetId) && !this.library.unmountedAssetIds.has(assetId);
  }

  async getFileInfo(assetId) {
    const { content, modifiedAt } = this.getFile(assetId);
    return { byteLength: content.length, modifiedAt };
  }

  async readOriginal(assetId) {
    if (!this.hasMediaLocationAccess) {
      throw Object.assign(new Error('Simulated redaction'), { code: 'ERR_ORIGINAL_UNAVAILABLE' });
    }
    return new Uint8Array(this.getFile(assetId).content);
  }

  async hasContent(assetId, content) {
    return Buffer.from(await this.readOriginal(assetId)).equals(content);
  }

  async overwritePhoto(assetId, content, modifiedAt) {
    if (!this.writableAssetIds.has(assetId)) throw new Error(`SecurityException: ${assetId}`);
    this.replaceContent(assetId, content, this.canSetModificationTime ? modifiedAt : undefined);
  }

  async writeBackupFile(fileName, content) {
    this.backupFiles.set(fileName, content);
  }

  async readBackupFile(fileName) {
    return this.backupFiles.get(fileName)!;
  }

  async listBackupFiles() {
    return [...this.backupFiles.keys()];
  }

  async deleteBackupFile(fileName) {
    this.backupFiles.delete(fileName);
  }

  async listAlbumDirectories() {
    return (await this.library.listAlbums()).map(({ id }) => ({
      id,
      title: id.split('/').at(-2)!,
      volumeName: 'external_primary',
      relativePath: id,
    }));
  }

  async createPendingCopy(assetId, { relativePath }) {
    const content = Buffer.from(await this.readOriginal(assetId));
    const copyId = `copy-${++this.copyCount}`;
    this.files.set(copyId, { content, relativePath, modifiedAt: 0, isPending: true });
    return copyId;
  }

  async publishCopy(copyId) {
    const { content, relativePath } = this.getFile(copyId);
    this.addPhoto(copyId, content, { relativePath });
  }

  async deletePendingCopy(copyId) {
    if (this.files.get(copyId)?.isPending) this.files.delete(copyId);
  }

  private advanceClock() {
    this.currentTime += 1000;
    return this.currentTime;
  }
}
