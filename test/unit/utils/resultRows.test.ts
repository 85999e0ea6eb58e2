import { expect, test } from 'vitest';

import { buildResultRows } from '@/utils/resultRows';

const createHit = (assetId, date) => ({ assetId, createdAt: Date.parse(date), modifiedAt: 0 });
const describeRows = (rows) => rows.map((row) => row.title ?? row.hits.map((hit) => hit.assetId));

test('matches are grouped by month and wrapped at the column count', () => {
  const matches = [
    createHit('a', '2027-01-20'),
    createHit('b', '2027-01-15'),
    createHit('c', '2027-01-10'),
    createHit('d', '2026-01-10'),
  ];

  expect(describeRows(buildResultRows(matches, [], 2))).toEqual([
    'January 2027',
    ['a', 'b'],
    ['c'],
    'January 2026',
    ['d'],
  ]);
});

test('close matches of all months share one heading', () => {
  const closeMatches = [createHit('a', '2027-01-20'), createHit('b', '2025-06-15')];

  expect(describeRows(buildResultRows([], closeMatches, 3))).toEqual(['Close matches', ['a', 'b']]);
});
