import { describe, expect, test } from 'vitest';

import {
  findTitleConflict,
  validateAlbumTitle,
  validateKeyword,
} from '@/services/actions/resultLabels';
import { normalizeLabel } from '@/utils/labels';

const FAMILY_EMOJI = '👨\u200D👩\u200D👧\u200D👦';

function createAlbums(...titles) {
  return titles.map((title) => ({ id: `id-${title}`, title }));
}

test.each([
  ['outer whitespace', '\u00A0 Tax\u3000', 'Tax'],
  ['inner whitespace', 'Tax\t\r\n2026', 'Tax 2026'],
  ['a decomposed accent', 'Cafe\u0301', 'Café'],
  ['invisible characters', '\uFEFF\u202ATa\u0000x\u200B', 'Tax'],
  ['a lone surrogate', 'Tax\uD83D', 'Tax'],
  ['an emoji sequence', FAMILY_EMOJI, FAMILY_EMOJI],
])('normalizeLabel handles %s', (_name, label, expected) => {
  expect(normalizeLabel(label)).toBe(expected);
});

describe('validateKeyword', () => {
  const GRAPHEMES = ['a', '旅', 'e\u0301', '🇩🇪', FAMILY_EMOJI, 'कि'];

  test.each(['', '  ', '\u200B', '\u200D', '\uFE0F', '\u3164'])(
    'rejects the blank label %j',
    (label) => {
      expect(validateKeyword(label)).toBe('Enter a keyword.');
    },
  );

  test.each(GRAPHEMES)('accepts 64 repetitions of %s', (grapheme) => {
    expect(validateKeyword(` ${grapheme.repeat(64)} `)).toBeNull();
  });

  test.each(GRAPHEMES)('rejects 65 repetitions of %s', (grapheme) => {
    expect(validateKeyword(grapheme.repeat(65))).toBe('Use 64 characters or fewer.');
  });

  test('rejects one letter with thousands of combining marks', () => {
    expect(validateKeyword(`x${'\u0301'.repeat(5000)}`)).toBe('Use 64 characters or fewer.');
  });
});

describe('validateAlbumTitle', () => {
  test('rejects a blank title', () => {
    expect(validateAlbumTitle(' ', 'references')).toBe('Enter an album name.');
  });

  test('applies the byte limit to directories only', () => {
    const title = '旅'.repeat(86);

    expect(validateAlbumTitle(title, 'references')).toBeNull();
    expect(validateAlbumTitle(title, 'copies')).toMatch(/too long/);
  });
});

describe('findTitleConflict', () => {
  test('returns null for an unused title', () => {
    expect(findTitleConflict('Tax', createAlbums('Tax 2'), 'references')).toBeNull();
  });

  test('skips suffixes that are in use', () => {
    const conflict = findTitleConflict('Tax', createAlbums('Tax', 'tax 2'), 'references');

    expect(conflict?.alternativeTitle).toBe('Tax 3');
  });

  test('ignores case and Unicode normalization', () => {
    const conflict = findTitleConflict(' café', createAlbums('CAFE\u0301'), 'references');

    expect(conflict?.existingAlbum.title).toBe('CAFE\u0301');
  });

  test.each([
    ['Mum’s', "Mum's"],
    ['❤\uFE0F', '❤'],
    ['２０２６', '2026'],
  ])('treats %s as the title %s', (title, existingTitle) => {
    const conflict = findTitleConflict(title, createAlbums(existingTitle), 'references');

    expect(conflict?.existingAlbum.title).toBe(existingTitle);
  });

  test('prefers the album whose title matches exactly', () => {
    const conflict = findTitleConflict('Tax', createAlbums('TAX', 'Tax', 'tax'), 'references');

    expect(conflict?.existingAlbum.title).toBe('Tax');
  });

  test('compares directory names only where albums are copies', () => {
    const albums = createAlbums('invoice_ticket');

    expect(findTitleConflict('invoice|ticket', albums, 'copies')?.existingAlbum).toBe(albums[0]);
    expect(findTitleConflict('invoice|ticket', albums, 'references')).toBeNull();
  });

  test('keeps the alternative title within the length limit', () => {
    const title = '旅'.repeat(85);

    const conflict = findTitleConflict(title, createAlbums(title), 'copies');

    expect(conflict?.alternativeTitle).toBe(`${'旅'.repeat(84)} 2`);
  });
});
