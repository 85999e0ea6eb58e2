import { delay } from 'es-toolkit';

import type { RecognitionOptions, RecognizedLine } from '@/types/textRecognizer';

import { FakeTextRecognizer } from '../fakes/FakeTextRecognizer';

/** A fake recognizer with latency, so that a test can observe a scan in progress. */
export class DelayedTextRecognizer extends FakeTextRecognizer {
  delayMs = 0;

  override async recognize(
    assetUri: string,
    languages: string[],
    options?: RecognitionOptions,
  ): Promise<RecognizedLine[]> {
    // Browsers clamp nested timers to 4 ms, which would dominate the scan of a large library.
    if (this.delayMs > 0) await delay(this.delayMs);
    return super.recognize(assetUri, languages, options);
  }
}
