import { unionBy } from 'es-toolkit';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

type Component = { $: { 'android:name': string; 'tools:node'?: string } };

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const SERVICE_CLASS_NAMES = [
  'backends.TransportBackendDiscovery',
  'scheduling.jobscheduling.JobInfoSchedulerService',
];
const RECEIVER_CLASS_NAMES = ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'];

function addRemovalRules(classNames: string[], components: Component[] = []): Component[] {
  const removalRules = classNames.map((className): Component => ({
    $: { 'android:name': `${TRANSPORT_PACKAGE}.${className}`, 'tools:node': 'remove' },
  }));
  return unionBy(removalRules, components, (component) => component.$['android:name']);
}

/** ML Kit has no switch for its usage reports, so this removes the components that upload them. */
const withoutMlKitTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = addRemovalRules(SERVICE_CLASS_NAMES, application.service);
    application.receiver = addRemovalRules(RECEIVER_CLASS_NAMES, application.receiver);
    return modConfig;
  });

export default withoutMlKitTelemetry;
