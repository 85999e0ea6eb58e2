import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readTextAsset(assetModule: number | string): Promise<string> {
  // In a release build this uses no network: it resolves or copies the bundled file.
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  if (!asset.localUri) throw new Error(`Asset "${asset.name}" has no localUri`);
  return new File(asset.localUri).text();
}
