import { describe, expect, test } from 'vitest';

import { getOutcome, runSearch, scanTexts } from './searchFixtures';

// Each case is [query, photo text, expected outcome], in a library of that one photo.
const CASES_BY_RULE = {
  folding: [
    ['oeuvre', 'ŒUVRE', 'match'],
    ['office', 'oﬃce', 'match'],
    ['lodz', 'Łódź', 'match'],
    ['kobenhavn', 'KØBENHAVN', 'match'],
    ['istanbul', 'İSTANBUL', 'match'],
    ['gross', 'GROẞ', 'match'],
    ['елка', 'Ёлка', 'match'],
    ['مدرسة', 'مَدْرَسَة', 'match'],
    ['احمد', 'أحمـــد', 'match'],
    ['שלום', 'שָׁלוֹם', 'match'],
    ['ガス', 'ｶﾞｽ料金', 'match'],
    ['"acme"', 'Acme™', 'match'],
    ['かき', 'かぎ', 'none'],
    ['कम', 'काम', 'none'],
  ],
  'typed and pasted forms': [
    ['cafe\u0301', 'Café', 'match'],
    ['영수증'.normalize('NFD'), '영수증', 'match'],
    ['ｒｅｃｅｉｐｔ＋ｔｏｔａｌ', 'total of the receipt', 'match'],
    ['invoice｜ticket', 'ticket', 'match'],
    ['receipt－total', 'receipt total', 'none'],
    ['receipt – total', 'receipt', 'match'],
    ['"W‑2"', 'Form W–2', 'match'],
    ['„W-2“', 'Form W-2', 'match'],
    ['«\u00a0W-2\u00a0»', 'Form W-2', 'match'],
    ['boarding\u00a0pass', 'boarding pass', 'match'],
    ['\u202arec\u200bei\u00adpt\u202c\n', 'receipt', 'match'],
    ['٢٠٢٤', 'Year 2024', 'match'],
    ['2024', 'वर्ष २०२४', 'match'],
    ['"receipt', 'receipts', 'match'],
    ['pizza 🍕', 'pizza', 'match'],
  ],
  'unspaced scripts': [
    ['수증', '카드영수증', 'match'],
    ['영ㅅ', '영수증', 'match'],
    ['영숮', '영수증', 'close'],
    ['영수즈', '영수증', 'close'],
    ['하', '한국', 'none'],
    ['iphone', '苹果iPhone手机', 'match'],
    ['𠮷野', '𠮷野家', 'match'],
  ],
  operators: [
    ['tea+-milk', 'tea', 'match'],
    ['tea-+milk', 'tea', 'none'],
    ['-tea|milk', 'tea milk', 'match'],
    ['-tea+milk', 'tea milk', 'none'],
    ['"c++"', 'C++ primer', 'match'],
    ['"c++"', 'Grade C+', 'none'],
    ['"+49 30"', 'Tel. +49 30 1234', 'match'],
    ['"W-2"', 'Form W 2', 'none'],
    ['form-"W-2"', 'Form W 2', 'match'],
    ['invoice-paid', 'Inv0ice paid', 'none'],
    ['invoice-paid', 'Inv0ice unpaid', 'close'],
    ['invoice+no', 'No Inv0ice', 'close'],
    ['invoice+no', 'Inv0ice', 'none'],
    ['ab|invoice', 'Inv0ice', 'close'],
    ['"invoice"', 'Inv0ice', 'none'],
    ['"tax invoice"', 'invoice tax', 'none'],
    ['"tax" invoice', 'Inv0ice with tax', 'close'],
  ],
  'lost and added gaps': [
    ['hon', 'phone', 'close'],
    ['ho', 'phone', 'none'],
    ['john little', 'JOHNLITTLE', 'close'],
    ['sale', 'S A L E', 'close'],
    ['w2', 'Form W-2', 'close'],
    ['h&m', 'HM store', 'close'],
    ['w2+invoice', 'Inv0ice W-2', 'close'],
    ['12', '1.2', 'none'],
    ['dean', 'made and', 'none'],
    ['ikea,receipt', 'receipt from IKEA', 'close'],
    ['发票 北京', '北京增值税发票', 'close'],
  ],
  'misread characters': [
    ['tax', 'ТАХ', 'close'],
    ['ресторан', 'PECTOPAH', 'close'],
    ['top', 'который', 'none'],
    ['time', 'tirne', 'close'],
    ['morning', 'moming', 'close'],
    ['common', 'cornrnon', 'close'],
    ['tokyo', 'TOLYO', 'close'],
    ['warranty', 'waranty', 'close'],
    ['months', 'monthhs', 'close'],
    ['квитанция', 'квитаниия', 'close'],
    ['增值税普通发票', '增值税普逋发票', 'close'],
    ['ikea receipt', 'IKEA\nshelf\nRecejpt', 'close'],
    ['card', 'cart', 'none'],
    ['ticket', 'pocket', 'none'],
  ],
  numbers: [
    ['35.00', 'RM35.00', 'close'],
    ['35.00', 'Paid 3500', 'close'],
    ['35.00', '135.00', 'none'],
    ['total 1.20', 'Total 1 2024', 'none'],
    ['1,20 €', '1,205', 'none'],
    ['28.03.20', '28.03.2018', 'match'],
    ['2024', 'FY2024', 'close'],
    ['2024', '120245', 'none'],
    ['345678', '1234567890', 'close'],
    ['20241187', '2024187', 'none'],
    ['20241187', '202411887', 'none'],
    ['20241187', '2024118 x', 'none'],
  ],
};

describe.each(Object.entries(CASES_BY_RULE))('%s', (_rule, cases) => {
  test.each(cases)('%j on %j gives %s', async (query, text, expected) => {
    expect(await getOutcome(await scanTexts([text]), query, 'p0')).toBe(expected);
  });
});

describe('a reading with a wrong letter', () => {
  test('is close if only one photo has it', async () => {
    const app = await scanTexts(['hotel', 'hotzl']);

    expect((await runSearch(app, 'hotel')).closeIds).toEqual(['p1']);
  });

  test('is found behind many newer photos that share part of the term', async () => {
    const app = await scanTexts([...new Array(300).fill('warrior'), 'warrantv']);

    expect((await runSearch(app, 'warranty')).closeIds).toEqual(['p300']);
  });

  test('is not close if it is common in the library', async () => {
    const app = await scanTexts(['hotel', 'motel', 'motel']);

    expect((await runSearch(app, 'hotel')).closeIds).toEqual([]);
  });

  test('is close even if common when nothing else is found', async () => {
    const app = await scanTexts(['receipt', 'receipt']);

    expect((await runSearch(app, 'reciept')).closeIds).toEqual(['p0', 'p1']);
  });
});
