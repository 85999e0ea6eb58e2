import type { Coordinates, EpochMs, ProgressListener } from './common';
import type { ResultAction } from './entities';
import type { AlbumTarget, LibraryCapabilities } from './libraryWriter';
import type { PhotoAlbum } from './photoLibrary';
import type { Detection } from './textRecognizer';

/** Actions on one photo and its text. A failed hand-off rejects. */
export interface TextActionService {
  readonly canOpenSinglePhoto: boolean;
  canPlaceCalls(): Promise<boolean>;
  /** Dials a phone number, opens a link or shows an address in the maps app. */
  openDetectedItem(item: Pick<Detection, 'kind' | 'value'>): Promise<void>;
  openCoordinatesInMaps(coordinates: Coordinates): Promise<void>;
  openInPhotos(assetId: string): Promise<void>;
  copyText(text: string): Promise<void>;
  shareTextDocument(text: string, photoCreatedAt: EpochMs): Promise<void>;
}

export type ResultActionRequest = {
  assetIds: string[];
  query: string;
  onProgress: ProgressListener;
};

export type ResultActionSummary = {
  outcome: ResultAction['outcome'];
  addedCount: number;
  /** Failed photos grouped by a sentence for the user, largest group first. */
  failures: { reason: string; count: number }[];
};

/** `alternativeTitle` is the first unused title of "Name 2", "Name 3" and so on. */
export type AlbumConflict = { existingAlbum: PhotoAlbum; alternativeTitle: string };

/** Actions on a list of results. Each one is saved as a `ResultAction`. */
export interface ResultActionService {
  readonly capabilities: LibraryCapabilities;
  /** Returns an error message for the user, or null if `label` is valid. */
  validateKeyword(label: string): string | null;
  /** Returns an error message for the user, or null if `title` is valid. */
  validateAlbumTitle(title: string): string | null;
  findAlbumConflict(title: string): Promise<AlbumConflict | null>;
  addKeyword(label: string, request: ResultActionRequest): Promise<ResultActionSummary>;
  addToAlbum(target: AlbumTarget, request: ResultActionRequest): Promise<ResultActionSummary>;
}
