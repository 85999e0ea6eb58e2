import type { Coordinates } from '@/types/common';

/** False for NaN too. */
export function areCoordinatesInRange({ latitude, longitude }: Coordinates): boolean {
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
}
