import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createSearchStore } from '@/stores/searchStore';

const createHitList = (...assetIds) => ({
  hits: assetIds.map((assetId) => ({ assetId, createdAt: 1, modifiedAt: 1 })),
  isCapped: false,
  hint: null,
});
const resolveAfter = (delayMs, value) =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));
const getAssetIds = (hitList) => hitList.hits.map((hit) => hit.assetId);

let search;
let store;

beforeEach(() => {
  vi.useFakeTimers();
  search = {
    findMatches: vi.fn(async ({ query }) => createHitList(query)),
    findCloseMatches: vi.fn(async ({ query }) => createHitList(`near ${query}`)),
    findOfferedQuery: async () => null,
    listYears: async () => [2027, 2026],
  };
  store = createSearchStore(search);
});

afterEach(() => vi.useRealTimers());

test('typing searches once, 200 ms after the last keystroke', async () => {
  store.getState().setInputText('t');
  await vi.advanceTimersByTimeAsync(150);
  store.getState().setInputText('to');
  await vi.advanceTimersByTimeAsync(199);
  expect(search.findMatches).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1);

  expect(search.findMatches.mock.calls).toEqual([[{ query: 'to', year: null }]]);
});

test.each([
  ['findMatches', 'matches', 'fast'],
  ['findCloseMatches', 'closeMatches', 'near fast'],
])('a slow earlier %s never replaces a later result', async (method, listName, expectedId) => {
  search[method].mockImplementationOnce(() => resolveAfter(1000, createHitList('slow')));
  void store.getState().submitQuery('slow');
  await vi.advanceTimersByTimeAsync(10);

  await store.getState().submitQuery('fast');
  await vi.advanceTimersByTimeAsync(1000);

  expect(getAssetIds(store.getState()[listName])).toEqual([expectedId]);
});

test('matches do not wait for close matches', async () => {
  search.findCloseMatches.mockImplementationOnce(() => resolveAfter(1000, createHitList()));

  void store.getState().submitQuery('total');
  await vi.advanceTimersByTimeAsync(0);

  expect(getAssetIds(store.getState().matches)).toEqual(['total']);
});

test('a refresh with equal results keeps the same list references', async () => {
  await store.getState().submitQuery('total');
  const { matches, closeMatches } = store.getState();

  await store.getState().refreshResults();

  expect(store.getState().matches).toBe(matches);
  expect(store.getState().closeMatches).toBe(closeMatches);
});

test('frequent refreshes do not starve slow close matches', async () => {
  search.findCloseMatches.mockImplementation(() => resolveAfter(300, createHitList('near')));
  void store.getState().submitQuery('total');

  for (let refreshIndex = 0; refreshIndex < 5; refreshIndex++) {
    await vi.advanceTimersByTimeAsync(100);
    void store.getState().refreshResults();
  }

  expect(getAssetIds(store.getState().closeMatches)).toEqual(['near']);
});

test('a refresh during a search runs after it', async () => {
  search.findMatches.mockImplementationOnce(() => resolveAfter(100, createHitList('deleted')));
  void store.getState().submitQuery('total');

  void store.getState().refreshResults();
  await vi.advanceTimersByTimeAsync(100);

  expect(getAssetIds(store.getState().matches)).toEqual(['total']);
});

test('a new query resets the year', async () => {
  await store.getState().submitQuery('total');
  await store.getState().selectYear(2026);

  await store.getState().submitQuery('ticket');

  expect(store.getState().request).toEqual({ query: 'ticket', year: null });
});

test('a failed search does not leave the previous results on screen', async () => {
  await store.getState().submitQuery('total');
  search.findMatches.mockRejectedValueOnce(new Error('Simulated failure'));

  await store.getState().submitQuery('ticket');

  expect(store.getState()).toMatchObject({ status: 'failed', matches: { hits: [] } });
});
