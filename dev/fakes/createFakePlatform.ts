import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { EpochMs } from '@/types/common';
import type { PlatformServices } from '@/types/platformServices';

import { MemoryDatabaseFile } from '../sqlite/MemoryDatabaseFile';
import { FakeHandoffs } from './FakeHandoffs';
import { FakeLaunchRequestSource } from './FakeLaunchRequestSource';
import { FakeLibraryWriter } from './FakeLibraryWriter';
import type { FakePhoto } from './fakePhoto';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakeTextRecognizer } from './FakeTextRecognizer';
import { FakeWakeLock } from './FakeWakeLock';

export const FAKE_CURRENT_TIME: EpochMs = Date.UTC(2027, 0, 8, 12);

export type FakePlatform = PlatformServices & {
  databaseFile: MemoryDatabaseFile;
  library: FakePhotoLibrary;
  writer: FakeLibraryWriter;
  recognizer: FakeTextRecognizer;
  handoffs: FakeHandoffs;
  wakeLock: FakeWakeLock;
  clock: { currentTime: EpochMs };
};

/** A complete platform for Node, used by unit tests, benchmarks and the replay command. */
export async function createFakePlatform(photos: FakePhoto[] = []): Promise<FakePlatform> {
  const library = new FakePhotoLibrary(photos);
  const writer = new FakeLibraryWriter(library);
  const clock = { currentTime: FAKE_CURRENT_TIME };
  return {
    library,
    writer,
    clock,
    databaseFile: await MemoryDatabaseFile.create(),
    createLibraryAdapters: () => ({ library, writer, recoverInterruptedWrites: async () => {} }),
    recognizer: new FakeTextRecognizer(library),
    handoffs: new FakeHandoffs(),
    systemSearchIndex: null,
    launchRequests: new FakeLaunchRequestSource(),
    wakeLock: new FakeWakeLock(),
    PinMap: () => null,
    deviceLanguages: ['en-US'],
    readTextAsset: (path) => readFile(String(path), 'utf8'),
    getCurrentTime: () => clock.currentTime,
    createUuid: randomUUID,
  };
}
