/** The file name limit of ext4, F2FS and MediaStore. */
export const MAX_DIRECTORY_NAME_BYTES = 255;

/** The characters that MediaStore replaces, because FAT volumes cannot store them. */
const RESERVED_CHARACTERS = /["*/:<>?\\|\p{Cc}]/gu;

/** A leading dot hides a directory from galleries, and FAT drops a trailing dot. */
const OUTER_DOTS = /^\.|\.$/g;

/** Converts an album title to a single, visible path segment. Idempotent. */
export function toAlbumDirectoryName(title: string): string {
  return title.trim().replace(RESERVED_CHARACTERS, '_').replace(OUTER_DOTS, '_');
}
