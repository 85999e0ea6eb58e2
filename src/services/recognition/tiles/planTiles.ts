import { range } from 'es-toolkit';

import type { NormalizedBox } from '@/types/common';

/** Above the aspect ratio of any phone's screen, so an ordinary screenshot is read whole. */
const MAX_UNTILED_ASPECT_RATIO = 3;
const TILE_ASPECT_RATIO = 2;
/** A thin strip is planned as if it had this short side, so that it does not get tiny tiles. */
const MIN_SHORT_SIDE_PIXELS = 1000;
const MIN_OVERLAP_RATIO = 0.2;
/** A longer image gets longer tiles. */
const MAX_TILE_COUNT = 48;

/**
 * Plans overlapping regions along the long side of a scrolling screenshot or a panorama, which a
 * recognizer would scale down until its text is illegible. Returns no region for any other image.
 */
export function planTiles(width: number, height: number): NormalizedBox[] {
  const longSide = Math.max(width, height);
  const shortSide = Math.max(Math.min(width, height), MIN_SHORT_SIDE_PIXELS);
  const isSizeKnown = width > 0 && height > 0;
  if (!isSizeKnown || longSide <= shortSide * MAX_UNTILED_ASPECT_RATIO) return [];

  const strideRatio = 1 - MIN_OVERLAP_RATIO;
  const lengthInTiles = longSide / (shortSide * TILE_ASPECT_RATIO);
  const tileCount = Math.min(Math.ceil((lengthInTiles - 1) / strideRatio) + 1, MAX_TILE_COUNT);
  const tileLength = 1 / (1 + (tileCount - 1) * strideRatio);

  return range(tileCount).map((index) => {
    const offset = Math.min(index * tileLength * strideRatio, 1 - tileLength);
    return width > height
      ? { x: offset, y: 0, w: tileLength, h: 1 }
      : { x: 0, y: offset, w: 1, h: tileLength };
  });
}
