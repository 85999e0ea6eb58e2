import type { NormalizedBox } from '@/types/common';

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/**
 * Returns the index of the box nearest to `point`, or -1 if none is within `maxDistance`.
 * `point` and `maxDistance` are in the units of `photoSize`.
 */
export function findNearestBoxIndex(
  boxes: NormalizedBox[],
  photoSize: Size,
  point: Point,
  maxDistance: number,
): number {
  const { width, height } = photoSize;
  let nearestIndex = -1;
  let nearestDistance = maxDistance;
  boxes.forEach((box, index) => {
    const distanceX = Math.max(box.x * width - point.x, 0, point.x - (box.x + box.w) * width);
    const distanceY = Math.max(box.y * height - point.y, 0, point.y - (box.y + box.h) * height);
    const distance = Math.hypot(distanceX, distanceY);
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  });
  return nearestIndex;
}
