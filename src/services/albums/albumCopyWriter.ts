import { noop } from 'es-toolkit';

import { isWholeLibraryAccessible } from '@/services/library/libraryAccess';
import { listAssets } from '@/services/library/librarySnapshot';
import { getPhotoOrThrow } from '@/services/library-writes/getPhotoOrThrow';
import {
  catchWriteError,
  createFailedResults,
  createWriteResult,
} from '@/services/library-writes/writeResults';
import {
  deleteCopyRecord,
  findPendingCopies,
  insertPendingCopy,
  markCopyPublished,
} from '@/services/storage/library-writes/albumCopyRepository';
import type { ProgressListener } from '@/types/common';
import type { Database } from '@/types/database';
import type { AlbumTarget, AssetWriteResult, LibraryWriter } from '@/types/libraryWriter';
import type { PhotoAlbum, PhotoLibrary } from '@/types/photoLibrary';

import { findOriginalIds } from './albumCopyLibrary';
import { toAlbumDirectoryName } from './albumDirectoryName';

/** A MediaStore directory. `relativePath` ends with a slash. */
export type AlbumDirectory = { volumeName: string; relativePath: string };

export interface AlbumFileSystem {
  listAlbumDirectories(): Promise<(PhotoAlbum & AlbumDirectory)[]>;
  /**
   * Copies the unredacted file and, where the system permits it, its modification time.
   * Returns the asset id of the copy, which no other app can see yet.
   */
  createPendingCopy(assetId: string, directory: AlbumDirectory): Promise<string>;
  publishCopy(copyId: string): Promise<void>;
  /** Does nothing if the copy is already published. */
  deletePendingCopy(copyId: string): Promise<void>;
}

type Dependencies = {
  database: Database;
  /** The library with album copies hidden. */
  library: PhotoLibrary;
  /** The library with album copies visible. */
  systemLibrary: PhotoLibrary;
  files: AlbumFileSystem;
  /** Restores a file that a keyword write left half-written, or rejects. */
  recoverPhoto(assetId: string): Promise<void>;
};

type AlbumCopyWriter = Pick<LibraryWriter, 'listWritableAlbums' | 'addToAlbum'> & {
  recoverInterruptedWrites(): Promise<void>;
};

/** `id` is undefined if the directory holds no photo yet. */
type TargetDirectory = AlbumDirectory & { id?: string };

const PRIMARY_VOLUME_NAME = 'external_primary';

/** MediaStore accepts a new image only under these top-level directories. */
const WRITABLE_PATH_PATTERN = /^(Pictures|DCIM)\//i;

/** Writes must not overlap: both would find a photo missing from the album and copy it twice. */
export function createAlbumCopyWriter(dependencies: Dependencies): AlbumCopyWriter {
  const { database, library, systemLibrary, files, recoverPhoto } = dependencies;

  async function listWritableDirectories(): Promise<(PhotoAlbum & AlbumDirectory)[]> {
    const directories = await files.listAlbumDirectories();
    return directories.filter((directory) => WRITABLE_PATH_PATTERN.test(directory.relativePath));
  }

  async function findTargetDirectory(target: AlbumTarget): Promise<TargetDirectory | undefined> {
    const directories = await listWritableDirectories();
    if (target.type === 'existing') return directories.find(({ id }) => id === target.album.id);

    const relativePath = `Pictures/${toAlbumDirectoryName(target.title)}/`;
    // Shared storage is case-insensitive.
    const existingDirectory = directories.find(
      (directory) =>
        directory.volumeName === PRIMARY_VOLUME_NAME &&
        directory.relativePath.toLowerCase() === relativePath.toLowerCase(),
    );
    return existingDirectory ?? { volumeName: PRIMARY_VOLUME_NAME, relativePath };
  }

  /** Completes the record of a published copy, or removes an unpublished copy and its record. */
  async function finalizeCopy(copyId: string): Promise<void> {
    const [publishedCopy] = await systemLibrary.getPhotos([copyId]);
    if (publishedCopy) return markCopyPublished(database, publishedCopy);

    await files.deletePendingCopy(copyId);
    if (await isWholeLibraryAccessible(library)) await deleteCopyRecord(database, copyId);
  }

  async function copyPhoto(assetId: string, directory: AlbumDirectory): Promise<void> {
    const photo = await getPhotoOrThrow(library, assetId);
    // `photo` is itself a copy if its original was deleted.
    const originalId = (await findOriginalIds(database, [photo])).get(assetId) ?? assetId;

    await recoverPhoto(assetId);
    const copyId = await files.createPendingCopy(assetId, directory);
    try {
      await insertPendingCopy(database, copyId, originalId);
      await files.publishCopy(copyId);
    } finally {
      // A pending record already hides the copy, and the next launch finalizes it.
      await finalizeCopy(copyId).catch(noop);
    }
  }

  async function addToAlbum(
    assetIds: string[],
    target: AlbumTarget,
    onProgress: ProgressListener,
  ): Promise<AssetWriteResult[]> {
    const directory = await findTargetDirectory(target);
    if (!directory) return createFailedResults(assetIds, 'albumUnavailable');
    const albumPhotos = directory.id ? await listAssets(library, directory.id) : null;

    const results: AssetWriteResult[] = [];
    for (const assetId of assetIds) {
      const errorCode = albumPhotos?.has(assetId)
        ? null
        : await catchWriteError(copyPhoto(assetId, directory));
      results.push(createWriteResult(assetId, errorCode));
      onProgress(results.length);
    }
    return results;
  }

  async function recoverInterruptedWrites(): Promise<void> {
    for (const { copyId } of await findPendingCopies(database)) await finalizeCopy(copyId);
  }

  return {
    listWritableAlbums: async () =>
      (await listWritableDirectories()).map(({ id, title }) => ({ id, title })),
    addToAlbum,
    recoverInterruptedWrites,
  };
}
