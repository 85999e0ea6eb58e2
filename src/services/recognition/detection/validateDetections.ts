import type { Detection } from '@/types/textRecognizer';

import { sanitizeText } from '../sanitizeLines';
import { buildLinkUrl } from './linkUrl';
import { isPlausiblePhone } from './phoneContext';
import { parsePhoneNumber } from './phoneNumber';

const LETTER = /\p{L}/u;
const ADDRESS_SEPARATORS = /[ ,.]/g;
const OPTIONAL_URL_PARTS = /^https?:\/\/(?:www\.)?|\/$/g;

function hasValidRange({ start, end }: Detection, text: string): boolean {
  const hasIntegerOffsets = Number.isInteger(start) && Number.isInteger(end);
  return hasIntegerOffsets && start >= 0 && start < end && end <= text.length;
}

function sanitizeDetection({ kind, value, start, end }: Detection): Detection {
  const singleLineValue = kind === 'address' ? value.trim().replace(/,?\n/g, ', ') : value;
  return { kind, value: sanitizeText(singleLineValue), start, end };
}

/** A value that is equal for every spelling of one item, or null if the item is invalid. */
function getCanonicalValue(detection: Detection, text: string): string | null {
  const { kind, value } = detection;
  switch (kind) {
    case 'phone': {
      const phone = parsePhoneNumber(value);
      if (!phone || !isPlausiblePhone(phone, detection, text)) return null;
      return `${phone.number},${phone.extension ?? ''}`;
    }
    case 'link':
      return buildLinkUrl(value)?.replace(OPTIONAL_URL_PARTS, '') ?? null;
    case 'address':
      return LETTER.test(value) ? value.toLowerCase().replace(ADDRESS_SEPARATORS, '') : null;
  }
}

/** Returns the valid detections in text order, each item once. */
export function validateDetections(detections: Detection[], text: string): Detection[] {
  const candidates = detections
    .filter((detection) => hasValidRange(detection, text))
    .map(sanitizeDetection)
    .sort((first, second) => first.start - second.start || second.end - first.end);

  const detectionsByValue = new Map<string, Detection>();
  let previousEnd = 0;
  for (const candidate of candidates) {
    // Digits inside a link or an address are not an item of their own.
    if (candidate.end <= previousEnd) continue;
    const canonicalValue = getCanonicalValue(candidate, text);
    if (!canonicalValue) continue;
    previousEnd = candidate.end;
    if (!detectionsByValue.has(canonicalValue)) detectionsByValue.set(canonicalValue, candidate);
  }
  return [...detectionsByValue.values()];
}
