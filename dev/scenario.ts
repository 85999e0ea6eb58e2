import type { EpochMs } from '@/types/common';
import type { LibraryCapabilities } from '@/types/libraryWriter';
import type { LibraryAccess } from '@/types/photoLibrary';
import type { LaunchRequest } from '@/types/system';

import type { FakeHandoffs } from './fakes/FakeHandoffs';
import type { FakeLaunchRequestSource } from './fakes/FakeLaunchRequestSource';
import type { FakeLibraryWriter } from './fakes/FakeLibraryWriter';
import type { FakePhoto } from './fakes/fakePhoto';
import type { FakePhotoLibrary } from './fakes/FakePhotoLibrary';
import type { FakeSystemSearchIndex } from './fakes/FakeSystemSearchIndex';
import type { FakeWakeLock } from './fakes/FakeWakeLock';
import type { DelayedTextRecognizer } from './recognition/DelayedTextRecognizer';
import type { OpfsDatabaseFile } from './sqlite/OpfsDatabaseFile';

/** The state of the device at launch, as plain JSON. A reload restores it and keeps the index. */
export type Scenario = {
  photos: FakePhoto[];
  /** Defaults to `full`. */
  access?: LibraryAccess;
  /** The user's response to the permission prompt. Defaults to `full`. */
  accessOnRequest?: LibraryAccess;
  /** The assets that are accessible under limited access. */
  limitedAssetIds?: string[];
  /** The clock's value at launch, from which it advances. Defaults to the real time. */
  currentTime?: EpochMs;
  /** The duration of each `recognize` call. Defaults to 0. */
  recognitionDelayMs?: number;
  /** Defaults to `library` keywords and `references` albums. */
  capabilities?: LibraryCapabilities;
  /** Defaults to true. */
  hasTelephony?: boolean;
  /** Defaults to true. */
  canOpenSinglePhoto?: boolean;
  /** Whether the app receives `systemSearchIndex`. Defaults to false. */
  hasSystemSearch?: boolean;
  /** The request that cold-starts the app. */
  launchRequest?: LaunchRequest;
  /** The size of a seeded library that is added to `photos`. */
  generatedPhotoCount?: number;
  /** One image for every photo, instead of SVGs, which a browser lays out on its main thread. */
  imageUrl?: string;
};

/** The running app's fakes, for a test to inspect and mutate through `page.evaluate`. */
export type ScenarioFakes = {
  library: FakePhotoLibrary;
  writer: FakeLibraryWriter;
  recognizer: DelayedTextRecognizer;
  handoffs: FakeHandoffs;
  wakeLock: FakeWakeLock;
  systemSearchIndex: FakeSystemSearchIndex;
  launchRequests: FakeLaunchRequestSource;
  databaseFile: OpfsDatabaseFile;
  emitLaunchRequest(request: LaunchRequest): void;
};

declare global {
  interface Window {
    /** Set before the page's scripts run to start in scenario mode. */
    wordlightScenario?: Scenario;
    /** Set in scenario mode only, before the app mounts. */
    wordlightFakes: ScenarioFakes;
  }
}
