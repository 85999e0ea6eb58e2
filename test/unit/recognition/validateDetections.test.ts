import { describe, expect, test } from 'vitest';

import { validateDetections } from '@/services/recognition/detection/validateDetections';
import type { DetectedItemKind } from '@/types/textRecognizer';

/** Brackets in `markedText` enclose the matches of the platform's detector. */
function listValidValues(kind: DetectedItemKind, markedText: string) {
  const detections = [...markedText.matchAll(/\[([^\]]*)\]/g)].map((match, index) => {
    const start = match.index - 2 * index;
    return { kind, value: match[1], start, end: start + match[1].length };
  });
  return validateDetections(detections, markedText.replace(/[[\]]/g, '')).map(
    (detection) => detection.value,
  );
}

describe('phone numbers', () => {
  test.each([
    '[(415) 555-0132]',
    '[415.555.0132]',
    '[555-0132]',
    '[03-60571377]',
    '[+14155550132]',
    '[+44 (0)20 7946 0958]',
    '[01.23.45.67.89]',
    '[01 23 45 67 89]',
    '[030/123456]',
    '[415-555-0132 ext. 12]',
    '[٠٥٠ ١٢٣ ٤٥٦٧]',
    'Tel: [0360571377]',
    'TEL NO. [0360571377]',
    'Tél. [0123456789]',
    'T: [0360571377]',
    '電話[0312345678]',
    'Phone\n[0360571377]',
    'call me on [07700900123]',
    'Call [116 123]',
    'Tel: [91234-5678]',
    'Order online or on [020 7946 0958]',
    'GST 002017808384 Tel [0360571377]',
    'To order [020 7946 0958]',
    'Phone order: [415-555-0132]',
    'Lost card: [1-800-555-0132]',
    'Pay your bill: [(415) 555-0132]',
    '[07700900123]',
    '[13800138000]',
    'Telefoon [0201234567]',
    'Telefonnummer: [0301234567]',
    'Tfno. [912345678]',
    'Portable [0612345678]',
    'T [0360571377]',
    'ＴＥＬ：[0312345678]',
    '℡[0312345678]',
    'फ़ोन [9876543210]',
    'Tel [0664/123/4567]',
  ])('accepts %j', (markedText) => {
    expect(listValidValues('phone', markedText)).toHaveLength(1);
  });

  test.each([
    '[28/03/2018]',
    '[28.03.2018]',
    '[03-28-18]',
    '[2018-03-28]',
    '[2018-03-28 10]:36',
    '[002 28/03/2018 10]:36',
    'Call before [28.03.2018]',
    '[2019-2024]',
    'Open [9.00-17.30]',
    '[12345.67]',
    '[+123456.78]',
    '[1.234.567,89]',
    'Rp [1.250.000]',
    '[0025679 24.00]',
    '[28.30 1.70]',
    '[0360571377]',
    '[00518087100028]',
    'Tax Invoice No : [005-1808-7100]',
    'Order #[112-4455-9981]',
    'Tel 03-60571377 GST [002017808384]',
    'Tel 03-60571377\n[002017808384]',
    'Hotel [20241187]',
    'Tel 555-0132, since [1998]',
    '[4111 1111 1111 1111]',
    '[192.168.100.254]',
    'CA [94103-1234]',
    '[44300]',
    '[020 7946\n0958]',
    'Dial [*21*5550132#]',
    'Invoice No：[0123-456789]',
    'Order [13800138000]',
    'Photo order [112-4455-9981]',
    '[3782 822463 10005]',
    '[2018/123/4567]',
  ])('rejects %j', (markedText) => {
    expect(listValidValues('phone', markedText)).toEqual([]);
  });

  test('applies one label to a list of numbers', () => {
    expect(listValidValues('phone', 'Tel: [0360571377] / [0360571378]')).toEqual([
      '0360571377',
      '0360571378',
    ]);
  });

  test('keeps the first spelling of a repeated number', () => {
    expect(listValidValues('phone', '[(415) 555-0132]\n[415-555-0132]')).toEqual([
      '(415) 555-0132',
    ]);
  });
});

describe('links', () => {
  test.each([
    'https://example.com/a?b=c#d',
    'HTTP://EXAMPLE.COM',
    'www.example.co.uk',
    'example.com:8080/menu',
    'http://192.168.1.1',
    'bücher.example',
    'ana@example.com',
    'mailto:ana@example.com',
  ])('accepts %s', (link) => {
    expect(listValidValues('link', `[${link}]`)).toEqual([link]);
  });

  test.each([
    'javascript:alert(1)',
    'file:///private/index.db',
    'ftp://example.com',
    'wordlight://photo/1',
    'intent://example.com#Intent;end',
    'tel:5550132',
    'sip:ana@example.com',
    'https://bank.example@other.example',
    'https://',
    '24.00',
    'e.g',
    '999.1.1.1',
  ])('rejects %s', (link) => {
    expect(listValidValues('link', `[${link}]`)).toEqual([]);
  });

  test('ignores the scheme, the host case and a final slash in a repeat', () => {
    expect(listValidValues('link', '[www.Example.com] [http://example.com/]')).toEqual([
      'www.Example.com',
    ]);
  });

  test('keeps links whose paths differ only in case', () => {
    expect(listValidValues('link', '[example.com/aB] [example.com/Ab]')).toHaveLength(2);
  });
});

describe('addresses', () => {
  test('joins the lines of an address with commas', () => {
    expect(listValidValues('address', '[12 Mill Lane,\nLeeds\nLS1 4DY]')).toEqual([
      '12 Mill Lane, Leeds, LS1 4DY',
    ]);
  });

  test('ignores case and punctuation in a repeat', () => {
    expect(listValidValues('address', '[12 Mill Lane, Leeds] [12 MILL LANE LEEDS]')).toEqual([
      '12 Mill Lane, Leeds',
    ]);
  });

  test('rejects an address without letters', () => {
    expect(listValidValues('address', '[44300]')).toEqual([]);
  });
});

describe('ranges', () => {
  test.each([
    [-1, 5],
    [0, 12],
    [5, 5],
    [6, 2],
    [0.5, 4],
    [NaN, 4],
  ])('rejects the range %d to %d', (start, end) => {
    const detection = { kind: 'link' as const, value: 'example.com', start, end };

    expect(validateDetections([detection], 'example.com')).toEqual([]);
  });

  test('drops a phone number inside a link', () => {
    const text = 'example.com/415-555-0132';
    const phone = { kind: 'phone' as const, value: '415-555-0132', start: 12, end: 24 };
    const link = { kind: 'link' as const, value: text, start: 0, end: 24 };

    expect(validateDetections([phone, link], text)).toEqual([link]);
  });
});
