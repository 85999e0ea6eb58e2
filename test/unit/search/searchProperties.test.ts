import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { foldText } from '@/services/search/text/foldText';

import { runSearch, scanTexts } from './searchFixtures';

const SEED = 20270108;
const WORDS = ['a', 'and', 'not', 'or', 'pay', 'payment', 'repay', 'tax', 'taxi', '20', '2024'];

const wordArbitrary = fc.constantFrom(...WORDS);
const textArbitrary = fc
  .array(fc.tuple(wordArbitrary, fc.constantFrom(' ', '\n', ', ', '-', ' + ')), {
    minLength: 1,
    maxLength: 7,
  })
  .map((pairs) => pairs.flat().join('').toUpperCase());
const termArbitrary = fc.record({
  operator: fc.constantFrom('+', '-', '|'),
  words: fc.array(wordArbitrary, { minLength: 1, maxLength: 2 }),
  isQuoted: fc.boolean(),
});
const termsArbitrary = fc.array(termArbitrary, { minLength: 1, maxLength: 5 });

const SYNTAX_FRAGMENTS = [...'"\'+-|*^:(){}[]<>\\/%_?$.,; \0', 'NEAR', ' AND ', 'constructor'];
const UNICODE_FRAGMENTS = [
  ...'ßﬁİΣ한ㅅ火𠮷ｶﾞกำ😀™ﷺ“－',
  '\u0301',
  '\u3099',
  '\u200d',
  '\ud800',
  '\udc00',
];
const fuzzArbitrary = fc
  .array(
    fc.oneof(
      wordArbitrary,
      fc.constantFrom(...SYNTAX_FRAGMENTS),
      fc.constantFrom(...UNICODE_FRAGMENTS),
      fc.string({ unit: 'binary', maxLength: 2 }),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    ),
    { maxLength: 12 },
  )
  .map((fragments) => fragments.join(''));

const TEXTS = fc.sample(textArbitrary, { seed: SEED, numRuns: 80 });
let app;

beforeAll(async () => {
  app = await scanTexts(TEXTS);
});

function formatQuery(terms) {
  return terms
    .map(
      ({ operator, words, isQuoted }) =>
        operator + (isQuoted ? `"${words.join(' ')}"` : words.join(' ')),
    )
    .join('');
}

function containsTerm(text, { operator, words, isQuoted }) {
  const spacedText = ` ${text.toLowerCase().replace(/\W+/g, ' ')} `;
  const isWhole = isQuoted || operator === '-';
  return spacedText.includes(` ${words.join(' ')}${isWhole ? ' ' : ''}`);
}

/** The reference: a plain left-to-right evaluation. */
function evaluateTerms(text, terms) {
  let result = true;
  let hasIncludedTerm = false;
  for (const term of terms) {
    const isPresent = containsTerm(text, term);
    if (term.operator === '+') result &&= isPresent;
    if (term.operator === '-') result &&= !isPresent;
    if (term.operator === '|') result = (hasIncludedTerm && result) || isPresent;
    hasIncludedTerm ||= term.operator !== '-';
  }
  return hasIncludedTerm && result;
}

test('matches equal a plain left-to-right evaluation', async () => {
  const property = fc.asyncProperty(termsArbitrary, async (terms) => {
    const expectedIds = TEXTS.flatMap((text, index) =>
      evaluateTerms(text, terms) ? [`p${index}`] : [],
    );

    expect(await app.findIds(formatQuery(terms))).toEqual(expectedIds);
  });
  await fc.assert(property, { seed: SEED, numRuns: 500 });
});

test('no photo is listed twice', async () => {
  const property = fc.asyncProperty(termsArbitrary, async (terms) => {
    const { matchIds, closeIds } = await runSearch(app, formatQuery(terms));

    expect(new Set([...matchIds, ...closeIds]).size).toBe(matchIds.length + closeIds.length);
  });
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('every listed photo has a highlight', async () => {
  const property = fc.asyncProperty(termsArbitrary, async (terms) => {
    const query = formatQuery(terms);
    const { matchIds, closeIds } = await runSearch(app, query);
    const snippets = await app.services.search.getSnippets(query, [...matchIds, ...closeIds]);

    expect([...snippets.values()].filter(({ highlights }) => highlights.length === 0)).toEqual([]);
  });
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('no query makes a search method fail', async () => {
  const { search } = app.services;
  const property = fc.asyncProperty(fuzzArbitrary, async (query) => {
    const calls = [
      runSearch(app, query),
      search.findOfferedQuery(query),
      search.listYears(query),
      search.getSnippets(query, ['p0']),
    ];

    await expect(Promise.all(calls)).resolves.toHaveLength(calls.length);
  });
  await fc.assert(property, { seed: SEED, numRuns: 250 });
});

test('a highlight stays on its word whatever text surrounds it', () => {
  const property = fc.property(fuzzArbitrary, fuzzArbitrary, (before, after) => {
    const start = before.length + 1;

    expect(app.services.search.findHighlights('"zebra"', `${before} Zebra ${after}`)).toEqual([
      { start, end: start + 5 },
    ]);
  });
  fc.assert(property, { seed: SEED, numRuns: 2000 });
});

test('composed and decomposed text fold alike', () => {
  const property = fc.property(fuzzArbitrary, (text) => {
    expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});
