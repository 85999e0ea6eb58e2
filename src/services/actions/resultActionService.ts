import { countBy, noop, orderBy, partition, uniq } from 'es-toolkit';

import { createFailedResults } from '@/services/library-writes/writeResults';
import { insertResultAction } from '@/services/storage/library-writes/resultActionRepository';
import type {
  ResultActionRequest,
  ResultActionService,
  ResultActionSummary,
} from '@/types/actions';
import type { EpochMs, ProgressListener } from '@/types/common';
import type { Database } from '@/types/database';
import type { ResultAction } from '@/types/entities';
import type { AlbumTarget, AssetWriteResult, LibraryWriter } from '@/types/libraryWriter';
import type { PhotoLibrary } from '@/types/photoLibrary';
import { normalizeLabel } from '@/utils/labels';

import { findTitleConflict, validateAlbumTitle, validateKeyword } from './resultLabels';

type Dependencies = {
  database: Database;
  library: PhotoLibrary;
  writer: LibraryWriter;
  getCurrentTime(): EpochMs;
  createUuid(): string;
};

type WriteAssets = (
  assetIds: string[],
  onProgress: ProgressListener,
) => Promise<AssetWriteResult[]>;

function getOutcome(addedCount: number, failedCount: number): ResultAction['outcome'] {
  if (addedCount === 0) return 'failed';
  return failedCount === 0 ? 'ok' : 'partial';
}

function summarizeResults(results: AssetWriteResult[]): ResultActionSummary {
  const reasons = results.flatMap((result) => result.failReason ?? []);
  const addedCount = results.length - reasons.length;
  const failures = Object.entries(countBy(reasons, (reason) => reason)).map(([reason, count]) => ({
    reason,
    count,
  }));
  return {
    outcome: getOutcome(addedCount, reasons.length),
    addedCount,
    failures: orderBy(failures, ['count'], ['desc']),
  };
}

function assertValid(parameterName: string, validationError: string | null): void {
  if (validationError) throw new RangeError(`Invalid ${parameterName}: ${validationError}`);
}

export function createResultActionService(dependencies: Dependencies): ResultActionService {
  const { database, library, writer, getCurrentTime, createUuid } = dependencies;

  async function writeAccessibleAssets(
    assetIds: string[],
    onProgress: ProgressListener,
    writeAssets: WriteAssets,
  ): Promise<AssetWriteResult[]> {
    const foundIds = new Set((await library.getPhotos(assetIds)).map((photo) => photo.id));
    const [accessibleIds, missingIds] = partition(assetIds, (assetId) => foundIds.has(assetId));
    const missingResults = createFailedResults(missingIds, 'inaccessible');
    // A write with no assets would create an empty album.
    if (accessibleIds.length === 0) return missingResults;

    const results = await writeAssets(accessibleIds, (completedCount) =>
      onProgress(missingIds.length + completedCount),
    );
    return [...results, ...missingResults];
  }

  async function runAction(
    type: ResultAction['type'],
    label: string,
    request: ResultActionRequest,
    writeAssets: WriteAssets,
  ): Promise<ResultActionSummary> {
    const assetIds = uniq(request.assetIds);
    const results = await writeAccessibleAssets(assetIds, request.onProgress, writeAssets).catch(
      () => createFailedResults(assetIds, 'refused'),
    );
    const summary = summarizeResults(results);

    // The library has already changed, so a failed insert must not report the action as failed.
    await insertResultAction(database, {
      id: createUuid(),
      type,
      label,
      query: request.query,
      assetCount: assetIds.length,
      createdAt: new Date(getCurrentTime()).toISOString(),
      outcome: summary.outcome,
    }).catch(noop);
    return summary;
  }

  return {
    get capabilities() {
      return writer.capabilities;
    },

    validateKeyword,

    validateAlbumTitle: (title) => validateAlbumTitle(title, writer.capabilities.albums),

    findAlbumConflict: async (title) =>
      findTitleConflict(title, await writer.listWritableAlbums(), writer.capabilities.albums),

    async addKeyword(label, request) {
      assertValid('label', validateKeyword(label));
      const keyword = normalizeLabel(label);
      return runAction('keyword', keyword, request, async (assetIds, onProgress) =>
        writer.capabilities.keywords === 'unsupported'
          ? createFailedResults(assetIds, 'keywordsUnsupported')
          : writer.addKeyword(assetIds, keyword, onProgress),
      );
    },

    async addToAlbum(target, request) {
      if (target.type === 'new') {
        assertValid('target.title', validateAlbumTitle(target.title, writer.capabilities.albums));
      }
      const title = target.type === 'new' ? normalizeLabel(target.title) : target.album.title;
      const normalizedTarget: AlbumTarget = target.type === 'new' ? { ...target, title } : target;
      return runAction('album', title, request, (assetIds, onProgress) =>
        writer.addToAlbum(assetIds, normalizedTarget, onProgress),
      );
    },
  };
}
