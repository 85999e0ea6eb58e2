import type { NormalizedBox } from '@/types/common';

export const FULL_IMAGE_BOX: NormalizedBox = { x: 0, y: 0, w: 1, h: 1 };

/** The length that both boxes cover on the x axis. Negative if there is a gap between them. */
export function getOverlapWidth(first: NormalizedBox, second: NormalizedBox): number {
  return Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x);
}

/** The length that both boxes cover on the y axis. Negative if there is a gap between them. */
export function getOverlapHeight(first: NormalizedBox, second: NormalizedBox): number {
  return Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y);
}

export function getUnionBox(first: NormalizedBox, second: NormalizedBox): NormalizedBox {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    w: Math.max(first.x + first.w, second.x + second.w) - x,
    h: Math.max(first.y + first.h, second.y + second.h) - y,
  };
}
