import { findPhoneNumbersInText, type CountryCode } from 'libphonenumber-js/max';
import { find as findLinks } from 'linkifyjs';

import type { Detection } from '@/types/textRecognizer';

/** The countries whose national formats are detected. International formats need no entry. */
const PHONE_COUNTRIES: CountryCode[] = ['US', 'GB', 'AU', 'MY'];

// libphonenumber-js is slow, so it only receives the lines with a run of 8 or more digits.
const PHONE_LINE_PATTERN = /^.*\d(?:[ ().-]{0,3}\d){7}.*$/gm;

const STREET_TYPES =
  'Street|St|Avenue|Ave|Road|Rd|Boulevard|Blvd|Lane|Ln|Drive|Dr|Way|Square|Place|Court|Terrace';

const ADDRESS_PATTERNS = [
  // "12 Quay Street", with an optional ", Portland, OR 97205".
  new RegExp(
    String.raw`(?<![\w.,:/-])\d{1,5}[a-z]?,? (?:(?:[a-z][a-z.'-]*|\d+(?:st|nd|rd|th)) ){1,3}` +
      String.raw`(?:${STREET_TYPES})\b(?: [NS][EW]\b)?(?:,?\s[a-z ]{2,30}, [a-z]{2} \d{5}\b)?`,
    'gi',
  ),
  // The street type comes first: "No. 31, Jalan Utama 2".
  /\b(?:No\.? ?)?\d{1,5}[a-z]?,? ?(?:Jalan|Rue|Calle)(?: [\p{L}\d/'-]+){1,4}/giu,
];

function detectLinks(text: string): Detection[] {
  return findLinks(text, { defaultProtocol: 'https' }).map(({ href, start, end }) => ({
    kind: 'link',
    value: href,
    start,
    end,
  }));
}

function detectPhoneNumbers(text: string): Detection[] {
  return [...text.matchAll(PHONE_LINE_PATTERN)].flatMap((lineMatch) => {
    const [line] = lineMatch;
    const numbers = PHONE_COUNTRIES.flatMap((country) => findPhoneNumbersInText(line, country));
    return numbers.map(({ startsAt, endsAt }) => ({
      kind: 'phone',
      value: line.slice(startsAt, endsAt),
      start: lineMatch.index + startsAt,
      end: lineMatch.index + endsAt,
    }));
  });
}

function detectAddresses(text: string): Detection[] {
  return ADDRESS_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]).map((match) => ({
    kind: 'address',
    value: match[0].replace(/,?\n/, ', '),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** The browser's equivalent of the platform data detector. The returned ranges never overlap. */
export function findDetections(text: string): Detection[] {
  const candidates = [...detectLinks(text), ...detectPhoneNumbers(text), ...detectAddresses(text)];
  const detections: Detection[] = [];
  for (const candidate of candidates) {
    const hasOverlap = detections.some(
      ({ start, end }) => candidate.start < end && start < candidate.end,
    );
    if (!hasOverlap) detections.push(candidate);
  }
  return detections.sort((first, second) => first.start - second.start);
}
