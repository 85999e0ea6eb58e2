import { millisecondsInDay } from 'date-fns/constants';

import {
  isChangedSinceLastScan,
  isOutOfDate,
  listAssets,
  type LibraryPhoto,
} from '@/services/library/librarySnapshot';
import { toLanguageSet } from '@/services/settings/recognitionLanguages';
import type { EpochMs } from '@/types/common';
import type { ScanFilter, ScanJob } from '@/types/entities';
import type { PhotoLibrary } from '@/types/photoLibrary';
import type { ScanScope } from '@/types/scan';
import { getCreationTime } from '@/utils/assetDates';

const DEFAULT_SCOPE: ScanScope = { type: 'days', days: 30 };

/** The value of `Settings.lastScope`: "all", "days:7" or "album:<id>". */
export function serializeScope(scope: ScanScope): string {
  if (scope.type === 'days') return `days:${scope.days}`;
  return scope.type === 'album' ? `album:${scope.albumId}` : 'all';
}

export function parseScope(serialized: string): ScanScope {
  if (serialized === 'all') return { type: 'all' };
  const days = /^days:(\d+)$/.exec(serialized)?.[1];
  if (days) return { type: 'days', days: Number(days) };
  const albumId = /^album:(.+)$/.exec(serialized)?.[1];
  return albumId ? { type: 'album', albumId } : DEFAULT_SCOPE;
}

export function getJobScope({ days, albumId }: ScanJob): ScanScope {
  if (days !== null) return { type: 'days', days };
  return albumId !== null ? { type: 'album', albumId } : { type: 'all' };
}

export async function selectByScope(
  photos: LibraryPhoto[],
  scope: ScanScope,
  library: PhotoLibrary,
  currentTime: EpochMs,
): Promise<LibraryPhoto[]> {
  if (scope.type === 'all' || photos.length === 0) return photos;
  if (scope.type === 'album') {
    const albumAssets = await listAssets(library, scope.albumId);
    return photos.filter(({ asset }) => albumAssets.has(asset.id));
  }
  const startTime = currentTime - scope.days * millisecondsInDay;
  return photos.filter(({ asset }) => getCreationTime(asset) >= startTime);
}

function isPending({ state }: LibraryPhoto): boolean {
  if (state === null || isOutOfDate(state)) return true;
  return state.status === 'failed' && state.failCode !== 'crashed';
}

export function selectByFilter(
  photos: LibraryPhoto[],
  filter: ScanFilter,
  languages: string[],
): LibraryPhoto[] {
  switch (filter) {
    case 'pending':
      return photos.filter(isPending);
    case 'changed':
      return photos.filter(isChangedSinceLastScan);
    case 'failed':
      return photos.filter(({ state }) => state?.status === 'failed');
    case 'cloud-only':
      return photos.filter(({ state }) => state?.failCode === 'cloud-only');
    case 'other-languages': {
      const languageSet = toLanguageSet(languages);
      return photos.filter(
        ({ state }) => state?.status === 'scanned' && state.languageSet !== languageSet,
      );
    }
  }
}
