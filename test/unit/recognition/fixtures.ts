import type { RecognizedLine, TextRecognizer } from '@/types/textRecognizer';

/** A line in a monospaced font, with characters half as wide as they are high. */
export function createLine(text: string, x: number, y: number, h = 0.02): RecognizedLine {
  return { text, x, y, w: (text.length * h) / 2, h, confidence: 0.9 };
}

export function createRecognizer(overrides: Partial<TextRecognizer> = {}): TextRecognizer {
  return {
    concurrency: 2,
    recognize: async () => [],
    detectItems: async () => [],
    listLanguages: async () => [],
    ...overrides,
  };
}
