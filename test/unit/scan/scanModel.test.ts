import { noop } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { FakeSystemSearchIndex } from '../../../dev/fakes/FakeSystemSearchIndex';
import { crashAtDatabaseCall } from '../../support/faultInjection';
import { IndexModel } from '../../support/IndexModel';
import { getIds, getTimeDaysAgo } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

const WORDS = ['receipt', 'ticket', 'invoice'];

const daysAgo = fc.nat(60);
const scanDays = fc.constantFrom(7, 30, 365);
const content = fc.record({
  lines: fc.subarray(WORDS),
  recognitionError: fc.constantFrom(undefined, undefined, undefined, 'unreadable', 'cloud-only'),
});
const newPhotos = fc.array(fc.record({ daysAgo, content }), { maxLength: 30, size: 'max' });

let app: TestApp;
let model: IndexModel;
let systemSearchIndex: FakeSystemSearchIndex;
let sequenceNumber: number;

// A distinct second per photo, so that "newest first" has one answer.
function createUniqueTime(dayCount: number) {
  return getTimeDaysAgo(dayCount) - ++sequenceNumber * 1000;
}

function selectEveryNthId(stride: number) {
  return getIds(app.library.getAllPhotos()).filter((_, index) => index % stride === 0);
}

function scanModel(days: number) {
  return model.scanPhotos((photo) => photo.createdAt! >= getTimeDaysAgo(days));
}

async function expectAppToMatchModel() {
  await app.services.handleForeground();
  model.reconcileIndex();

  expect(app.libraryState.counts).toEqual(model.getCounts());
  expect(await app.countRows('scanned_photo')).toBe(model.rowCount);
  for (const word of WORDS) {
    const matches = model.listTexts().filter(([, text]) => text.includes(word));
    expect(await app.findIds(word)).toEqual(matches.map(([assetId]) => assetId));
  }
  const items = [...systemSearchIndex.itemsByAssetId.values()];
  expect(items.map((item) => [item.assetId, item.text]).sort()).toEqual(model.listTexts().sort());
}

const STEP_HANDLERS = {
  addPhotos(photos) {
    for (const photo of photos) {
      const createdAt = createUniqueTime(photo.daysAgo);
      app.library.putPhoto({
        id: `p${sequenceNumber}`,
        createdAt,
        modifiedAt: 1,
        ...photo.content,
      });
    }
  },
  editPhotos(stride, changes) {
    for (const id of selectEveryNthId(stride)) app.editPhoto(id, changes);
  },
  changeCreationTimes(stride, dayCount) {
    for (const id of selectEveryNthId(stride)) {
      app.library.updatePhoto(id, { createdAt: createUniqueTime(dayCount) });
    }
  },
  deletePhotos(stride) {
    for (const id of selectEveryNthId(stride)) app.library.deletePhoto(id);
  },
  setAccess(access, stride) {
    app.library.access = access;
    app.library.limitedAssetIds = new Set(selectEveryNthId(stride));
  },
  async scanPhotos(days) {
    await expectAppToMatchModel();
    app.recognizedIds.length = 0;
    await app.runScan({ type: 'days', days });
    expect(app.recognizedIds).toEqual(scanModel(days));
    expect(app.libraryState.counts).toEqual(model.getCounts());
  },
  async crashDuringScan(days, callIndex) {
    crashAtDatabaseCall(app, callIndex);
    await app.runScan({ type: 'days', days });
    app.onDatabaseCall = noop;
    app.crashProcess();
    await app.launchProcess();
    const resumedJob = await app.waitForScan();
    if (!resumedJob) await app.runScan({ type: 'days', days });
    scanModel(days);
    await expectAppToMatchModel();
  },
  async restartApp() {
    await app.restartProcess();
    await expectAppToMatchModel();
  },
  async clearIndex() {
    await app.services.clearIndex();
    model.clearIndex();
  },
};

function defineStep(name: keyof typeof STEP_HANDLERS, weight: number, ...parameters) {
  return { weight, arbitrary: fc.tuple(fc.constant(name), fc.tuple(...parameters)) };
}

const stride = fc.integer({ min: 1, max: 9 });
const step = fc.oneof(
  defineStep('addPhotos', 3, newPhotos),
  defineStep('editPhotos', 3, stride, content),
  defineStep('changeCreationTimes', 2, stride, daysAgo),
  defineStep('deletePhotos', 2, stride),
  defineStep('setAccess', 3, fc.constantFrom('full', 'full', 'limited', 'denied'), stride),
  defineStep('scanPhotos', 4, scanDays),
  defineStep('crashDuringScan', 3, scanDays, fc.nat(70)),
  defineStep('restartApp', 2),
  defineStep('clearIndex', 1),
);

test('random library changes, scans, crashes and restarts agree with the model', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 20 }), async (steps) => {
    systemSearchIndex = new FakeSystemSearchIndex();
    app = await TestApp.launch([], { systemSearchIndex });
    model = new IndexModel(app.library);
    sequenceNumber = 0;

    for (const [name, parameters] of steps) {
      await Reflect.apply(STEP_HANDLERS[name], undefined, parameters);
    }

    await expectAppToMatchModel();
  });

  await fc.assert(property, { seed: 6, numRuns: 20 });
});
