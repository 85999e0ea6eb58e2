import { beforeAll, describe, expect, test } from 'vitest';

import { MAX_QUERY_LENGTH, MAX_TERM_COUNT } from '@/services/search/query/parseQuery';
import { KEYS_PER_SECOND } from '@/services/storage/photoKey';

import { createPhoto, createPhotos } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';
import { runSearch, scanTexts } from './searchFixtures';

function repeatText(text, count) {
  return new Array(count).fill(text);
}

test('a blank query lists the photos with text, newest first', async () => {
  const app = await scanTexts(['first', '', 'second']);

  expect(await app.findIds(' \u200b')).toEqual(['p0', 'p2']);
});

test('photos of the same second are ordered by their exact time', async () => {
  const app = await TestApp.launchAndScan([createPhoto('older', { createdAt: 1.7e12 + 100 })]);
  app.library.putPhoto(createPhoto('newer', { createdAt: 1.7e12 + 900 }));
  await app.runScan();

  expect(await app.findIds('receipt')).toEqual(['newer', 'older']);
});

describe('hints', () => {
  test.each([
    ['only exclusions', '-total', 'Add a word to include'],
    ['no word', '+ .', 'Add a word to include'],
    [
      'too many characters',
      'a'.repeat(MAX_QUERY_LENGTH + 1),
      'Shorten your search to 500 characters or fewer',
    ],
    ['too many terms', 'total|'.repeat(MAX_TERM_COUNT + 1), 'Combine 32 terms or fewer'],
  ])('a query with %s is refused', async (_kind, query, hint) => {
    const app = await scanTexts(['total']);

    expect(await runSearch(app, query)).toMatchObject({ matchIds: [], closeIds: [], hint });
  });

  test('a query with the maximum number of terms runs', async () => {
    const app = await scanTexts(['total sum', 'subtotal sum']);
    const query = '+total sum|"a-b" tax'.repeat(MAX_TERM_COUNT / 2);

    expect(await runSearch(app, query)).toMatchObject({ matchIds: ['p0'], closeIds: ['p1'] });
  });

  test.each(['a', '한', 'a '])('a query of the maximum length made of %j runs', async (unit) => {
    const query = unit.repeat(MAX_QUERY_LENGTH / unit.length);
    const app = await scanTexts([query]);

    expect((await runSearch(app, query)).matchIds).toEqual(['p0']);
  });
});

describe('the result limit', () => {
  let app;

  beforeAll(async () => {
    app = await scanTexts([
      ...repeatText('receipt paid total', 490),
      ...repeatText('receipt paid subtotal', 10),
      'receipt subtotal',
    ]);
  });

  test.each([
    ['receipt', 500, 0, true],
    ['paid', 500, 0, false],
    ['total', 490, 10, true],
    ['total receipt', 0, 500, true],
  ])(
    '%j gives %i matches and %i close matches',
    async (query, matchCount, closeCount, isCapped) => {
      const result = await runSearch(app, query);

      expect([result.matchIds.length, result.closeIds.length, result.isCapped]).toEqual([
        matchCount,
        closeCount,
        isCapped,
      ]);
    },
  );

  test('an aborted close search stops reading text', async () => {
    const controller = new AbortController();
    let textReadCount = 0;
    app.onDatabaseCall = (sql) => {
      if (!sql.includes('photo_text')) return;
      textReadCount++;
      controller.abort();
    };

    const { hits } = await app.services.search.findCloseMatches(
      { query: 'ceipt', year: null },
      { hits: [], isCapped: false },
      controller.signal,
    );

    expect({ hits, textReadCount }).toEqual({ hits: [], textReadCount: 1 });
  });
});

describe('the offered query', () => {
  test.each([
    [' wi-fi ', '"wi-fi"'],
    ['555–0100', '"555–0100"'],
    ['+1 555-0100', '"+1 555-0100"'],
    ['202-555-0142', '202 555 0142'],
    ['410-555-0117', '4105550117'],
    ['202-555-0143', null],
    ['"wi-fi"', null],
    ['wi+fi', null],
    ['wi fi', null],
    ['guest-wi', null],
    ['-', null],
  ])('for %j is %j', async (query, expected) => {
    const app = await scanTexts(['Guest Wi-Fi\n+1 555-0100\n(202) 555-0142\n4105550117']);

    expect(await app.services.search.findOfferedQuery(query)).toBe(expected);
  });
});

describe('years', () => {
  const START_OF_2024 = new Date(2024, 0, 1).getTime();
  let app;

  beforeAll(async () => {
    app = await TestApp.launchAndScan([
      createPhoto('2025', { createdAt: new Date(2025, 5, 1).getTime(), lines: ['ticket'] }),
      createPhoto('2024', { createdAt: START_OF_2024 }),
      createPhoto('2023', { createdAt: START_OF_2024 - 1 }),
      createPhoto('1965', { createdAt: new Date(1965, 5, 1).getTime() }),
    ]);
  });

  test('only years with a match are listed', async () => {
    expect(await app.services.search.listYears('receipt')).toEqual([2024, 2023, 1965]);
  });

  test('a year narrows matches', async () => {
    expect((await runSearch(app, 'receipt', 2024)).matchIds).toEqual(['2024']);
  });

  test('a year narrows close matches', async () => {
    expect((await runSearch(app, 'ceipt', 2023)).closeIds).toEqual(['2023']);
  });

  describe('with a key that spilled into the previous year', () => {
    let spilledApp;

    beforeAll(async () => {
      spilledApp = await TestApp.launchAndScan([
        ...createPhotos(KEYS_PER_SECOND, () => ({ createdAt: START_OF_2024, lines: [] })),
        createPhoto('2023', { createdAt: START_OF_2024 - 1 }),
      ]);
      spilledApp.library.putPhoto(createPhoto('spilled', { createdAt: START_OF_2024 }));
      await spilledApp.runScan();
    });

    test('its year is listed', async () => {
      expect(await spilledApp.services.search.listYears('receipt')).toEqual([2024, 2023]);
    });

    test('it is found in its own year', async () => {
      expect((await runSearch(spilledApp, 'receipt', 2024)).matchIds).toEqual(['spilled']);
    });
  });
});

async function hidePhoto(app) {
  app.library.access = 'limited';
  app.library.limitedAssetIds = new Set(['p1']);
  await app.services.library.reconcileIndex();
}

async function deletePhotoBeforeLaunch(app) {
  await app.services.close();
  app.library.deletePhoto('p0');
  await app.openServices();
}

describe.each([
  ['a hidden photo', hidePhoto],
  ['a deleted photo that is not yet reconciled', deletePhotoBeforeLaunch],
])('%s', (_kind, removePhoto) => {
  let app;

  beforeAll(async () => {
    app = await scanTexts(['secret Wi-Fi password', 'password']);
    await removePhoto(app);
  });

  test.each(['', 'password'])('is no match for %j', async (query) => {
    expect(await app.findIds(query)).toEqual(['p1']);
  });

  test('is no close match', async () => {
    expect((await runSearch(app, 'word')).closeIds).toEqual(['p1']);
  });

  test('causes no offer', async () => {
    expect(await app.services.search.findOfferedQuery('wi-fi')).toBeNull();
  });

  test('adds no year', async () => {
    expect(await app.services.search.listYears('secret')).toEqual([]);
  });

  test('has no snippet', async () => {
    const snippets = await app.services.search.getSnippets('password', ['p0', 'p1']);

    expect([...snippets.keys()]).toEqual(['p1']);
  });
});
