import pTimeout from 'p-timeout';

import type { Detection, PhotoText, RecognizedLine, TextRecognizer } from '@/types/textRecognizer';

import { validateDetections } from './detection/validateDetections';
import { arrangeInReadingOrder } from './layout/readingOrder';
import { sanitizeLines } from './sanitizeLines';

export const DETECTION_TIMEOUT_MS = 10_000;

/** A detector failure costs the photo its action chips, but never its text. */
async function detectItems(recognizer: TextRecognizer, text: string): Promise<Detection[]> {
  try {
    return await pTimeout(recognizer.detectItems(text), { milliseconds: DETECTION_TIMEOUT_MS });
  } catch {
    return [];
  }
}

/**
 * Sanitizes and orders a recognizer's lines, and detects the items in them.
 * `aspectRatio` is the image's width divided by its height.
 */
export async function buildPhotoText(
  recognizer: TextRecognizer,
  recognizedLines: RecognizedLine[],
  aspectRatio = 1,
): Promise<PhotoText> {
  const lines = arrangeInReadingOrder(sanitizeLines(recognizedLines), aspectRatio);
  const text = lines.map((line) => line.text).join('\n');
  const detections = text === '' ? [] : await detectItems(recognizer, text);
  return { lines, text, detections: validateDetections(detections, text) };
}
