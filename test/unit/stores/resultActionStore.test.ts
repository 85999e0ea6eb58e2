import { beforeEach, expect, test, vi } from 'vitest';

import { createResultActionStore } from '@/stores/resultActionStore';

const TARGET = { assetIds: ['a', 'b'], query: 'total', source: 'matches', isCapped: false };

let service;
let store;

beforeEach(() => {
  service = {
    validateKeyword: () => null,
    addKeyword: vi.fn(async () => ({ outcome: 'ok', addedCount: 2, failures: [] })),
  };
  store = createResultActionStore(service, () => {});
  store.getState().openSheet('keyword', TARGET);
  store.getState().setLabel('Taxes');
});

test('a double submit runs the action once', async () => {
  await Promise.all([store.getState().submitForm(), store.getState().submitForm()]);

  expect(service.addKeyword).toHaveBeenCalledTimes(1);
});

test('typed text survives a dismissal of the sheet', () => {
  store.getState().closeSheet();

  store.getState().openSheet('keyword', TARGET);

  expect(store.getState().labels.keyword).toBe('Taxes');
});

test('a different query resets the album name', () => {
  store.getState().closeSheet();

  store.getState().openSheet('album', { ...TARGET, query: 'ticket' });

  expect(store.getState().labels.album).toBe('ticket');
});

test('a running action reports its progress', () => {
  service.addKeyword.mockImplementation(
    (_label, request) => new Promise(() => request.onProgress(1)),
  );

  void store.getState().submitForm();

  expect(store.getState().step).toEqual({ name: 'running', completedCount: 1 });
});

test('a rejected action returns to the form with an error', async () => {
  service.addKeyword.mockRejectedValue(new Error('Simulated failure'));

  await store.getState().submitForm();

  expect(store.getState().step).toEqual({
    name: 'form',
    errorMessage: 'The photo library did not respond. Try again.',
  });
});
