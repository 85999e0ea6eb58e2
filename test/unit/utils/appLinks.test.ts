import { expect, test } from 'vitest';

import { parseAppLink } from '@/utils/appLinks';

test.each([
  ['wordlight://search?q=receipt%2Btotal', 'receipt+total'],
  ['wordlight://search?q=receipt+total', 'receipt+total'],
  ['wordlight://search/?source=x&q=caf%C3%A9%20bill#top', 'café bill'],
  ['WORDLIGHT:///search?q=a|b', 'a|b'],
  ['wordlight://search?q=50%', '50%'],
  ['wordlight://search', ''],
])('%s is a search for "%s"', (url, query) => {
  expect(parseAppLink(url)).toEqual({ type: 'search', query });
});

test.each([
  ['wordlight://photo/ph%3A%2F%2FAB-12%2FL0%2F001', 'ph://AB-12/L0/001'],
  ['wordlight://photo/ph://AB-12/L0/001', 'ph://AB-12/L0/001'],
])('%s opens the photo %s', (url, assetId) => {
  expect(parseAppLink(url)).toEqual({ type: 'photo', assetId });
});

test.each([
  'wordlight://photo',
  'wordlight://photo/%E0%A4',
  'wordlight://extract?uri=file:///photo.jpg',
  'wordlight://searching?q=a',
  'https://example.com/search?q=a',
])('%s is ignored', (url) => {
  expect(parseAppLink(url)).toBeNull();
});
