import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

import {
  MAX_DIRECTORY_NAME_BYTES,
  toAlbumDirectoryName,
} from '@/services/albums/albumDirectoryName';
import type { AlbumConflict } from '@/types/actions';
import type { LibraryCapabilities } from '@/types/libraryWriter';
import type { PhotoAlbum } from '@/types/photoLibrary';
import { foldLabel, normalizeLabel } from '@/utils/labels';

type AlbumStorage = LibraryCapabilities['albums'];

const MAX_KEYWORD_LENGTH = 64;
const MAX_ALBUM_TITLE_LENGTH = 200;

/** The longest emoji has 15 code units. Only stacked combining marks exceed this. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

/** Joiners, variation selectors and the Braille and Hangul blanks display as nothing. */
const BLANK_LABEL = /^[\s\p{Cf}\p{Mn}\u2800\u3164]*$/u;

function exceedsLength(label: string, maxGraphemeCount: number): boolean {
  return (
    label.length > maxGraphemeCount * MAX_CODE_UNITS_PER_GRAPHEME ||
    countGraphemes(label) > maxGraphemeCount
  );
}

export function validateKeyword(label: string): string | null {
  const keyword = normalizeLabel(label);
  if (BLANK_LABEL.test(keyword)) return 'Enter a keyword.';
  if (exceedsLength(keyword, MAX_KEYWORD_LENGTH)) {
    return `Use ${MAX_KEYWORD_LENGTH} characters or fewer.`;
  }
  return null;
}

export function validateAlbumTitle(title: string, storage: AlbumStorage): string | null {
  const normalizedTitle = normalizeLabel(title);
  if (BLANK_LABEL.test(normalizedTitle)) return 'Enter an album name.';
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

/** Titles conflict if they fold to the same label or, for copies, to the same directory name. */
function getComparisonKey(title: string, storage: AlbumStorage): string {
  const key = foldLabel(title);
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
