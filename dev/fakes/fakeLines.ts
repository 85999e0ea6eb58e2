import { getOverlapHeight, getOverlapWidth } from '@/services/recognition/boxes';
import type { NormalizedBox } from '@/types/common';
import type { RecognizedLine } from '@/types/textRecognizer';

const MAX_LINE_PITCH = 0.08;

/** Gives each plain string a box, from top to bottom in one centred column. */
export function layOutLines(lines: (string | RecognizedLine)[]): RecognizedLine[] {
  const pitch = Math.min(MAX_LINE_PITCH, 0.8 / lines.length);
  const top = (1 - pitch * lines.length) / 2;
  return lines.map((line, index) =>
    typeof line === 'string'
      ? { text: line, x: 0.1, y: top + index * pitch, w: 0.8, h: pitch * 0.7, confidence: 0.95 }
      : line,
  );
}

/** The parts of `lines` inside `region`, with boxes relative to it. Characters are equally wide. */
export function cropLines(lines: RecognizedLine[], region: NormalizedBox): RecognizedLine[] {
  return lines.flatMap((line) => {
    const width = getOverlapWidth(line, region);
    const height = getOverlapHeight(line, region);
    if (width <= 0 || height <= 0) return [];

    const left = Math.max(line.x, region.x);
    const characters = [...line.text];
    const getCharacterIndex = (x: number): number =>
      Math.round(((x - line.x) / line.w) * characters.length);
    return {
      ...line,
      text: characters.slice(getCharacterIndex(left), getCharacterIndex(left + width)).join(''),
      x: (left - region.x) / region.w,
      y: Math.max(line.y - region.y, 0) / region.h,
      w: width / region.w,
      h: height / region.h,
    };
  });
}
