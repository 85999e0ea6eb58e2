import type * as MapboxSdk from '@rnmapbox/maps';

type MapboxSettings = Pick<typeof MapboxSdk, 'setAccessToken' | 'setTelemetryEnabled'>;

/** A secret token starts with "sk." and must never be sent from the app. */
const PUBLIC_TOKEN_PREFIX = 'pk.';

/**
 * Imports and configures the SDK. Without a token it rejects before the import, because a map view
 * then crashes on Android, and `setTelemetryEnabled` creates one.
 */
export async function loadMapbox<Sdk extends MapboxSettings>(
  importSdk: () => Promise<Sdk>,
  accessToken: string | undefined,
): Promise<Sdk> {
  const token = accessToken?.trim();
  if (!token?.startsWith(PUBLIC_TOKEN_PREFIX)) {
    throw new Error(`accessToken is missing or does not start with "${PUBLIC_TOKEN_PREFIX}"`);
  }
  const sdk = await importSdk();
  await sdk.setAccessToken(token);
  sdk.setTelemetryEnabled(false);
  return sdk;
}
