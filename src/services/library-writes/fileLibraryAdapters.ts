import { Mutex } from 'async-mutex';

import { hideAlbumCopies } from '@/services/albums/albumCopyLibrary';
import { createAlbumCopyWriter, type AlbumFileSystem } from '@/services/albums/albumCopyWriter';
import { createFileKeywordWriter } from '@/services/keywords/fileKeywordWriter';
import type { KeywordFileSystem } from '@/services/keywords/keywordFileSystem';
import { preserveDatesAcrossKeywordWrites } from '@/services/keywords/preservedDatesLibrary';
import type { Database } from '@/types/database';
import type { PhotoLibrary } from '@/types/photoLibrary';
import type { LibraryAdapters } from '@/types/platformServices';

type Dependencies = {
  database: Database;
  systemLibrary: PhotoLibrary;
  keywordFiles: KeywordFileSystem;
  albumFiles: AlbumFileSystem;
};

/** The adapters for Android, where a keyword is file metadata and an album is a directory. */
export function createFileLibraryAdapters(dependencies: Dependencies): LibraryAdapters {
  const { database, systemLibrary, keywordFiles, albumFiles } = dependencies;
  // Dates are preserved first, so that a keyword on an album copy does not count as an edit of it.
  const preservedDatesLibrary = preserveDatesAcrossKeywordWrites(systemLibrary, database);
  const library = hideAlbumCopies(preservedDatesLibrary, database);
  const keywordWriter = createFileKeywordWriter({ database, library, files: keywordFiles });
  const albumWriter = createAlbumCopyWriter({
    database,
    library,
    systemLibrary,
    files: albumFiles,
    recoverPhoto: keywordWriter.recoverPhoto,
  });
  // Shared by both writers, so that a file is never copied while a keyword is written to it.
  const mutex = new Mutex();

  return {
    library,
    writer: {
      capabilities: { keywords: 'file', albums: 'copies' },
      addKeyword: (assetIds, label, onProgress) =>
        mutex.runExclusive(() => keywordWriter.addKeyword(assetIds, label, onProgress)),
      listWritableAlbums: albumWriter.listWritableAlbums,
      addToAlbum: (assetIds, target, onProgress) =>
        mutex.runExclusive(() => albumWriter.addToAlbum(assetIds, target, onProgress)),
    },
    recoverInterruptedWrites: () =>
      mutex.runExclusive(async () => {
        await keywordWriter.recoverInterruptedWrites();
        await albumWriter.recoverInterruptedWrites();
      }),
  };
}
