import type { AssetWriteResult } from '@/types/libraryWriter';

/** Returns the same result for each of `assetIds`. A null `failReason` means success. */
export function createWriteResults(
  assetIds: string[],
  failReason: string | null,
): AssetWriteResult[] {
  return assetIds.map((assetId) => ({ assetId, failReason }));
}
