/** Both parts hold ASCII digits only, except that `number` may start with "+". */
export type PhoneNumber = { number: string; extension: string | null };

/** The E.164 maximum. */
const MAX_DIGIT_COUNT = 15;
const MIN_DIGIT_COUNT = 3;

// Arabic, Persian, nine Indic scripts, Thai, Lao, Tibetan, Myanmar and Khmer.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
];
const NON_ASCII_CHARACTERS = /[^ -~]/g;
// Recognizers often read a hyphen in Japanese text as the long vowel mark U+30FC.
const DASHES = /[\u2010-\u2015\u2212\u30fc]/g;
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const EXTENSION = /(?:;ext=|extension|extn?|x|poste|内線|转|[;#])[.: ]*(\d{1,6})\)?$/i;
/** The one-tap form of a meeting invitation: "+1 669 555 0133,,81234567890#". */
const CONFERENCE_CODE = /,{2,}(\d{1,12})#?$/;
/** The trunk prefix in "+44 (0)20" or "0044 (0)20" is not dialled after a country code. */
const TRUNK_PREFIX = /^(\(?(?:\+|00) ?\(?\d{1,3}\)?[ .-]*)\( ?0 ?\)/;
const DIGITS_AND_SEPARATORS = /^\(?\+?[\d ()./·•-]+,? ?\(?$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Converts the digits, dashes and full-width forms of any script to ASCII. */
export function normalizePhoneText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(FORMAT_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(NON_ASCII_CHARACTERS, toAsciiDigit)
    .trim();
}

/** Returns null if `text` cannot be dialled. Service codes with "*" or "#" are rejected. */
export function parsePhoneNumber(text: string): PhoneNumber | null {
  const normalizedText = normalizePhoneText(text);
  const extensionMatch = EXTENSION.exec(normalizedText) ?? CONFERENCE_CODE.exec(normalizedText);
  const numberText = normalizedText.slice(0, extensionMatch?.index);
  if (!DIGITS_AND_SEPARATORS.test(numberText)) return null;

  const isInternational = numberText.includes('+');
  const digits = numberText.replace(TRUNK_PREFIX, '$1').replace(/\D/g, '');
  if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) return null;
  return {
    number: isInternational ? `+${digits}` : digits,
    extension: extensionMatch?.[1] ?? null,
  };
}
