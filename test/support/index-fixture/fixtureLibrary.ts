import { createPhoto, getTimeDaysAgo } from '../photoFixtures';

export const FIXTURE_LINK = 'https://example.com/menu';

/** The library that the saved index describes, newest first. */
export const FIXTURE_PHOTOS = [
  createPhoto('menu', {
    lines: ['Café Müller', 'Total 12.50', FIXTURE_LINK],
    coordinates: { latitude: 52.52, longitude: 13.405 },
  }),
  createPhoto('sign', { lines: ['東京駅'] }),
  createPhoto('beach', { lines: [] }),
  createPhoto('edited', { lines: ['Boarding pass'], modifiedAt: getTimeDaysAgo(0) }),
  createPhoto('hidden', { lines: ['Stationery invoice'] }),
  createPhoto('cloud', { recognitionError: 'cloud-only' }),
  createPhoto('queued', { lines: ['Parking permit'] }),
  createPhoto('out-of-scope'),
].map((photo, index) => ({ ...photo, createdAt: getTimeDaysAgo(index + 1) }));

/** Relative to the repository root. */
export function getFixturePath(formatVersion: number) {
  return `test/support/index-fixture/index-v${formatVersion}.sqlite`;
}
