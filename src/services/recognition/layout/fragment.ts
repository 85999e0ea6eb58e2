import type { RecognizedLine } from '@/types/textRecognizer';

/** A recognized line in layout space, where both axes have the same unit: the image height. */
export type Fragment = {
  line: RecognizedLine;
  centerX: number;
  centerY: number;
  width: number;
  height: number;
};

// Hebrew, Arabic, Syriac, Thaana and their presentation forms.
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /\p{L}/u;

export function createFragment(line: RecognizedLine, aspectRatio: number): Fragment {
  return {
    line,
    centerX: (line.x + line.w / 2) * aspectRatio,
    centerY: line.y + line.h / 2,
    width: line.w * aspectRatio,
    height: line.h,
  };
}

/** Negative if the fragments overlap on the x axis. */
export function getHorizontalGap(first: Fragment, second: Fragment): number {
  return Math.abs(first.centerX - second.centerX) - (first.width + second.width) / 2;
}

export function sortTopToBottom(fragments: Fragment[]): Fragment[] {
  return [...fragments].sort((first, second) => first.centerY - second.centerY);
}

/** True if at least half of the fragments with letters are in a right-to-left script. */
export function isRightToLeft(fragments: Fragment[]): boolean {
  const countMatches = (pattern: RegExp): number =>
    fragments.filter((fragment) => pattern.test(fragment.line.text)).length;
  const rightToLeftCount = countMatches(RIGHT_TO_LEFT_CHARACTER);
  return rightToLeftCount > 0 && rightToLeftCount >= countMatches(LETTER) / 2;
}
