import { expect, test } from 'vitest';

import { toAlbumDirectoryName } from '@/services/albums/albumDirectoryName';

test.each([
  ['Receipts 2', 'Receipts 2'],
  ['receipt+total', 'receipt+total'],
  ['invoice|ticket', 'invoice_ticket'],
  ['Café & <Tür> 旅', 'Café & _Tür_ 旅'],
  ['12/03/2026', '12_03_2026'],
  ['../../DCIM', '_._.._DCIM'],
  ['..', '__'],
  ['.nomedia', '_nomedia'],
  ['Acme Inc.', 'Acme Inc_'],
])('the title %j maps to the directory %j', (title, expected) => {
  expect(toAlbumDirectoryName(title)).toBe(expected);
});
