import { LIBRARY_WRITE_TABLES } from './v1/libraryWriteTables';
import { PHOTO_TABLES } from './v1/photoTables';
import { SEARCH_TABLES } from './v1/searchTables';
import { SYSTEM_TABLES } from './v1/systemTables';

/**
 * The script at index n upgrades `user_version` n to n + 1.
 * Never edit a released migration: append a new one.
 */
export const MIGRATIONS: readonly string[] = [
  PHOTO_TABLES + SEARCH_TABLES + LIBRARY_WRITE_TABLES + SYSTEM_TABLES,
];
