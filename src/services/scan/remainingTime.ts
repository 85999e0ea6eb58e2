import type { EpochMs } from '@/types/common';

const MIN_SAMPLE_COUNT = 5;
const MAX_SAMPLE_COUNT = 201;

/**
 * Estimates from the intervals between the latest finished photos. The time before the first one
 * is left out, because it includes loading the recognizer's model.
 */
export class RemainingTimeEstimator {
  private readonly finishTimes: EpochMs[] = [];

  recordPhoto(finishTime: EpochMs): void {
    this.finishTimes.push(finishTime);
    if (this.finishTimes.length > MAX_SAMPLE_COUNT) this.finishTimes.shift();
  }

  estimateMs(remainingPhotoCount: number): number | null {
    if (this.finishTimes.length < MIN_SAMPLE_COUNT) return null;
    const intervalCount = this.finishTimes.length - 1;
    const elapsedMs = this.finishTimes[intervalCount] - this.finishTimes[0];
    return elapsedMs > 0 ? Math.round((elapsedMs / intervalCount) * remainingPhotoCount) : null;
  }
}
