import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

import {
  MAX_DIRECTORY_NAME_BYTES,
  toAlbumDirectoryName,
} from '@/services/albums/albumDirectoryName';
import type { AlbumConflict } from '@/types/actions';
import type { LibraryCapabilities } from '@/types/libraryWriter';
import type { PhotoAlbum } from '@/types/photoLibrary';

type AlbumStorage = LibraryCapabilities['albums'];

export const MAX_KEYWORD_LENGTH = 64;
export const MAX_ALBUM_TITLE_LENGTH = 200;

/** The longest emoji has 15 code units. Only stacked combining marks exceed this. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

/**
 * Characters that XML forbids, and invisible ones that come along with pasted text. ZWJ and ZWNJ
 * are not listed, because emoji and Persian spelling depend on them.
 */
const IGNORED_CHARACTERS =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF\uFFFE\uFFFF\p{Cs}]|(?!\s)\p{Cc}/gu;

/** Returns the form in which a keyword or album title is validated, compared and stored. */
export function normalizeLabel(label: string): string {
  return label.replace(IGNORED_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

function exceedsLength(label: string, maxGraphemeCount: number): boolean {
  return (
    label.length > maxGraphemeCount * MAX_CODE_UNITS_PER_GRAPHEME ||
    countGraphemes(label) > maxGraphemeCount
  );
}

export function validateKeyword(label: string): string | null {
  const keyword = normalizeLabel(label);
  if (keyword === '') return 'Enter a keyword.';
  if (exceedsLength(keyword, MAX_KEYWORD_LENGTH)) {
    return `Use ${MAX_KEYWORD_LENGTH} characters or fewer.`;
  }
  return null;
}

export function validateAlbumTitle(title: string, storage: AlbumStorage): string | null {
  const normalizedTitle = normalizeLabel(title);
  if (normalizedTitle === '') return 'Enter an album name.';
  if (exceedsLength(normalizedTitle, MAX_ALBUM_TITLE_LENGTH)) {
    return `Use ${MAX_ALBUM_TITLE_LENGTH} characters or fewer.`;
  }
  const byteLength = new TextEncoder().encode(normalizedTitle).length;
  if (storage === 'copies' && byteLength > MAX_DIRECTORY_NAME_BYTES) {
    return 'This name is too long for a folder. Use a shorter one.';
  }
  return null;
}

/** Shortens `title` if the suffix would take it over the length limit. */
function appendTitleSuffix(title: string, suffix: number, storage: AlbumStorage): string {
  const graphemes = collectGraphemes(title);
  const buildTitle = (): string => `${graphemes.join('').trimEnd()} ${suffix}`;
  while (validateAlbumTitle(buildTitle(), storage) !== null) graphemes.pop();
  return buildTitle();
}

/** Titles conflict if they differ only in case or, for copies, map to the same directory. */
function getComparisonKey(title: string, storage: AlbumStorage): string {
  const key = normalizeLabel(title).toLowerCase();
  return storage === 'copies' ? toAlbumDirectoryName(key) : key;
}

export function findTitleConflict(
  title: string,
  albums: PhotoAlbum[],
  storage: AlbumStorage,
): AlbumConflict | null {
  const normalizedTitle = normalizeLabel(title);
  const albumsByKey = new Map(
    albums.map((album) => [getComparisonKey(album.title, storage), album]),
  );
  const existingAlbum =
    albums.find((album) => album.title === normalizedTitle) ??
    albumsByKey.get(getComparisonKey(title, storage));
  if (!existingAlbum) return null;

  for (let suffix = 2; ; suffix++) {
    const alternativeTitle = appendTitleSuffix(normalizedTitle, suffix, storage);
    if (!albumsByKey.has(getComparisonKey(alternativeTitle, storage))) {
      return { existingAlbum, alternativeTitle };
    }
  }
}
