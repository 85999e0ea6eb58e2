import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.wordlight';

// Expo's template and our libraries declare these, but the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// The "required reason" APIs that React Native, the Expo modules and SQLite call.
const REASON_CODES_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

function readMapboxAccessToken(): string | undefined {
  const accessToken = process.env.MAPBOX_ACCESS_TOKEN?.trim();
  if (!accessToken) return undefined;
  if (!accessToken.startsWith('pk.')) {
    throw new Error('MAPBOX_ACCESS_TOKEN must be a public token ("pk.…"): the app embeds it');
  }
  return accessToken;
}

export default function createAppConfig(): ExpoConfig {
  return {
    name: 'Wordlight',
    slug: 'wordlight',
    version: '1.0.0',
    scheme: 'wordlight',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: '#2563EB',
    extra: { mapboxAccessToken: readMapboxAccessToken() },
    ios: {
      bundleIdentifier: APP_ID,
      appleTeamId: process.env.APPLE_TEAM_ID || undefined,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
      infoPlist: { CoreSpotlightContinuation: true, LSApplicationQueriesSchemes: ['tel'] },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API_CATEGORY).map(
          ([category, reasonCodes]) => ({
            NSPrivacyAccessedAPIType: category,
            NSPrivacyAccessedAPITypeReasons: reasonCodes,
          }),
        ),
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: '#2563EB',
      },
    },
    plugins: [
      [
        'expo-build-properties',
        // An app built with Xcode 27 fails at launch without scene support.
        { ios: { enableSceneSupport: true }, android: { minSdkVersion: 30 } },
      ],
      [
        'expo-media-library',
        {
          photosPermission:
            'Wordlight reads the text in your photos on this device so that you can search it, and adds albums and keywords when you ask.',
          savePhotosPermission: false,
          granularPermissions: ['photo'],
          isAccessMediaLocationEnabled: true,
          preventAutomaticLimitedAccessAlert: true,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 120,
          backgroundColor: '#FFFFFF',
          dark: { image: './assets/splash-icon.png', backgroundColor: '#020617' },
        },
      ],
      // The interface is in English, and a mirrored layout would misplace the text boxes.
      ['expo-localization', { supportsRTL: false }],
      '@rnmapbox/maps',
      '@bacons/apple-targets',
      './plugins/withExtensionSharedFiles',
      './plugins/withLaunchIntents',
      './plugins/withoutAndroidBackup',
      './plugins/withoutMlKitTelemetry',
    ],
  };
}
