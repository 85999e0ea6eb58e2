import { expect, test } from 'vitest';

import { UNKNOWN_DATE } from '@/utils/assetDates';
import {
  formatCoordinates,
  formatCount,
  formatPhotoTime,
  formatRemainingTime,
} from '@/utils/formatting';

test.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [15_002, '15,002 photos'],
])('a count of %i is "%s"', (count, expected) => {
  expect(formatCount(count, 'photo')).toBe(expected);
});

test.each([UNKNOWN_DATE, 1e20])('the timestamp %d is "No date"', (createdAt) => {
  expect(formatPhotoTime(createdAt)).toBe('No date');
});

test.each([
  [59_000, 'less than a minute left'],
  [5 * 60_000, 'about 5 minutes left'],
  [3 * 3_600_000, 'about 3 hours left'],
])('%i ms remaining is "%s"', (remainingMs, expected) => {
  expect(formatRemainingTime(remainingMs)).toBe(expected);
});

test('coordinates use hemisphere letters instead of signs', () => {
  expect(formatCoordinates({ latitude: -33.8568, longitude: 0 })).toBe(
    '33.85680°\u00A0S, 0.00000°\u00A0E',
  );
});
