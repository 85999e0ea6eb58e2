import { addErasureRequest } from '@/services/storage/erasureRequests';
import { forEachEntryPage, type IndexEntry } from '@/services/storage/indexEntries';
import { deletePhotos, updateCreationTimes, updateEntries } from '@/services/storage/photoWrites';
import { readBaseline } from '@/services/storage/scanBaseline';
import type { Database } from '@/types/database';
import type { PhotoAsset, PhotoLibrary } from '@/types/photoLibrary';
import { getCreationTime, getModificationTime } from '@/utils/assetDates';

import { getAssetsById, isWholeLibraryAccessible } from './libraryAccess';
import type { LibraryListing, LibraryPhoto, LibrarySnapshot } from './librarySnapshot';

type ReconciliationOptions = {
  database: Database;
  library: PhotoLibrary;
  /** Consumed: indexed photos are deleted from its `assetsById`. */
  listing: LibraryListing;
  /** Called after each commit that changed a photo with text. */
  onTextChange: () => void;
  /** Called after each commit that deleted a photo with text. */
  onTextDeletion: () => void;
};

function matchesAsset(entry: IndexEntry, asset: PhotoAsset): boolean {
  return (
    !entry.isHidden &&
    entry.modifiedAt === getModificationTime(asset) &&
    entry.createdAt === getCreationTime(asset)
  );
}

function applyAsset(entry: IndexEntry, asset: PhotoAsset): IndexEntry {
  const modifiedAt = getModificationTime(asset);
  const isEdited = entry.isEdited || entry.modifiedAt !== modifiedAt;
  // An edited photo that failed stays failed, since a stale one counts as read.
  const status = isEdited && entry.status === 'scanned' ? 'stale' : entry.status;
  const createdAt = getCreationTime(asset);
  return { ...entry, createdAt, modifiedAt, status, isEdited, isHidden: false };
}

/** Updates, hides or deletes entries that differ from the listing. Returns the accessible ones. */
async function correctEntries(
  { database, library, listing, onTextChange, onTextDeletion }: ReconciliationOptions,
  entries: IndexEntry[],
): Promise<LibraryPhoto[]> {
  // A listing can skip a photo or predate its scan, so each difference is confirmed. Access is
  // read afterwards: had it just been narrowed, every photo would look deleted.
  const assetIds = entries.map((entry) => entry.assetId);
  const confirmedAssets = await getAssetsById(library, assetIds);
  const canDelete = listing.isExhaustive && (await isWholeLibraryAccessible(library));

  const photos: LibraryPhoto[] = [];
  const deleted: IndexEntry[] = [];
  const updated: IndexEntry[] = [];
  const redated: IndexEntry[] = [];
  for (const entry of entries) {
    const asset = confirmedAssets.get(entry.assetId);
    if (asset) {
      const state = applyAsset(entry, asset);
      photos.push({ asset, state, isAdded: false });
      if (!matchesAsset(entry, asset)) updated.push(state);
      if (state.createdAt !== entry.createdAt) redated.push(state);
    } else if (canDelete) {
      deleted.push(entry);
    } else if (!entry.isHidden) {
      updated.push({ ...entry, isHidden: true });
    }
  }

  const changed = [...deleted, ...updated];
  if (changed.length === 0) return photos;
  const hasDeletedText = deleted.some((entry) => entry.hasText);
  await database.runTransaction(async (transaction) => {
    await deletePhotos(transaction, deleted);
    if (hasDeletedText) await addErasureRequest(transaction);
    await updateEntries(transaction, updated);
    await updateCreationTimes(transaction, redated);
  });
  if (changed.some((entry) => entry.hasText)) onTextChange();
  if (hasDeletedText) onTextDeletion();
  return photos;
}

/** Makes the index agree with a listing, page by page. No other index write may run meanwhile. */
export async function reconcileEntries(options: ReconciliationOptions): Promise<LibrarySnapshot> {
  const { access, assetsById, isExhaustive } = options.listing;
  const photos: LibraryPhoto[] = [];
  // Keyed by asset id, since a new creation time can move an entry to a page that is still to come.
  const correctedPhotos = new Map<string, LibraryPhoto>();

  await forEachEntryPage(options.database, async (entries) => {
    const mismatched: IndexEntry[] = [];
    for (const entry of entries) {
      const asset = assetsById.get(entry.assetId);
      assetsById.delete(entry.assetId);
      const staysHidden = !asset && entry.isHidden && !isExhaustive;
      if (asset && matchesAsset(entry, asset)) photos.push({ asset, state: entry, isAdded: false });
      else if (!staysHidden) mismatched.push(entry);
    }
    if (mismatched.length === 0) return;
    for (const photo of await correctEntries(options, mismatched)) {
      correctedPhotos.set(photo.asset.id, photo);
    }
  });
  for (const photo of correctedPhotos.values()) photos.push(photo);

  const baseline = await readBaseline(options.database);
  for (const asset of assetsById.values()) {
    photos.push({ asset, state: null, isAdded: baseline !== null && !baseline.has(asset.id) });
  }
  return { access, photos, hasBaseline: baseline !== null };
}
