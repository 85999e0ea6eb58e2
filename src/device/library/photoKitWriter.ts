import { chunk } from 'es-toolkit';
import type * as MediaLibrary from 'expo-media-library';

import {
  catchWriteError,
  createFailedResults,
  createWriteResult,
} from '@/services/library-writes/writeResults';
import type { AlbumTarget, LibraryWriter } from '@/types/libraryWriter';
import type { PhotoLibrary } from '@/types/photoLibrary';
import type { PhotoAlbumsModule } from '@modules/photo-albums';
import type { KeywordStatus, PhotoKeywordsModule } from '@modules/photo-keywords';

type Dependencies = {
  library: PhotoLibrary;
  mediaLibrary: Pick<typeof MediaLibrary, 'Album' | 'Asset'>;
  keywordsModule: Pick<PhotoKeywordsModule, 'canAddKeywords' | 'addKeyword'>;
  albumsModule: Pick<PhotoAlbumsModule, 'listWritableAlbums' | 'createAlbum' | 'addToAlbum'>;
};

/** The assets in one PhotoKit change block, and so the step of the progress count. */
const KEYWORD_BATCH_SIZE = 100;

/** iOS only: on Android the album calls of expo-media-library move the user's files. */
export function createPhotoKitWriter(dependencies: Dependencies): LibraryWriter {
  const { library, mediaLibrary, keywordsModule, albumsModule } = dependencies;

  /** A change block is atomic, so a failed batch is retried per asset to isolate the cause. */
  async function addKeywordToBatch(assetIds: string[], label: string): Promise<KeywordStatus[]> {
    try {
      return await keywordsModule.addKeyword(assetIds, label);
    } catch {
      if (assetIds.length === 1) return ['refused'];
      const statuses: KeywordStatus[] = [];
      for (const assetId of assetIds) {
        if (statuses.includes('consentDeclined')) statuses.push('consentDeclined');
        else statuses.push(...(await addKeywordToBatch([assetId], label)));
      }
      return statuses;
    }
  }

  async function isTargetWritable(target: AlbumTarget): Promise<boolean> {
    if (target.type === 'new') return true;
    return (await albumsModule.listWritableAlbums()).some(({ id }) => id === target.album.id);
  }

  async function writeAlbum(assetIds: string[], target: AlbumTarget): Promise<void> {
    // expo-media-library requires full access, although PhotoKit lets an app use its own albums.
    if ((await library.getAccess()) === 'limited') {
      return target.type === 'new'
        ? albumsModule.createAlbum(target.title, assetIds)
        : albumsModule.addToAlbum(target.album.id, assetIds);
    }
    const assets = assetIds.map((assetId) => new mediaLibrary.Asset(assetId));
    if (target.type === 'new') await mediaLibrary.Album.create(target.title, assets);
    else await new mediaLibrary.Album(target.album.id).add(assets);
  }

  return {
    capabilities: {
      keywords: keywordsModule.canAddKeywords() ? 'library' : 'unsupported',
      albums: 'references',
    },

    async addKeyword(assetIds, label, onProgress) {
      const statuses: KeywordStatus[] = [];
      for (const batch of chunk(assetIds, KEYWORD_BATCH_SIZE)) {
        const batchStatuses = statuses.includes('consentDeclined')
          ? batch.map((): KeywordStatus => 'consentDeclined')
          : await addKeywordToBatch(batch, label);
        statuses.push(...batchStatuses);
        onProgress(statuses.length);
      }
      return statuses.map((status, index) =>
        createWriteResult(assetIds[index], status === 'added' ? null : status),
      );
    },

    listWritableAlbums: () => albumsModule.listWritableAlbums(),

    async addToAlbum(assetIds, target, onProgress) {
      // `Album.add` resolves without a change if the album is read-only.
      if (!(await isTargetWritable(target))) {
        return createFailedResults(assetIds, 'albumUnavailable');
      }
      // One missing asset would fail the write of all the others.
      const accessibleIds = new Set((await library.getPhotos(assetIds)).map((photo) => photo.id));
      if (accessibleIds.size === 0) return createFailedResults(assetIds, 'inaccessible');

      const orderedIds = assetIds.filter((assetId) => accessibleIds.has(assetId));
      const errorCode = await catchWriteError(writeAlbum(orderedIds, target));
      onProgress(assetIds.length);
      return assetIds.map((assetId) =>
        createWriteResult(assetId, accessibleIds.has(assetId) ? errorCode : 'inaccessible'),
      );
    },
  };
}
