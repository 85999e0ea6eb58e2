import type { IndexWriter } from '@/services/library/indexWriter';
import type { InternalLibraryService } from '@/services/library/libraryService';
import type { SettingsService } from '@/types/appServices';
import type { EpochMs } from '@/types/common';
import type { Database } from '@/types/database';
import type { PhotoLibrary } from '@/types/photoLibrary';
import type { WakeLock } from '@/types/system';

import type { PhotoReader } from './photoReader';

export type ScanDependencies = {
  database: Database;
  library: PhotoLibrary;
  libraryService: InternalLibraryService;
  indexWriter: IndexWriter;
  photoReader: PhotoReader;
  settings: SettingsService;
  wakeLock: WakeLock;
  getCurrentTime: () => EpochMs;
  createUuid: () => string;
};
