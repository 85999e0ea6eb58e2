import { Mutex } from 'async-mutex';
import { debounce, noop } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import type { LibraryService, LibraryState } from '@/types/library';
import type { LibraryAccess, PhotoLibrary } from '@/types/photoLibrary';

import type { IndexWriter } from './indexWriter';
import { getAssetsById } from './libraryAccess';
import { listLibrary, type LibraryListing, type LibrarySnapshot } from './librarySnapshot';

const CHANGE_DEBOUNCE_MS = 300;

/** `LibraryService` with the methods that only other services call. */
export type InternalLibraryService = LibraryService & {
  refreshAccess(): Promise<LibraryAccess>;
  /** Reconciles the index against a listing that starts after this call. */
  takeSnapshot(): Promise<LibrarySnapshot>;
  handleForeground(): Promise<void>;
  handleBackground(): void;
  close(): void;
};

type Dependencies = {
  library: PhotoLibrary;
  libraryStore: StoreApi<LibraryState>;
  indexWriter: IndexWriter;
  importInbox: (listing: LibraryListing) => Promise<void>;
};

export function createLibraryService(dependencies: Dependencies): InternalLibraryService {
  const { library, libraryStore: store, indexWriter, importInbox } = dependencies;
  const mutex = new Mutex();
  let queuedSnapshot: Promise<LibrarySnapshot> | null = null;
  let isInBackground = false;
  // Incremented whenever the library may have changed. The index is current while they are equal.
  let libraryVersion = 0;
  let reconciledVersion: number | null = null;

  function setAccess(access: LibraryAccess): void {
    if (access === store.getState().access) return;
    libraryVersion++;
    store.setState({ access });
  }

  async function refreshAccess(): Promise<LibraryAccess> {
    const access = await library.getAccess();
    setAccess(access);
    return access;
  }

  async function runReconciliation(): Promise<LibrarySnapshot> {
    const access = await refreshAccess();
    const listedVersion = libraryVersion;
    const [listing] = await Promise.allSettled([listLibrary(library, access)]);
    // An access change truncates a listing or makes it fail.
    if ((await refreshAccess()) !== access) return runReconciliation();
    if (listing.status === 'rejected') throw listing.reason;

    // Rows that cannot be imported now stay in the inbox for the next reconciliation.
    await importInbox(listing.value).catch(noop);
    const snapshot = await indexWriter.applyListing(listing.value);
    reconciledVersion = listedVersion;
    return snapshot;
  }

  function publishFailure(): void {
    reconciledVersion = null;
    if (store.getState().reconciliation === 'failed') return;
    // The results on screen may include a deleted photo, which a new search filters out.
    store.setState(({ indexRevision }) => ({
      reconciliation: 'failed',
      indexRevision: indexRevision + 1,
    }));
  }

  // Callers share the reconciliation that has not started yet.
  function takeSnapshot(): Promise<LibrarySnapshot> {
    queuedSnapshot ??= mutex.runExclusive(async () => {
      queuedSnapshot = null;
      try {
        const snapshot = await runReconciliation();
        store.setState({ reconciliation: 'complete' });
        return snapshot;
      } catch (error) {
        publishFailure();
        throw error;
      }
    });
    return queuedSnapshot;
  }

  async function reconcileIndex(): Promise<void> {
    libraryVersion++;
    await takeSnapshot().catch(noop);
  }

  const scheduleReconciliation = debounce(reconcileIndex, CHANGE_DEBOUNCE_MS);
  const unsubscribe = library.subscribeToChanges(() => {
    libraryVersion++;
    // iOS terminates an app that is suspended while it holds a write lock in its app group.
    if (!isInBackground) scheduleReconciliation();
  });

  return {
    store,
    refreshAccess,
    takeSnapshot,
    reconcileIndex,
    listAlbums: () => library.listAlbums(),
    getPhotoUri: (assetId) => library.getPhotoUri(assetId),

    async requestAccess() {
      setAccess(await library.requestAccess());
      await reconcileIndex();
    },

    async presentAccessPicker() {
      await library.presentAccessPicker();
      await reconcileIndex();
    },

    async filterAccessible(photos) {
      if (reconciledVersion === libraryVersion) return photos;
      const assetIds = photos.map((photo) => photo.assetId);
      const accessibleAssets = await getAssetsById(library, assetIds);
      return photos.filter((photo) => accessibleAssets.has(photo.assetId));
    },

    handleForeground() {
      isInBackground = false;
      return reconcileIndex();
    },

    handleBackground() {
      isInBackground = true;
      libraryVersion++;
      scheduleReconciliation.cancel();
    },

    close() {
      unsubscribe();
      scheduleReconciliation.cancel();
    },
  };
}
