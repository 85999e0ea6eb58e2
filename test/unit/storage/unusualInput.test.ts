import { expect, test } from 'vitest';

import { KEYS_PER_SECOND } from '@/services/storage/photoKey';

import { createPhoto, createPhotos } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

async function scanLines(lines) {
  const app = await TestApp.launchAndScan([createPhoto('a', { lines })]);
  return (await app.services.photos.getPhotoDetail('a'))!;
}

test('missing, early, future and implausible dates are stored in order', async () => {
  const creationTimes = [8e15, Date.UTC(2100, 0), Date.UTC(2020, 0), null, -1e12, -8e15];
  const photos = createPhotos(6, (index) => ({ createdAt: creationTimes[index] }));
  const app = await TestApp.launchAndScan(photos);

  expect(await app.findIds('receipt')).toEqual(['p0', 'p1', 'p2', 'p3', 'p4', 'p5']);
  expect(await app.runScan()).toMatchObject({ total: 0 });
});

test('a date outside the range of Date does not break the detail', async () => {
  const app = await TestApp.launchAndScan([createPhoto('a', { createdAt: 9e15 })]);

  expect(await app.services.photos.getPhotoDetail('a')).toMatchObject({ scan: { hasText: true } });
});

test('a photo with a date outside the range of Date is found', async () => {
  const app = await TestApp.launchAndScan([createPhoto('a', { createdAt: 9e15 })]);

  expect(await app.findIds('receipt')).toEqual(['a']);
});

test('photos of one second are ordered by their milliseconds', async () => {
  const photos = createPhotos(3, (index) => ({ createdAt: 5900 - index }));
  const app = await TestApp.launchAndScan(photos.reverse());

  expect(await app.findIds('receipt')).toEqual(['p0', 'p1', 'p2']);
});

test('a second with more photos than keys overflows without a collision', async () => {
  const app = await TestApp.launchAndScan([createPhoto('previous-second', { createdAt: 4000 })]);
  const photoCount = KEYS_PER_SECOND + 50;
  for (const photo of createPhotos(photoCount, () => ({ createdAt: 5000, lines: [] }))) {
    app.library.putPhoto(photo);
  }

  expect(await app.runScan()).toMatchObject({ state: 'done', done: photoCount });
  expect(await app.services.scan.countScope({ type: 'all' })).toEqual({
    total: photoCount + 1,
    pending: 0,
  });
});

test('text after a NUL or a lone surrogate is kept', async () => {
  const { scan } = await scanLines(['first\u0000 second\ud83d third']);

  expect(scan?.text).toMatch(/^first.* second.* third$/);
});

test.each([`Robert'); DROP TABLE setting; -- "\\" 😀`, '["a", 1]', '1.20', 'null'])(
  'the line %s is stored verbatim',
  async (line) => {
    expect(await scanLines([line])).toMatchObject({ scan: { text: line }, blocks: [{ line }] });
  },
);

test('boxes outside the image are stored inside it', async () => {
  const { blocks } = await scanLines([
    { text: 'outside', x: -0.5, y: 0.9, w: 3, h: 2, confidence: 1 },
    { text: 'invalid', x: NaN, y: Infinity, w: NaN, h: -1, confidence: NaN },
  ]);

  const edges = blocks.flatMap(({ x, y, w, h }) => [x, y, x + w, y + h]);
  expect(edges).toHaveLength(8);
  expect(edges.filter((edge) => !(edge >= 0 && edge <= 1))).toEqual([]);
});

test('5,000 lines are stored in order', async () => {
  const lines = Array.from({ length: 5000 }, (_, index) => `line ${index}`);

  const { blocks } = await scanLines(lines);

  expect(blocks.map((block) => block.line)).toEqual(lines);
});
