import { asyncNoop } from 'es-toolkit';
import * as mediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';

import { createFileLibraryAdapters } from '@/services/library-writes/fileLibraryAdapters';
import type { Database } from '@/types/database';
import type { LibraryAdapters } from '@/types/platformServices';
import albumsModule from '@modules/photo-albums';
import keywordsModule from '@modules/photo-keywords';
import libraryModule from '@modules/photo-library';

import { createDevicePhotoLibrary } from './devicePhotoLibrary';
import { createPhotoKitWriter } from './photoKitWriter';

export function createDeviceLibraryAdapters(database: Database): LibraryAdapters {
  const isAndroid = Platform.OS === 'android';
  const library = createDevicePhotoLibrary({
    isAndroid,
    mediaLibrary,
    nativeModule: libraryModule,
  });

  if (isAndroid) {
    return createFileLibraryAdapters({
      database,
      systemLibrary: library,
      keywordFiles: keywordsModule,
      albumFiles: albumsModule,
    });
  }
  return {
    library,
    writer: createPhotoKitWriter({ library, mediaLibrary, keywordsModule, albumsModule }),
    // A PhotoKit change block is atomic, so a crash leaves nothing to repair.
    recoverInterruptedWrites: asyncNoop,
  };
}
