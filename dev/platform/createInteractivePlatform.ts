import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/types/common';
import type { DatabaseFile } from '@/types/database';
import type { PlatformServices } from '@/types/platformServices';

import { FakeLaunchRequestSource } from '../fakes/FakeLaunchRequestSource';
import { FakeLibraryWriter } from '../fakes/FakeLibraryWriter';
import { FakeSystemSearchIndex } from '../fakes/FakeSystemSearchIndex';
import { FakeWakeLock } from '../fakes/FakeWakeLock';
import { PersistentPhotoLibrary } from '../library/PersistentPhotoLibrary';
import { clearStoredPhotos } from '../library/photoStorage';
import { TesseractTextRecognizer } from '../recognition/TesseractTextRecognizer';
import { storeSamplePhotos } from '../samples/storeSamplePhotos';
import { BrowserHandoffs } from './BrowserHandoffs';
import { createBrowserPlatform } from './createBrowserPlatform';
import { DEVICE_PROFILES } from './deviceProfiles';
import { createDeviceSettingsStore, type DeviceSettingsStore } from './deviceSettingsStore';

/** The parts of the platform that the dev panel controls. */
export type SimulatedDevice = {
  settings: DeviceSettingsStore;
  library: PersistentPhotoLibrary;
  launchRequests: FakeLaunchRequestSource;
  /** `messages` is oldest first. */
  handoffLog: ReadonlyStore<{ messages: string[] }>;
};

export async function createInteractivePlatform(
  databaseFile: DatabaseFile,
): Promise<{ services: PlatformServices; device: SimulatedDevice }> {
  const settings = createDeviceSettingsStore();
  // A reset only restores the default settings. Data is deleted here, while the index is closed.
  if (!settings.getState().isInitialized) {
    await Promise.all([databaseFile.delete(), clearStoredPhotos()]);
    await storeSamplePhotos();
    settings.setState({ isInitialized: true });
  }

  const handoffLog = createStore<{ messages: string[] }>(() => ({ messages: [] }));
  function logHandoff(message: string): void {
    handoffLog.setState(({ messages }) => ({ messages: [...messages, message] }));
  }

  const library = new PersistentPhotoLibrary(settings, logHandoff);
  await library.loadPhotos();

  const profile = DEVICE_PROFILES[settings.getState().profileName];
  const writer = new FakeLibraryWriter(library);
  writer.capabilities = profile.capabilities;
  const handoffs = new BrowserHandoffs(logHandoff);
  handoffs.mapsUrlFormat = profile.mapsUrlFormat;
  handoffs.canOpenSinglePhoto = profile.canOpenSinglePhoto;

  const launchRequests = new FakeLaunchRequestSource();
  const services = createBrowserPlatform({
    databaseFile,
    library,
    writer,
    handoffs,
    recognizer: new TesseractTextRecognizer(library),
    systemSearchIndex: profile.hasSystemSearch ? new FakeSystemSearchIndex() : null,
    launchRequests: {
      subscribe: (listener) => launchRequests.subscribe(listener),
      returnToSender: async () => logHandoff('Would return to the app that shared the image'),
    },
    wakeLock: new FakeWakeLock(),
    getCurrentTime: () => Date.now(),
  });
  return { services, device: { settings, library, launchRequests, handoffLog } };
}
