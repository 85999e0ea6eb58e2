import type { EpochMs } from './common';
import type { Database, DatabaseFile } from './database';
import type { LibraryWriter } from './libraryWriter';
import type { PhotoLibrary } from './photoLibrary';
import type {
  LaunchRequestSource,
  PinMap,
  SystemHandoffs,
  SystemSearchIndex,
  WakeLock,
} from './system';
import type { TextRecognizer } from './textRecognizer';

export type LibraryAdapters = {
  library: PhotoLibrary;
  writer: LibraryWriter;
  /** Repairs a write that a crash interrupted. Called once per launch, with photo access. */
  recoverInterruptedWrites(): Promise<void>;
};

/** Everything that the app needs from its platform. An entry point passes it to `<App>`. */
export type PlatformServices = {
  databaseFile: DatabaseFile;
  /** Takes the index because Android records its album copies and keyword writes there. */
  createLibraryAdapters(database: Database): LibraryAdapters;
  recognizer: TextRecognizer;
  handoffs: SystemHandoffs;
  /** Null where the system has no search index for apps. */
  systemSearchIndex: SystemSearchIndex | null;
  launchRequests: LaunchRequestSource;
  wakeLock: WakeLock;
  PinMap: PinMap;
  /** The user's preferred languages as BCP 47 tags, in priority order. */
  deviceLanguages: string[];
  /** Reads a bundled text file, given the value of its `import`. */
  readTextAsset(assetModule: number | string): Promise<string>;
  getCurrentTime(): EpochMs;
  createUuid(): string;
};
