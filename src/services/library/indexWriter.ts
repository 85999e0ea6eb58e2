import { Mutex } from 'async-mutex';
import { compact, isEqual } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import { readEntries } from '@/services/storage/indexEntries';
import { compactDatabase, deleteIndexRows } from '@/services/storage/indexErasure';
import { deletePhotos, upsertPhotos } from '@/services/storage/photoWrites';
import { addToBaseline } from '@/services/storage/scanBaseline';
import { saveLibraryTotal } from '@/services/storage/storedCounts';
import type { EpochMs } from '@/types/common';
import type { Database, SqlExecutor } from '@/types/database';
import type { LibraryCounts, LibraryState } from '@/types/library';
import type { PhotoAsset, PhotoLibrary } from '@/types/photoLibrary';

import { assertAccessGranted, getAssetsById } from './libraryAccess';
import { adjustCounts, createUnscannedCounts } from './libraryCounts';
import {
  isChangedSinceLastScan,
  isOutOfDate,
  type LibraryListing,
  type LibrarySnapshot,
} from './librarySnapshot';
import { planPhotoWrite, type PhotoResult, type PhotoWrite } from './photoResult';
import { reconcileEntries } from './reconciliation';

type SaveOptions = {
  /** Nothing is saved if this is aborted. */
  signal?: AbortSignal;
  /** Adds writes to the transaction. Receives the results whose photos are still accessible. */
  beforeCommit?: (transaction: SqlExecutor, accessibleResults: PhotoResult[]) => Promise<void>;
};

/** Serializes every change to the indexed photos, and publishes the counts and the revision. */
export type IndexWriter = {
  /** Skips photos that are no longer accessible. Rejects with `NoAccessError` without access. */
  saveResults(results: PhotoResult[], options?: SaveOptions): Promise<void>;
  applyListing(listing: LibraryListing): Promise<LibrarySnapshot>;
  /** Stops counting the unscanned photos of `snapshot` as added since the last scan. */
  recordBaseline(snapshot: LibrarySnapshot): Promise<void>;
  eraseIndex(): Promise<void>;
  /** Aborted by the next `eraseIndex`. Take it before a read, so that its text is not saved. */
  getEraseSignal(): AbortSignal;
};

type Dependencies = {
  database: Database;
  library: PhotoLibrary;
  libraryStore: StoreApi<LibraryState>;
  getCurrentTime: () => EpochMs;
  createUuid: () => string;
  /** Called once after a listing whose reconciliation deleted photos with text. */
  onTextDeletion: () => void;
};

export function createIndexWriter(dependencies: Dependencies): IndexWriter {
  const { database, library, libraryStore, getCurrentTime, createUuid } = dependencies;
  const mutex = new Mutex();
  let eraseController = new AbortController();
  // The photos behind `counts.changed`. Incomplete until the first reconciliation.
  let changedAssetIds = new Set<string>();

  function publishState(indexCounts: LibraryCounts, hasTextChanged: boolean): void {
    const state = libraryStore.getState();
    const counts = { ...indexCounts, changed: changedAssetIds.size };
    const hasSameCounts = isEqual(counts, state.counts);
    if (hasSameCounts && !hasTextChanged) return;
    libraryStore.setState({
      counts: hasSameCounts ? state.counts : counts,
      indexRevision: state.indexRevision + (hasTextChanged ? 1 : 0),
    });
  }

  async function planWrites(
    results: PhotoResult[],
    currentAssets: Map<string, PhotoAsset>,
  ): Promise<PhotoWrite[]> {
    const entries = await readEntries(database, [...currentAssets.keys()]);
    const writes = results.map((result) => {
      const asset = currentAssets.get(result.asset.id);
      return asset && planPhotoWrite(result, asset, entries.get(asset.id), getCurrentTime());
    });
    return compact(writes);
  }

  async function saveResults(results: PhotoResult[], options: SaveOptions = {}): Promise<void> {
    if (options.signal?.aborted) return;
    // A photo can be edited, deleted or hidden while it is being read.
    const assetIds = results.map((result) => result.asset.id);
    const currentAssets = await getAssetsById(library, assetIds);
    const accessibleResults = results.filter((result) => currentAssets.has(result.asset.id));
    if (accessibleResults.length < results.length) assertAccessGranted(await library.getAccess());

    const writes = await planWrites(results, currentAssets);
    const records = writes.map((write) => write.record);
    const previousEntries = compact(writes.map((write) => write.previous));
    const replacedEntries = compact(writes.map((write) => !write.keepsText && write.previous));

    await database.runTransaction(async (transaction) => {
      await deletePhotos(transaction, replacedEntries);
      await upsertPhotos(transaction, records, createUuid);
      await options.beforeCommit?.(transaction, accessibleResults);
    });

    for (const record of records) {
      if (isOutOfDate(record)) changedAssetIds.add(record.assetId);
      else changedAssetIds.delete(record.assetId);
    }
    const counts = adjustCounts(libraryStore.getState().counts, records, previousEntries);
    const hasTextChanged = [...records, ...previousEntries].some((state) => state.hasText);
    publishState(counts, hasTextChanged);
  }

  async function applyListing(listing: LibraryListing): Promise<LibrarySnapshot> {
    const previousCounts = libraryStore.getState().counts;
    let counts = previousCounts;
    let hasTextChanged = false;
    let hasDeletedText = false;
    try {
      const snapshot = await reconcileEntries({
        database,
        library,
        listing,
        onTextChange: () => (hasTextChanged = true),
        onTextDeletion: () => (hasDeletedText = true),
      });
      const { photos } = snapshot;
      changedAssetIds = new Set(photos.filter(isChangedSinceLastScan).map(({ asset }) => asset.id));
      const states = compact(photos.map((photo) => photo.state));
      counts = adjustCounts(createUnscannedCounts(photos.length), states);
      if (counts.total !== previousCounts.total) await saveLibraryTotal(database, counts.total);
      return snapshot;
    } finally {
      // Pages that were committed before a failure have changed the results too.
      publishState(counts, hasTextChanged);
      if (hasDeletedText) dependencies.onTextDeletion();
    }
  }

  async function recordBaseline({ photos, hasBaseline }: LibrarySnapshot): Promise<void> {
    const assetIds = photos
      .filter((photo) => (hasBaseline ? photo.isAdded : photo.state === null))
      .map((photo) => photo.asset.id);
    await addToBaseline(database, assetIds);
    for (const assetId of assetIds) changedAssetIds.delete(assetId);
    publishState(libraryStore.getState().counts, false);
  }

  async function eraseIndex(): Promise<void> {
    await deleteIndexRows(database);
    eraseController.abort();
    eraseController = new AbortController();
    changedAssetIds.clear();
    publishState(createUnscannedCounts(libraryStore.getState().counts.total), true);
    await compactDatabase(database);
  }

  return {
    saveResults: (results, options) => mutex.runExclusive(() => saveResults(results, options)),
    applyListing: (listing) => mutex.runExclusive(() => applyListing(listing)),
    recordBaseline: (snapshot) => mutex.runExclusive(() => recordBaseline(snapshot)),
    eraseIndex: () => mutex.runExclusive(eraseIndex),
    getEraseSignal: () => eraseController.signal,
  };
}
