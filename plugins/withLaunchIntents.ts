import { unionBy } from 'es-toolkit';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

type IntentFilter = AndroidConfig.Manifest.ManifestIntentFilter;
type MetaData = AndroidConfig.Manifest.ManifestMetaData;
type Activity = AndroidConfig.Manifest.ManifestActivity & { 'meta-data'?: MetaData[] };

const TRAMPOLINE_ATTRIBUTES = {
  'android:exported': 'true',
  'android:theme': '@style/Theme.Wordlight.Trampoline',
  'android:configChanges': 'orientation|screenLayout|screenSize|smallestScreenSize|uiMode',
  // Keeps the activity out of the app's task, which a launcher shortcut would otherwise clear.
  'android:taskAffinity': '',
  'android:excludeFromRecents': 'true',
} as const;

function createIntentFilter(action: string, mimeType?: string): IntentFilter {
  return {
    action: [{ $: { 'android:name': action } }],
    category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
    data: mimeType ? [{ $: { 'android:mimeType': mimeType } }] : [],
  };
}

function createMetaData(name: string, resource: string): MetaData {
  return { $: { 'android:name': name, 'android:resource': resource } };
}

function getAndroidName(element: Activity | MetaData): string {
  return element.$['android:name'];
}

const ACTIVITIES: Activity[] = [
  {
    $: {
      'android:name': 'app.wordlight.launchintents.SearchActivity',
      'android:label': '@string/wordlight_search_action',
      ...TRAMPOLINE_ATTRIBUTES,
    },
    'intent-filter': [
      createIntentFilter('android.intent.action.SEARCH'),
      createIntentFilter('android.intent.action.PROCESS_TEXT', 'text/plain'),
    ],
    'meta-data': [createMetaData('android.app.searchable', '@xml/wordlight_searchable')],
  },
  {
    $: {
      'android:name': 'app.wordlight.launchintents.ExtractTextActivity',
      'android:label': '@string/wordlight_extract_action',
      ...TRAMPOLINE_ATTRIBUTES,
    },
    'intent-filter': [
      createIntentFilter('android.intent.action.SEND', 'image/*'),
      createIntentFilter('android.intent.action.EDIT', 'image/*'),
    ],
  },
];

/** Declares the activities and the launcher shortcut of modules/launch-intents. */
const withLaunchIntents: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = modConfig.modResults;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.activity = unionBy(application.activity ?? [], ACTIVITIES, getAndroidName);

    const mainActivity: Activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    mainActivity['meta-data'] = unionBy(
      mainActivity['meta-data'] ?? [],
      [createMetaData('android.app.shortcuts', '@xml/wordlight_shortcuts')],
      getAndroidName,
    );
    return modConfig;
  });

export default withLaunchIntents;
