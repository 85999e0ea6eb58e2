/**
 * Characters that XML forbids, and invisible ones that come along with pasted text. ZWJ and ZWNJ
 * are not listed, because emoji and Persian spelling depend on them.
 */
const IGNORED_CHARACTERS =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF\uFFFE\uFFFF\p{Cs}]|(?!\s)\p{Cc}/gu;

/** The iOS keyboard types curly quotes where other keyboards type straight ones. */
const CURLY_SINGLE_QUOTES = /[\u2018\u2019]/g;
const CURLY_DOUBLE_QUOTES = /[\u201C\u201D]/g;
const EMOJI_VARIATION_SELECTORS = /\uFE0E|\uFE0F/g;

/** Returns the form in which a keyword or album title is validated and stored. */
export function normalizeLabel(label: string): string {
  return label.replace(IGNORED_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Equal for labels that differ only in letter case, character width, quote or emoji style. */
export function foldLabel(label: string): string {
  return normalizeLabel(label)
    .normalize('NFKC')
    .replace(CURLY_SINGLE_QUOTES, "'")
    .replace(CURLY_DOUBLE_QUOTES, '"')
    .replace(EMOJI_VARIATION_SELECTORS, '')
    .toLowerCase();
}
