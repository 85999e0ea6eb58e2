/** `confidence` is tesseract's, from 0 to 100. */
type ScoredText = { text: string; confidence: number };

const MIN_WORD_LENGTH = 3;
const MIN_WORD_CONFIDENCE = 80;
const MIN_LINE_CONFIDENCE = 60;
const ADJACENT_ALPHANUMERICS = /[\p{L}\p{N}]{2}/u;

/** False for the noise that tesseract reads in textures such as wood grain and foliage. */
export function isConfidentLine(line: ScoredText & { words: ScoredText[] }): boolean {
  const hasConfidentWord = line.words.some(
    (word) => word.text.length >= MIN_WORD_LENGTH && word.confidence >= MIN_WORD_CONFIDENCE,
  );
  return (
    hasConfidentWord ||
    (line.confidence >= MIN_LINE_CONFIDENCE && ADJACENT_ALPHANUMERICS.test(line.text))
  );
}
