import indexStorage from '@modules/index-storage';
import launchIntents from '@modules/launch-intents';
import spotlight from '@modules/spotlight';
import textRecognition from '@modules/text-recognition';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as sqlite from 'expo-sqlite';
import { Platform } from 'react-native';

import type { PlatformServices } from '@/types/platformServices';

import { createDeviceDatabaseFile } from './database/databaseFile';
import { createLaunchRequestSource } from './launch/launchRequestSource';
import { createDeviceLibraryAdapters } from './library/deviceLibraryAdapters';
import { createMapboxPinMap } from './MapboxPinMap';
import { readTextAsset } from './readTextAsset';
import { createSpotlightIndex } from './spotlightIndex';
import { createDeviceHandoffs } from './systemHandoffs';
import { createDeviceTextRecognizer } from './textRecognizer';
import { deviceWakeLock } from './wakeLock';

export function createDevicePlatform(): PlatformServices {
  return {
    databaseFile: createDeviceDatabaseFile({ sqlite, indexStorage, platform: Platform.OS }),
    createLibraryAdapters: createDeviceLibraryAdapters,
    recognizer: createDeviceTextRecognizer(textRecognition),
    handoffs: createDeviceHandoffs(),
    systemSearchIndex: spotlight ? createSpotlightIndex(spotlight) : null,
    launchRequests: createLaunchRequestSource({ linking, spotlight, launchIntents }),
    wakeLock: deviceWakeLock,
    PinMap: createMapboxPinMap(Constants.expoConfig?.extra?.mapboxAccessToken),
    deviceLanguages: getLocales().map((locale) => locale.languageTag),
    readTextAsset,
    getCurrentTime: Date.now,
    createUuid: randomUUID,
  };
}
