import { Asset } from 'expo-asset';

import type { LibraryAdapters, PlatformServices } from '@/types/platformServices';

import { LocalPinMap } from './LocalPinMap';

/** The services that differ between scenario mode and interactive mode. */
type ModeServices = Pick<LibraryAdapters, 'library' | 'writer'> &
  Pick<
    PlatformServices,
    | 'databaseFile'
    | 'recognizer'
    | 'handoffs'
    | 'systemSearchIndex'
    | 'launchRequests'
    | 'wakeLock'
    | 'getCurrentTime'
  >;

async function readTextAsset(assetModule: number | string): Promise<string> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.text();
}

export function createBrowserPlatform({
  library,
  writer,
  ...services
}: ModeServices): PlatformServices {
  return {
    ...services,
    createLibraryAdapters: () => ({ library, writer, recoverInterruptedWrites: async () => {} }),
    PinMap: LocalPinMap,
    deviceLanguages: [...navigator.languages],
    readTextAsset,
    createUuid: () => crypto.randomUUID(),
  };
}
