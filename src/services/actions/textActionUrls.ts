import { buildLinkUrl } from '@/services/recognition/detection/linkUrl';
import { parsePhoneNumber } from '@/services/recognition/detection/phoneNumber';
import { sanitizeText } from '@/services/recognition/sanitizeLines';
import type { Coordinates } from '@/types/common';
import type { SystemHandoffs } from '@/types/system';
import type { Detection } from '@/types/textRecognizer';
import { areCoordinatesInRange } from '@/utils/coordinates';

type MapsUrlFormat = SystemHandoffs['mapsUrlFormat'];

const PIN_LABEL = 'Photo location';
/** About 10 cm. Rounding also keeps a value near 0 out of exponent notation. */
const COORDINATE_DECIMALS = 6;

function buildPhoneUrl(value: string): string | null {
  const phone = parsePhoneNumber(value);
  if (!phone) return null;
  // A comma is a pause to the dialers of both platforms, which then send the extension as tones.
  return phone.extension ? `tel:${phone.number},${phone.extension}` : `tel:${phone.number}`;
}

function buildAddressUrl(address: string, format: MapsUrlFormat): string {
  // encodeURIComponent leaves parentheses, which delimit a label in a geo: query.
  const query = encodeURIComponent(address).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return format === 'apple' ? `https://maps.apple.com/?address=${query}` : `geo:0,0?q=${query}`;
}

/** Returns null if `value` is not a valid item of its kind. */
export function buildDetectedItemUrl(
  item: Pick<Detection, 'kind' | 'value'>,
  format: MapsUrlFormat,
): string | null {
  const value = sanitizeText(item.value);
  switch (item.kind) {
    case 'phone':
      return buildPhoneUrl(value);
    case 'link':
      return buildLinkUrl(value);
    case 'address':
      return value === '' ? null : buildAddressUrl(value, format);
  }
}

/** Returns null if the coordinates are out of range. */
export function buildCoordinatesUrl(
  coordinates: Coordinates,
  format: MapsUrlFormat,
): string | null {
  if (!areCoordinatesInRange(coordinates)) return null;
  const position = [coordinates.latitude, coordinates.longitude]
    .map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMALS)))
    .join(',');
  return format === 'apple'
    ? `https://maps.apple.com/?ll=${position}&q=${encodeURIComponent(PIN_LABEL)}`
    : `geo:${position}?q=${position}`;
}
