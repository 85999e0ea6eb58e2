import { describe, expect, test } from 'vitest';

import { createHighlighter } from '@/services/search/highlights';
import { createSnippet } from '@/services/search/snippets';

function bracketRanges(text, ranges) {
  return ranges.reduceRight(
    (result, { start, end }) =>
      `${result.slice(0, start)}[${result.slice(start, end)}]${result.slice(end)}`,
    text,
  );
}

describe('highlights', () => {
  test.each([
    ['rec', '[REC]EIPT and [rec]ord'],
    ['strasse', 'Große [Straße] 5'],
    ['gros', '[Groß]e'],
    ['office', 'ﬁrst [oﬃce]'],
    ['cafe', 'the\u0301 [cafe\u0301] noir'],
    ['pizza', '👨‍👩‍👧 ❤️ [pizza] 🍕'],
    ['שלום', 'אָמַר [שָׁלוֹם] לך'],
    ['مدرسة', 'فِي [مَدْرَسَةٌ] كبيرة'],
    ['火车', '𠮷上海[火 车]站'],
    ['ガス', 'ﾊﾟﾝ[ｶﾞｽ]代'],
    ['영ㅅ', '카드[영수]증'],
    ['boarding pass', 'a [boarding\npass]'],
    ['total', 'Subtotal [Total]'],
    ['tea+milk-sugar', '[milk] [tea] sugar'],
    ['pay|payment', '[payment]'],
    ['"W-2"', 'W 2 or [W-2]'],
    ['rechnung', 'Strom[rechnung]'],
    ['w2', 'Form [W-2]'],
    ['wifi', '[Wi-Fi] Password'],
    ['invoice', 'Größe [Inv0ice] 7'],
    ['summary', 'GST [Sunmary] 6%'],
    ['hardware warranty', '[Hardware] store [warranty]'],
    ['invoice|ticket', '[invoice] picket'],
    ['1.20', 'Table 1 2024 [1.20]'],
    ['-total', 'total'],
    ['', 'total'],
  ])('%j marks %j', (query, expected) => {
    const text = expected.replace(/[[\]]/g, '');

    expect(bracketRanges(text, createHighlighter(query)(text))).toBe(expected);
  });
});

describe('snippets', () => {
  test.each([
    [
      'starts at the line of the first highlight',
      'total',
      'Milk\nSum total\n1.20',
      'Sum [total] 1.20',
    ],
    [
      'keeps only the nearest whole words of a long line',
      'come',
      'Thank you and please come',
      '…please [come]',
    ],
    [
      'keeps three characters of unspaced text',
      '火车',
      '欢迎各位旅客朋友来到上海虹桥火车站',
      '…海虹桥[火车]站',
    ],
    ['starts at the top without a query', '', 'Milk\nBread', 'Milk Bread'],
    ['is not cut inside a surrogate pair', 'a', `a${'😀'.repeat(70)}`, `[a]${'😀'.repeat(63)}…`],
  ])('a snippet %s', (_rule, query, text, expected) => {
    const snippet = createSnippet(text, createHighlighter(query)(text));

    expect(bracketRanges(snippet.text, snippet.highlights)).toBe(expected);
  });
});
