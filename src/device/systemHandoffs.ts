import androidModule, { type SystemHandoffsModule } from '@modules/system-handoffs';
import * as Clipboard from 'expo-clipboard';
import * as FileSystem from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import type { SystemHandoffs } from '@/types/system';

import { createTextDocumentSharer } from './textDocumentSharing';
import { createUrlOpener } from './urlOpener';

/** Undocumented, but iOS has no public call that opens the Photos app or one photo in it. */
const IOS_PHOTOS_APP_URL = 'photos-redirect://';

type PlatformHandoffs = Pick<
  SystemHandoffs,
  'mapsUrlFormat' | 'canOpenSinglePhoto' | 'canPlaceCalls' | 'openInPhotos'
>;

const openUrl = createUrlOpener(Linking, Platform.OS);

function createIosHandoffs(): PlatformHandoffs {
  // An iPad accepts tel: URLs even when it cannot place the call.
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return {
    mapsUrlFormat: 'apple',
    canOpenSinglePhoto: false,
    canPlaceCalls: async () => !isPad && (await Linking.canOpenURL('tel://')),
    openInPhotos: () => openUrl(IOS_PHOTOS_APP_URL),
  };
}

function createAndroidHandoffs(nativeModule: SystemHandoffsModule): PlatformHandoffs {
  return {
    mapsUrlFormat: 'geo',
    canOpenSinglePhoto: true,
    canPlaceCalls: () => nativeModule.canPlaceCalls(),
    // On Android, an asset id is the photo's content:// URI.
    openInPhotos: (assetId) => nativeModule.openPhoto(assetId),
  };
}

export function createDeviceHandoffs(): SystemHandoffs {
  return {
    ...(androidModule ? createAndroidHandoffs(androidModule) : createIosHandoffs()),
    openUrl,
    openAppSettings: () => Linking.openSettings(),
    async copyText(text) {
      await Clipboard.setStringAsync(text);
    },
    ...createTextDocumentSharer(FileSystem, Sharing),
  };
}
