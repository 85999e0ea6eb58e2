import type { LibraryCounts } from '@/types/library';

import type { FakePhoto } from '../../dev/fakes/fakePhoto';
import type { FakePhotoLibrary } from '../../dev/fakes/FakePhotoLibrary';

/** The scan rules in their simplest form: the index is each photo as it was when it was read. */
export class IndexModel {
  private readonly readPhotos = new Map<string, FakePhoto>();
  /** The unscanned photos that earlier scans left out, or null before the first scan. */
  private skippedIds: Set<string> | null = null;

  constructor(private readonly library: FakePhotoLibrary) {}

  get rowCount() {
    return this.readPhotos.size;
  }

  reconcileIndex() {
    if (this.library.access !== 'full' || this.listAccessiblePhotos().length === 0) return;
    for (const id of this.readPhotos.keys()) {
      if (!this.library.findAccessiblePhoto(id)) this.readPhotos.delete(id);
    }
  }

  /** Returns the ids that the scan reads, in order. */
  scanPhotos(isInScope: (photo: FakePhoto) => boolean) {
    if (this.library.access === 'denied') return [];
    const pendingPhotos = this.listAccessiblePhotos().filter((photo) => {
      const read = this.readPhotos.get(photo.id);
      return isInScope(photo) && (!read || read.recognitionError || this.isChanged(photo));
    });
    for (const photo of pendingPhotos) this.readPhotos.set(photo.id, photo);
    this.skippedIds ??= new Set();
    for (const photo of this.listAccessiblePhotos()) this.skippedIds.add(photo.id);
    return pendingPhotos.map((photo) => photo.id);
  }

  clearIndex() {
    this.readPhotos.clear();
    this.skippedIds = null;
  }

  /** `[assetId, text]` of each searchable photo, newest first. */
  listTexts() {
    return this.listReadPhotos()
      .filter((read) => !read.recognitionError && read.lines?.length)
      .map((read) => [read.id, read.lines!.join('\n')]);
  }

  getCounts(): LibraryCounts {
    const photos = this.listAccessiblePhotos();
    const reads = this.listReadPhotos();
    return {
      total: photos.length,
      scanned: reads.filter((read) => !read.recognitionError).length,
      failed: reads.filter((read) => read.recognitionError).length,
      unscanned: photos.length - reads.length,
      withText: this.listTexts().length,
      cloudOnly: reads.filter((read) => read.recognitionError === 'cloud-only').length,
      changed: photos.filter((photo) => this.isChanged(photo)).length,
    };
  }

  private isChanged(photo: FakePhoto) {
    const read = this.readPhotos.get(photo.id);
    if (read) return read.modifiedAt !== photo.modifiedAt;
    return this.skippedIds !== null && !this.skippedIds.has(photo.id);
  }

  private listAccessiblePhotos() {
    return this.library
      .getAllPhotos()
      .filter((photo) => this.library.findAccessiblePhoto(photo.id))
      .sort((first, second) => second.createdAt! - first.createdAt!);
  }

  private listReadPhotos() {
    return this.listAccessiblePhotos().flatMap((photo) => this.readPhotos.get(photo.id) ?? []);
  }
}
