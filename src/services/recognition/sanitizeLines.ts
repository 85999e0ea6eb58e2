import { clamp } from 'es-toolkit';

import type { NormalizedBox } from '@/types/common';
import type { RecognizedLine } from '@/types/textRecognizer';

// With the u flag, a surrogate range matches only unpaired surrogates.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;
const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
const EMPTY_BOX: NormalizedBox = { x: 0, y: 0, w: 0, h: 0 };

/** Returns `text` as one trimmed line that encodes to valid UTF-8. */
export function sanitizeText(text: string): string {
  return text.replace(LONE_SURROGATES, '').replace(WHITESPACE_AND_CONTROLS, ' ').trim();
}

function clipBox({ x, y, w, h }: NormalizedBox): NormalizedBox {
  if (!Number.isFinite(x + y + w + h)) return EMPTY_BOX;
  const left = clamp(x, 0, 1);
  const top = clamp(y, 0, 1);
  return {
    x: left,
    y: top,
    w: clamp(w + Math.min(x, 0), 0, 1 - left),
    h: clamp(h + Math.min(y, 0), 0, 1 - top),
  };
}

/** Drops blank lines. A line with an invalid box keeps its text and gets an empty box. */
export function sanitizeLines(lines: RecognizedLine[]): RecognizedLine[] {
  const sanitizedLines: RecognizedLine[] = [];
  for (const line of lines) {
    const text = sanitizeText(line.text);
    if (text === '') continue;
    const { x, y, w, h } = clipBox(line);
    const confidence = Number.isFinite(line.confidence) ? clamp(line.confidence, 0, 1) : 0;
    const angle = Number.isFinite(line.angle) ? line.angle : undefined;
    sanitizedLines.push({ text, x, y, w, h, confidence, angle });
  }
  return sanitizedLines;
}
