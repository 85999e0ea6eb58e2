/** The values of `AssetWriteResult.failReason`. Each is shown for a group of one or more photos. */
export const WRITE_FAIL_REASONS = {
  inaccessible: 'No longer in your library, or not shared with Wordlight.',
  refused: 'The photo library refused the change.',
  keywordsUnsupported: 'This device can’t add keywords to photos. Create an album instead.',
} as const;
