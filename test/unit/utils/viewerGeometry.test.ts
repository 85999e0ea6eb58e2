import { expect, test } from 'vitest';

import { findNearestBoxIndex } from '@/utils/viewerGeometry';

const PHOTO_SIZE = { width: 200, height: 100 };
const BOXES = [
  { x: 0.1, y: 0.1, w: 0.4, h: 0.1 },
  { x: 0.1, y: 0.3, w: 0.4, h: 0.1 },
];

test.each([
  ['inside a box', { x: 50, y: 15 }, 0],
  ['between two boxes', { x: 50, y: 27 }, 1],
  ['beyond maxDistance', { x: 150, y: 15 }, -1],
])('a point %s', (_name, point, expectedIndex) => {
  expect(findNearestBoxIndex(BOXES, PHOTO_SIZE, point, 22)).toBe(expectedIndex);
});
