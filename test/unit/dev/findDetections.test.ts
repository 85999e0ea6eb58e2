import { expect, test } from 'vitest';

import { findDetections } from '../../../dev/recognition/findDetections';

test.each([
  ['phone', '(202) 555-0142', '(202) 555-0142'],
  ['phone', '03-60571377', '03-60571377'],
  ['phone', '+44 20 7946 0958', '+44 20 7946 0958'],
  ['link', 'pay.example.com/2025550142', 'https://pay.example.com/2025550142'],
  ['link', 'hello@example.com', 'mailto:hello@example.com'],
  ['address', '12 Quay Street', '12 Quay Street'],
  ['address', '820 Warehouse Way\nPortland, OR 97217', '820 Warehouse Way, Portland, OR 97217'],
])('detects the %s %j once, with its range', (kind, source, value) => {
  const prefix = 'Harbour Cafe\nContact: ';

  expect(findDetections(`${prefix}${source}\nThank you`)).toEqual([
    { kind, value, start: prefix.length, end: prefix.length + source.length },
  ]);
});

test.each(['2026-03-15 12:30', 'TOTAL 1,210.70', 'Invoice 2481'])(
  'detects nothing in %j',
  (text) => {
    expect(findDetections(text)).toEqual([]);
  },
);
