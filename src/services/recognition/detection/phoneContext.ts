import type { Detection } from '@/types/textRecognizer';

import { IPV4_ADDRESS } from './linkUrl';
import { normalizePhoneText, type PhoneNumber } from './phoneNumber';

const MIN_UNLABELLED_DIGIT_COUNT = 7;
const MAX_LABEL_DISTANCE = 40;

const YEAR = '(?:19|20)\\d\\d';
const DAY_OR_MONTH = '(?:0?[1-9]|[12]\\d|3[01])';

const NON_PHONE_FORMATS = [
  // Dates, with or without a time after them: 28/03/2018, 3.28.18 10, 2018-03-28.
  /\/\d\d?\//,
  new RegExp(`^${DAY_OR_MONTH}([.-])${DAY_OR_MONTH}\\1(?:${YEAR}|\\d\\d)(?: |$)`),
  new RegExp(`^${YEAR}([.-])${DAY_OR_MONTH}\\1${DAY_OR_MONTH}(?: |$)`),
  // Opening hours: 9.00-17.30.
  /^\d\d?\.\d\d ?- ?\d\d?\.\d\d$/,
  // A price, alone or among other numbers: 0025679 24.00.
  /(?:^| )[+-]?\d+\.\d\d(?: |$)/,
  // A 15-digit card number: 3782 822463 10005.
  /^\d{4} \d{6} \d{5}$/,
];

/** No identifier is printed like this, so these override a label: "Lost card: 1-800-555-0132". */
const UNAMBIGUOUS_FORMATS = [
  /^(?:1[ .-]?)?\(\d{3}\) ?\d{3}[ .-]\d{4}$/,
  /^1[ .-]8\d\d[ .-]\d{3}[ .-]\d{4}$/,
];

/** British and Chinese mobile numbers are commonly written without separators. */
const UNSEPARATED_MOBILE_FORMAT = /^(?:07|1[3-9])\d{9}$/;

/** These are also the formats of phone numbers in some countries, so a label overrides them. */
const AMBIGUOUS_FORMATS = [
  // A date with spaces and a range of years: 28 03 2018, 2018 03 28, 2019-2024.
  new RegExp(`^${DAY_OR_MONTH} ${DAY_OR_MONTH} ${YEAR}$`),
  new RegExp(`^${YEAR} ${DAY_OR_MONTH} ${DAY_OR_MONTH}$`),
  new RegExp(`^${YEAR} ?[/-] ?${YEAR}$`),
  // An amount with thousands separators: 1.250.000.
  /^[1-9]\d?(?:[ .]\d{3})+$/,
  // An IPv4 address, a ZIP+4 code and a reference number such as 2018/123/4567.
  new RegExp(`^${IPV4_ADDRESS}\\.?$`),
  /^\d{5}-\d{4}$/,
  /\/\d+\//,
];

const PHONE_LABEL = new RegExp(
  [
    '\\b(?:t[eé]l(?:[eé](?:ph|f|p)oo?n[a-z]*)?|tlf|tfno|ph(?:one)?',
    '|mob(?:ile?|iel)?|m[oó]vil|portable|cell?(?:ulare?)?',
    '|handy|h/?p|fax|call|dial|ring (?:me|us)|text|sms|contact|hotline|helpline|careline|whatsapp',
    '|(?:my|his|her|our|new) number)(?![a-z])',
    // The initials on a business card: "T: 0360571377".
    '|(?:^| )[tmpf] ?[:.]$|^[tmpf]$',
    '|тел|電話|电话|手机|手機|携帯|전화|โทร|هاتف|تلفن|جوال|טל|फ़ोन|फोन|मोबाइल|☎|📞|📱',
  ].join(''),
  'i',
);

const IDENTIFIER_LABEL = new RegExp(
  [
    '\\b(?:inv(?:oice)?|receipt|rcpt|bill|ref(?:erence)?|trans(?:action)?|txn|slip|doc',
    '|gst|vat|tax|abn|reg|acc(?:oun)?t|card|iban|isbn|serial|s/n|sku|tracking|ticket|member',
    '|auth|approval|terminal|id|pin|ssn|password',
    // "To order" and "phone order" introduce a phone number.
    '|(?<!\\b(?:to|phone) )order)',
    // Only directly before the number: "Order online or on 020 7946 0958" has no such label.
    '[ .]*(?:no|nr|number|id|code)?[ .:;#+-]*[a-z]{0,3}[/-]?$',
  ].join(''),
  'i',
);

/** The text before `start` on its line, or the previous line if that could be a label. */
function getLabelText(text: string, start: number): string {
  const lines = text.slice(Math.max(0, start - MAX_LABEL_DISTANCE), start).split('\n');
  const sameLine = lines[lines.length - 1];
  const previousLine = lines[lines.length - 2] ?? '';
  return normalizePhoneText(sameLine === '' && !/\d/.test(previousLine) ? previousLine : sameLine);
}

/** Platform detectors also report dates, prices and receipt numbers as phone numbers. */
export function isPlausiblePhone(phone: PhoneNumber, detection: Detection, text: string): boolean {
  if (text.slice(detection.start, detection.end).includes('\n')) return false;

  const printedNumber = normalizePhoneText(detection.value);
  const matchesNumber = (format: RegExp): boolean => format.test(printedNumber);
  if (NON_PHONE_FORMATS.some(matchesNumber)) return false;
  if (UNAMBIGUOUS_FORMATS.some(matchesNumber)) return true;
  if (phone.number.startsWith('+')) return phone.number.length > MIN_UNLABELLED_DIGIT_COUNT;

  const labelText = getLabelText(text, detection.start);
  if (IDENTIFIER_LABEL.test(labelText)) return false;
  const isLongEnough = phone.number.length >= MIN_UNLABELLED_DIGIT_COUNT;
  // A label covers a list of full numbers, but a short code only if it comes first.
  if (PHONE_LABEL.test(labelText)) return isLongEnough || !/\d/.test(labelText);

  if (matchesNumber(UNSEPARATED_MOBILE_FORMAT)) return true;
  const hasSeparators = /\d\D+\d/.test(printedNumber);
  return isLongEnough && hasSeparators && !AMBIGUOUS_FORMATS.some(matchesNumber);
}
