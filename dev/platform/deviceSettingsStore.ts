import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LibraryAccess } from '@/types/photoLibrary';

import type { DeviceProfileName } from './deviceProfiles';

export type DeviceSettings = {
  /** False until the first launch has stored the sample photos. */
  isInitialized: boolean;
  screenSize: 'phone' | 'tablet';
  profileName: DeviceProfileName;
  access: LibraryAccess;
  limitedAssetIds: string[];
  generatedPhotoCount: number;
};

export type DeviceSettingsStore = StoreApi<DeviceSettings>;

const DEFAULT_SETTINGS: DeviceSettings = {
  isInitialized: false,
  screenSize: 'phone',
  profileName: 'ios',
  access: 'undetermined',
  limitedAssetIds: [],
  generatedPhotoCount: 0,
};

/** The simulated device's settings, saved in localStorage. */
export function createDeviceSettingsStore(): DeviceSettingsStore {
  return createStore<DeviceSettings>()(
    persist(() => DEFAULT_SETTINGS, { name: 'wordlight-device' }),
  );
}
