// The form of an asset id in expo-media-library.
const ASSET_ID_PREFIX = 'content://media/external/images/media/';

// All external volumes and their collections are views of one table, so they share row ids.
const ROW_ID_PATTERNS = [
  /^content:\/\/media\/(?!internal\/)[\w-]+\/(?:images\/media|file|downloads)\/(\d+)(?:\?.*)?$/,
  /^content:\/\/com\.android\.providers\.media\.documents\/document\/image(?::|%3A)(\d+)$/,
];

/**
 * Returns the asset id of `contentUri` if the system's own media provider serves it, else null.
 * An id inside another provider's URI is no proof: that provider chooses the bytes, and may send
 * an edited version or another image. A user prefix ("10@media") may denote another profile.
 */
export function findMediaStoreAssetId(contentUri: string): string | null {
  const rowId = ROW_ID_PATTERNS.map((pattern) => pattern.exec(contentUri)?.[1]).find(Boolean);
  return rowId ? ASSET_ID_PREFIX + rowId : null;
}
