import { expect, test } from 'vitest';

import { createPhoto } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

test.each([
  { width: 1080, height: 9000, lineCount: 3 },
  { width: 1080, height: 30_000, lineCount: 200 },
  { width: 9000, height: 1200, lineCount: 3 },
])(
  'a tiled $width × $height photo has each of its $lineCount lines once',
  async ({ width, height, lineCount }) => {
    const lines = Array.from(
      { length: lineCount },
      (_, index) => `The quick brown fox jumps over ${index} lazy dogs by the river`,
    );
    const app = await TestApp.launchAndScan([createPhoto('tiled', { width, height, lines })]);

    const detail = await app.services.photos.getPhotoDetail('tiled');

    expect(detail?.blocks.map((block) => block.line)).toEqual(lines);
  },
);
