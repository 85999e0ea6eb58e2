import { uniq } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';

import { getOutcome, scanTexts } from './searchFixtures';

// Each case is [query, photo text]. All photos share one library.
const MATCH_CASES = [
  ['receipt+total', 'receipt total'],
  ['receipt-total', 'receipt'],
  ['receipt+', 'receipt'],
  ['-total+receipt', 'receipt'],
  ['invoice|ticket', 'invoice'],
  ['bill-pay', 'bill payment'],
  ['rec', 'RECEIPT'],
  ['salt AND', 'salt AND pepper'],
  ['near (door): *', 'Keep NEAR (door): *open*'],
  ['CREME BRULEE', 'Crème brûlée'],
  ['hauptstrasse', 'Hauptstraße 5'],
  ['da nang', 'Đà Nẵng'],
  ['ışık', 'IŞIK'],
  ['аптека', 'Аптека открыта'],
  ['λογαριασμός', 'ΛΟΓΑΡΙΑΣΜΟΣ'],
  ['火车', '上海虹桥火车站'],
  ['站', '上海虹桥火车站'],
  ['发票', '增 值 税 发 票'],
  ['ข้าว', 'เขากำลังกินข้าว'],
  ['Baker’s', "Baker's Corner"],
  ['boarding pass', 'boarding\npass'],
  ['"W-2"', 'Form W-2 2024'],
  ['“AB-1234-XZ”', 'S/N AB-1234-XZ'],
  ['KT58', 'KT58WPD'],
  ['35.00', 'Cash 35. 00'],
];
const CLOSE_CASES = [
  ['ab1234xz', 'S/N AB-1234-XZ'],
  ['wifi', 'Wi-Fi Password'],
  ['rechnung', 'Stromrechnung 2024'],
  ['LU12345678901234', 'LU12 3456 7890 1234'],
  ['1234.56', 'TOTAL 1,234.56'],
  ['118.35', 'Due 118.35ł'],
  ['solution', 'the solu-\ntion is'],
  ['IO4455661', 'Ref 104455661'],
  ['invoice', 'Tax Inv0ice'],
  ['summary', 'GST Sunmary'],
  ['hardware warranty', 'Hardware store\nshelf\nwarranty'],
];
const NO_RESULT_CASES = [
  ['receipt+total', 'receipt'],
  ['receipt-total', 'receipt total'],
  ['receipt - total', 'receipt total'],
  ['-total', 'receipt'],
  ['invoice|ticket+paid', 'invoice'],
  ['. -', 'receipt'],
  ['"ข้าว"', 'ข่าว'],
  ['KT58 WPD', 'KT58 ABC'],
  ['20241187', 'Invoice 20241188'],
  ['car', 'cat'],
  ['1.20', 'Table 1 2024'],
  ['"a+"', 'Grade A eggs'],
];
const OFFER_CASES = [
  ['W-2', 'Form W-2 2024'],
  ['AB-1234-XZ', 'S/N AB-1234-XZ'],
];

const TEXTS = uniq(
  [...MATCH_CASES, ...CLOSE_CASES, ...NO_RESULT_CASES, ...OFFER_CASES].map(([, text]) => text),
);
let app;

beforeAll(async () => {
  app = await scanTexts(TEXTS);
});

function getTextOutcome(query, text) {
  return getOutcome(app, query, `p${TEXTS.indexOf(text)}`);
}

test.each(MATCH_CASES)('%j matches %j', async (query, text) => {
  expect(await getTextOutcome(query, text)).toBe('match');
});

test.each(CLOSE_CASES)('%j is close to %j', async (query, text) => {
  expect(await getTextOutcome(query, text)).toBe('close');
});

test.each(NO_RESULT_CASES)('%j does not find %j', async (query, text) => {
  expect(await getTextOutcome(query, text)).toBe('none');
});

test.each(OFFER_CASES)('%j is offered in quotes for %j', async (query) => {
  expect(await app.services.search.findOfferedQuery(query)).toBe(`"${query}"`);
});
