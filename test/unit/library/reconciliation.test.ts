import { delay, noop } from 'es-toolkit';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { PAGE_SIZE } from '@/services/storage/bulkStatements';

import {
  interceptListing,
  recordStatements,
  rejectCall,
  startBlockedScan,
} from '../../support/faultInjection';
import { createPhoto, createPhotos, getTimeDaysAgo } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

const ALL_IDS = ['p0', 'p1', 'p2', 'p3'];
let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launchAndScan(createPhotos(4));
  app.library.pageSize = 2;
});

function reconcileIndex() {
  return app.services.library.reconcileIndex();
}

function limitAccessTo(...assetIds: string[]) {
  app.library.access = 'limited';
  app.library.limitedAssetIds = new Set(assetIds);
}

describe('deletions and edits', () => {
  test.each(['scanned_photo', 'photo_text', 'text_block', 'search_index'])(
    'a deleted photo leaves %s at the next launch',
    async (table) => {
      app.library.deletePhoto('p1');

      await app.restartProcess();

      expect(await app.countRows(table)).toBe(3);
    },
  );

  test('an edited photo becomes stale and stays searchable', async () => {
    app.editPhoto('p1');

    await reconcileIndex();

    expect(app.libraryState.counts).toMatchObject({ scanned: 4, changed: 1 });
    expect(await app.findIds('receipt')).toEqual(ALL_IDS);
  });

  test('a new creation time reorders a photo without a rescan', async () => {
    const [{ modifiedAt }] = await app.library.getPhotos(['p0']);
    app.library.updatePhoto('p0', { createdAt: getTimeDaysAgo(900), modifiedAt });

    expect(await app.runScan()).toMatchObject({ total: 0 });
    expect(await app.findIds('receipt')).toEqual(['p1', 'p2', 'p3', 'p0']);
  });

  test('a burst of change events causes one listing', async () => {
    const listPhotos = vi.spyOn(app.library, 'listPhotos');
    app.library.deletePhoto('p1');

    for (let count = 0; count < 5; count++) app.library.emitChange();

    await expect.poll(() => app.libraryState.counts.total, { timeout: 10_000 }).toBe(3);
    expect(listPhotos).toHaveBeenCalledOnce();
  });

  test('the revision does not change if the library has not', async () => {
    const { indexRevision } = app.libraryState;

    await reconcileIndex();

    expect(app.libraryState.indexRevision).toBe(indexRevision);
  });

  test('the revision changes when a photo with text is deleted', async () => {
    const { indexRevision } = app.libraryState;
    app.library.deletePhoto('p1');

    await reconcileIndex();

    expect(app.libraryState.indexRevision).toBe(indexRevision + 1);
  });
});

describe('a photo whose new creation time moves it to a later page of the index', () => {
  const PHOTO_COUNT = PAGE_SIZE + 1;

  beforeEach(async () => {
    app = await TestApp.launchAndScan(createPhotos(PHOTO_COUNT, () => ({ lines: [] })));
    app.editPhoto('p0', { createdAt: getTimeDaysAgo(900), lines: ['ticket'] });
  });

  test('is counted once', async () => {
    await reconcileIndex();

    expect(app.libraryState.counts).toMatchObject({ total: PHOTO_COUNT, scanned: PHOTO_COUNT });
  });

  test('is scanned once', async () => {
    expect(await app.runScan()).toMatchObject({ state: 'done', total: 1, withText: 1 });
  });
});

describe('inaccessible photos', () => {
  test.each([
    ['limited access', () => limitAccessTo('p2'), ['p2']],
    ['denied access', () => (app.library.access = 'denied'), []],
    ['an unmounted card', () => app.library.unmountedAssetIds.add('p0'), ['p1', 'p2', 'p3']],
    ['an empty listing', () => ALL_IDS.forEach((id) => app.library.deletePhoto(id)), []],
  ])('%s hides rows without removing them', async (_name, changeLibrary, expectedIds) => {
    changeLibrary();

    await reconcileIndex();

    const count = expectedIds.length;
    expect(await app.findIds('receipt')).toEqual(expectedIds);
    expect(app.libraryState.counts).toMatchObject({ total: count, scanned: count });
    expect(await app.countRows('photo_text')).toBe(4);
  });

  test('full, limited and full access again rescans nothing', async () => {
    limitAccessTo('p2');
    await app.restartProcess();
    app.library.access = 'full';

    expect(await app.runScan()).toMatchObject({ total: 0 });
    expect(await app.findIds('receipt')).toEqual(ALL_IDS);
  });
});

describe('unreliable listings', () => {
  test('a listing that fails halfway changes no row', async () => {
    interceptListing(app, (page, pageIndex) => (pageIndex === 0 ? page : rejectCall()));

    await reconcileIndex();

    expect(app.libraryState).toMatchObject({ reconciliation: 'failed', counts: { total: 4 } });
    expect(await app.findIds('receipt')).toEqual(ALL_IDS);
  });

  test('a photo that the listing skipped is kept and counted', async () => {
    interceptListing(app, (page) => page.filter((asset) => asset.id !== 'p2'));

    await reconcileIndex();

    expect(app.libraryState.counts).toMatchObject({ total: 4, scanned: 4 });
  });

  test('a photo that the listing repeated is counted once', async () => {
    interceptListing(app, (page) => [...page, ...page]);

    await reconcileIndex();

    expect(app.libraryState.counts.total).toBe(4);
  });

  test('access narrowed during a listing removes no row', async () => {
    interceptListing(app, (page) => {
      limitAccessTo('p3');
      return page;
    });

    await reconcileIndex();

    expect(await app.findIds('receipt')).toEqual(['p3']);
    expect(await app.countRows('photo_text')).toBe(4);
  });

  test('access narrowed during the confirmation removes no row', async () => {
    interceptListing(app, (page) => page.filter((asset) => asset.id !== 'p2'));
    app.library.getPhotos = async () => {
      limitAccessTo();
      return [];
    };

    await reconcileIndex();

    expect(await app.countRows('photo_text')).toBe(4);
  });
});

describe('before a reconciliation completes', () => {
  async function relaunchWithHungListing() {
    await app.services.close();
    interceptListing(app, () => new Promise(noop));
    await app.openServices();
    void app.services.handleForeground();
  }

  test('the counts are those of the previous launch', async () => {
    app.library.putPhoto(createPhoto('added'));
    await reconcileIndex();

    await relaunchWithHungListing();

    expect(app.libraryState).toMatchObject({
      reconciliation: 'pending',
      counts: { total: 5, scanned: 4, unscanned: 1 },
    });
  });

  test('search at launch omits a deleted photo', async () => {
    app.library.deletePhoto('p1');

    await relaunchWithHungListing();

    expect(await app.findIds('receipt')).toEqual(['p0', 'p2', 'p3']);
  });

  test('search omits a deleted photo as soon as the library reports a change', async () => {
    app.library.deletePhoto('p1');

    app.library.emitChange();

    expect(await app.findIds('receipt')).toEqual(['p0', 'p2', 'p3']);
  });
});

describe('cost', () => {
  test('search does not query the library after a reconciliation', async () => {
    const getPhotos = vi.spyOn(app.library, 'getPhotos');

    await app.findIds('receipt');

    expect(getPhotos).not.toHaveBeenCalled();
  });

  test('concurrent scope counts share one listing', async () => {
    const listPhotos = vi.spyOn(app.library, 'listPhotos');

    await Promise.all([7, 30].map((days) => app.services.scan.countScope({ type: 'days', days })));

    expect(listPhotos).toHaveBeenCalledOnce();
  });

  test('after a slow listing, a count during a scan waits until the scan stops', async () => {
    app.library.putPhoto(createPhoto('added'));
    const unblock = await startBlockedScan(app, 'added');
    interceptListing(app, (page) => {
      app.platform.clock.currentTime += 60_000;
      return page;
    });
    await app.services.scan.countScope({ type: 'all' });

    const counts = app.services.scan.countScope({ type: 'all' });
    await delay(50);
    unblock();

    expect(await counts).toEqual({ total: 5, pending: 0 });
  });

  test('a reconciliation makes no call per photo and reads no text', async () => {
    const photos = createPhotos(200);
    app = await TestApp.launchAndScan(photos);
    photos.slice(0, 100).forEach((photo) => app.editPhoto(photo.id));
    photos.slice(100).forEach((photo) => app.library.deletePhoto(photo.id));
    const statements = recordStatements(app);

    await reconcileIndex();

    expect(statements.length).toBeLessThan(20);
    expect(statements.join()).not.toMatch(/photo_text|text_block/);
  });
});

test('interrupted library writes are recovered once, after access is granted', async () => {
  const recoverInterruptedWrites = vi.fn(rejectCall);
  app = await TestApp.create();
  const { library, writer } = app.platform;
  app.platform.createLibraryAdapters = () => ({ library, writer, recoverInterruptedWrites });
  library.access = 'undetermined';
  await app.launchProcess();
  expect(recoverInterruptedWrites).not.toHaveBeenCalled();

  await app.services.library.requestAccess();
  await app.services.handleForeground();

  expect(recoverInterruptedWrites).toHaveBeenCalledOnce();
});
