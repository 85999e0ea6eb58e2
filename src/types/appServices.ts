import type { ResultActionService, TextActionService } from './actions';
import type { ReadonlyStore } from './common';
import type { Settings } from './entities';
import type { LibraryService, PhotoService } from './library';
import type { ScanService } from './scan';
import type { SearchService } from './search';
import type { SharedImage } from './system';
import type { PhotoText, RecognitionLanguage } from './textRecognizer';

export interface SettingsService {
  readonly store: ReadonlyStore<Settings>;
  listLanguages(): Promise<RecognitionLanguage[]>;
  /** Rejects, and leaves the store unchanged, if the settings cannot be saved. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

/** `failReason` is a sentence for the user. */
export type ExtractionResult = { photoText: PhotoText } | { failReason: string };

export interface ExtractionService {
  /** Reads an image that another app shared, and indexes it if it is a library photo. */
  extractText(image: SharedImage): Promise<ExtractionResult>;
}

/** `damaged` and `newer-version` need a rebuild. `unavailable` may succeed on a retry. */
export type IndexErrorCode = 'damaged' | 'newer-version' | 'unavailable';

export class IndexOpenError extends Error {
  constructor(
    readonly code: IndexErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'IndexOpenError';
  }
}

/** The services that screens call, built on an open index. */
export type AppServices = {
  library: LibraryService;
  photos: PhotoService;
  scan: ScanService;
  search: SearchService;
  settings: SettingsService;
  textActions: TextActionService;
  resultActions: ResultActionService;
  extraction: ExtractionService;
  /** `isDamaged` becomes true when SQLite reports corruption after the index was opened. */
  indexHealth: ReadonlyStore<{ isDamaged: boolean }>;
  /**
   * Call at launch and on each return to the foreground. Reconciles the index and resumes an
   * interrupted scan. Never rejects.
   */
  handleForeground(): Promise<void>;
  /** Pauses a running scan and commits its finished photos. Never rejects. */
  handleBackground(): Promise<void>;
  /** Cancels any scan and erases the index, its copy in system search and the shared document. */
  clearIndex(): Promise<void>;
  /** Stops all work and closes the index. */
  close(): Promise<void>;
};
