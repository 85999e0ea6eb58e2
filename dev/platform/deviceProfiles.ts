import type { LibraryCapabilities } from '@/types/libraryWriter';
import type { SystemHandoffs } from '@/types/system';

export type DeviceProfileName = 'ios' | 'ios-26' | 'android';

type DeviceProfile = Pick<SystemHandoffs, 'mapsUrlFormat' | 'canOpenSinglePhoto'> & {
  capabilities: LibraryCapabilities;
  hasSystemSearch: boolean;
};

/** What the device adapters report on each platform. */
export const DEVICE_PROFILES: Record<DeviceProfileName, DeviceProfile> = {
  ios: {
    capabilities: { keywords: 'library', albums: 'references' },
    mapsUrlFormat: 'apple',
    canOpenSinglePhoto: false,
    hasSystemSearch: true,
  },
  'ios-26': {
    capabilities: { keywords: 'unsupported', albums: 'references' },
    mapsUrlFormat: 'apple',
    canOpenSinglePhoto: false,
    hasSystemSearch: true,
  },
  android: {
    capabilities: { keywords: 'file', albums: 'copies' },
    mapsUrlFormat: 'geo',
    canOpenSinglePhoto: true,
    hasSystemSearch: false,
  },
};
