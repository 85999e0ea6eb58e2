import { expect, test } from 'vitest';

import { rejectCall } from '../../support/faultInjection';
import { createPhoto, createPhotos } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

const UUID = expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

test('the detail has every stored field of a scan', async () => {
  const box = { x: 0.125, y: 0.25, w: 0.5, h: 0.0625, confidence: 0.9 };
  const text = 'https://example.com/';
  const detection = { kind: 'link', value: text, start: 0, end: text.length } as const;
  const coordinates = { latitude: 48.8584, longitude: -2.2945 };
  const app = await TestApp.launch([
    createPhoto('a', { createdAt: 1000, modifiedAt: 2000, coordinates, lines: [{ text, ...box }] }),
  ]);
  app.platform.recognizer.detectItems = async () => [detection];
  await app.runScan();

  expect(await app.services.photos.getPhotoDetail('a')).toEqual({
    assetId: 'a',
    createdAt: 1000,
    modifiedAt: 2000,
    width: 1200,
    height: 1600,
    coordinates,
    isEditedSinceScan: false,
    scan: {
      assetId: 'a',
      scannedAt: '2027-01-08T12:00:00.000Z',
      creationDate: '1970-01-01T00:00:01.000Z',
      assetModifiedAt: '1970-01-01T00:00:02.000Z',
      ...coordinates,
      text,
      hasText: true,
      languageSet: 'en-US',
      status: 'scanned',
      failCode: null,
      failReason: null,
    },
    blocks: [{ id: UUID, assetId: 'a', line: text, ...box }],
    items: [{ id: UUID, assetId: 'a', ...detection }],
  });
});

test('an unscanned photo has a detail without a scan', async () => {
  const app = await TestApp.launch(createPhotos(1));

  expect(await app.services.photos.getPhotoDetail('p0')).toMatchObject({ scan: null, blocks: [] });
});

test('a photo has no detail as soon as it is inaccessible', async () => {
  const app = await TestApp.launchAndScan(createPhotos(1));

  app.library.access = 'limited';

  expect(await app.services.photos.getPhotoDetail('p0')).toBeNull();
});

test('a photo counts as edited from its edit until its rescan', async () => {
  const app = await TestApp.launchAndScan(createPhotos(1));
  const isEdited = async () => (await app.services.photos.getPhotoDetail('p0'))?.isEditedSinceScan;

  app.editPhoto('p0');
  expect(await isEdited()).toBe(true);
  await app.services.library.reconcileIndex();
  expect(await isEdited()).toBe(true);
  await app.services.scan.rescanPhoto('p0');
  expect(await isEdited()).toBe(false);
});

test('stored coordinates of 0 are used if the library refuses the location', async () => {
  const coordinates = { latitude: 0, longitude: 0 };
  const app = await TestApp.launchAndScan([createPhoto('a', { coordinates })]);

  app.library.getLocation = rejectCall;

  expect(await app.services.photos.getPhotoDetail('a')).toMatchObject({ coordinates });
});

test('failed photos are listed newest first, without hidden ones', async () => {
  const photos = createPhotos(3, () => ({ recognitionError: 'unreadable' }));
  const app = await TestApp.launchAndScan(photos.reverse());
  app.library.unmountedAssetIds.add('p1');
  await app.services.library.reconcileIndex();

  const failedPhotos = await app.services.photos.listFailedPhotos();

  expect(failedPhotos.map((photo) => photo.assetId)).toEqual(['p0', 'p2']);
});
