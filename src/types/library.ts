import type { Coordinates, EpochMs, ReadonlyStore } from './common';
import type { DetectedItem, ScannedPhoto, TextBlock } from './entities';
import type { LibraryAccess, PhotoAlbum, PhotoReference } from './photoLibrary';

/** Counts over accessible photos. `total` = `scanned` + `failed` + `unscanned`. */
export type LibraryCounts = {
  total: number;
  /** Photos that were read, including stale ones. */
  scanned: number;
  failed: number;
  unscanned: number;
  withText: number;
  /** The failed photos that are only in iCloud. */
  cloudOnly: number;
  /** Photos added or edited since the last scan. */
  changed: number;
};

export type LibraryState = {
  access: LibraryAccess;
  /** The outcome of the latest reconciliation. While `pending`, `counts.total` is an estimate. */
  reconciliation: 'pending' | 'complete' | 'failed';
  counts: LibraryCounts;
  /** Increments whenever search results may have changed. */
  indexRevision: number;
};

/** Keeps the index consistent with the photo library. */
export interface LibraryService {
  readonly store: ReadonlyStore<LibraryState>;
  requestAccess(): Promise<void>;
  presentAccessPicker(): Promise<void>;
  /** Rereads access and the listing. Never rejects: a failure is reported in the store. */
  reconcileIndex(): Promise<void>;
  listAlbums(): Promise<PhotoAlbum[]>;
  getPhotoUri(assetId: string): string;
  /**
   * Drops photos that are no longer accessible. It queries the library only while the index
   * may be out of date, which is until a reconciliation completes.
   */
  filterAccessible<Photo extends { assetId: string }>(photos: Photo[]): Promise<Photo[]>;
}

export type PhotoDetail = PhotoReference & {
  width: number;
  height: number;
  createdAt: EpochMs;
  coordinates: Coordinates | null;
  /** Null if the photo was never scanned. */
  scan: ScannedPhoto | null;
  /** One block per line of `scan.text`, in the same order. */
  blocks: TextBlock[];
  items: DetectedItem[];
  /** True if the photo changed after its scan, so the boxes of `blocks` are out of date. */
  isEditedSinceScan: boolean;
};

export type FailedPhoto = PhotoReference & { createdAt: EpochMs; failReason: string };

export interface PhotoService {
  /** Null if the photo was deleted or is not accessible. */
  getPhotoDetail(assetId: string): Promise<PhotoDetail | null>;
  /** Newest first. */
  listFailedPhotos(): Promise<FailedPhoto[]>;
}
