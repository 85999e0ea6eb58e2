import { describe, expect, test } from 'vitest';

import { findMediaStoreAssetId } from '@/device/launch/mediaStoreAssetId';

const ASSET_ID = 'content://media/external/images/media/42';

describe('findMediaStoreAssetId', () => {
  test.each([
    ASSET_ID,
    `${ASSET_ID}?requireOriginal=1`,
    'content://media/external_primary/images/media/42',
    'content://media/1a2b-3c4d/images/media/42',
    'content://media/external/file/42',
    'content://media/external/downloads/42',
    'content://com.android.providers.media.documents/document/image%3A42',
  ])('identifies %s', (contentUri) => {
    expect(findMediaStoreAssetId(contentUri)).toBe(ASSET_ID);
  });

  test.each([
    ['the internal volume', 'content://media/internal/images/media/42'],
    ['a video', 'content://media/external/video/media/42'],
    ['a thumbnail', `${ASSET_ID}/thumbnail`],
    ['another profile', 'content://10@media/external/images/media/42'],
    [
      'the photo picker',
      'content://media/picker/0/com.android.providers.media.photopicker/media/42',
    ],
    ['a wrapped URI', `content://com.example.gallery/1/${encodeURIComponent(ASSET_ID)}/ORIGINAL`],
    ['the same path in another provider', 'content://media.example/external/images/media/42'],
    ['a file', 'file:///sdcard/DCIM/42'],
    ['an empty URI', ''],
  ])('returns null for %s', (_description, contentUri) => {
    expect(findMediaStoreAssetId(contentUri)).toBeNull();
  });
});
