import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readPhotoText } from '@/services/recognition/readPhotoText';
import { planTiles } from '@/services/recognition/tiles/planTiles';
import { spliceTexts } from '@/services/recognition/tiles/spliceTexts';

import { createRecognizer } from './fixtures';

const CHARACTER_WIDTH = 24;
const LINE_HEIGHT = 40;

/** Positions are in pixels. */
type PrintedLine = { text: string; left: number; top: number };
type Bounds = { left: number; top: number; width: number; height: number };

/** Simulates a recognizer, which misreads as "#" each character that the crop truncates. */
function readCroppedLine(line: PrintedLine, crop: Bounds) {
  const left = Math.max(line.left, crop.left);
  const top = Math.max(line.top, crop.top);
  const right = Math.min(line.left + line.text.length * CHARACTER_WIDTH, crop.left + crop.width);
  const bottom = Math.min(line.top + LINE_HEIGHT, crop.top + crop.height);
  if (right <= left || bottom <= top) return [];

  const characters = [...line.text].map((character, index) => {
    const start = line.left + index * CHARACTER_WIDTH;
    const end = start + CHARACTER_WIDTH;
    if (end <= left || start >= right) return '';
    return start < left || end > right || bottom - top < LINE_HEIGHT ? '#' : character;
  });
  return {
    text: characters.join(''),
    x: (left - crop.left) / crop.width,
    y: (top - crop.top) / crop.height,
    w: (right - left) / crop.width,
    h: (bottom - top) / crop.height,
    confidence: 0.9,
  };
}

function readTiledImage(width: number, height: number, printedLines: PrintedLine[]) {
  const recognizer = createRecognizer({
    async recognize(_uri, _languages, options) {
      const { x, y, w, h } = options!.region!;
      const crop = { left: x * width, top: y * height, width: w * width, height: h * height };
      return printedLines.flatMap((line) => readCroppedLine(line, crop));
    },
  });
  return readPhotoText(
    recognizer,
    { uri: 'ph://a', width, height },
    { languages: ['en-US'], allowDownload: false },
  );
}

describe('planTiles', () => {
  test.each([3300, 8000, 30_000, 1_000_000])('covers a height of %d with overlaps', (height) => {
    const tiles = planTiles(1080, height);
    const overlaps = tiles.slice(1).map((tile, index) => tiles[index].y + tile.h - tile.y);

    expect(tiles[0].y).toBe(0);
    expect(tiles.at(-1)!.y + tiles.at(-1)!.h).toBeCloseTo(1, 10);
    expect(Math.min(...overlaps) * height).toBeGreaterThan(250);
  });

  test('limits the tile count', () => {
    expect(planTiles(1080, 1_000_000)).toHaveLength(48);
  });
});

describe('tiled reading', () => {
  test('reads each line of a tall screenshot once, wherever the seams are', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 3300, max: 20_000 }), async (height) => {
        const lines = range(10, height - LINE_HEIGHT, 55).map((top, index) => ({
          text: `Message number ${index}`,
          left: 40,
          top,
        }));

        const { text } = await readTiledImage(1080, height, lines);

        expect(text).toBe(lines.map((line) => line.text).join('\n'));
      }),
      { seed: 4, numRuns: 40 },
    );
  });

  test('keeps identical lines that the image repeats', async () => {
    const lines = range(100).map((index) => ({ text: 'OK', left: 40, top: index * 55 }));

    expect((await readTiledImage(1080, 6000, lines)).lines).toHaveLength(100);
  });

  test('reads a line of a panorama once, however many seams it crosses', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 0, max: 4000 }),
        fc.integer({ min: 1, max: 30 }),
        async (left, wordCount) => {
          const text = range(wordCount)
            .map((index) => `word${index}`)
            .join(' ');

          expect((await readTiledImage(10_000, 1000, [{ text, left, top: 500 }])).text).toBe(text);
        },
      ),
      { seed: 5, numRuns: 500 },
    );
  });

  test('returns boxes relative to the whole image', async () => {
    const { lines } = await readTiledImage(1000, 10_000, [{ text: 'Total', left: 100, top: 7500 }]);

    expect([lines[0].x, lines[0].y, lines[0].w, lines[0].h]).toEqual(
      [0.1, 0.75, 0.12, 0.004].map((value) => expect.closeTo(value, 6)),
    );
  });
});

describe('spliceTexts', () => {
  test.each([
    ['in order', 'the quick bro', 'ick brown fox', 7 / 13, 'the quick brown fox'],
    ['in reverse order', 'ick brown fox', 'the quick bro', 7 / 13, 'the quick brown fox'],
    ['of which one contains the other', 'quick', 'the quick fox', 1, 'the quick fox'],
    ['with a misread character', 'Milk 1.20', 'Mi1k 1.20', 1, 'Milk 1.20'],
    ['of repetitive text', 'SALE SALE SALE', 'SALE SALE SALE', 4 / 14, 'SALE SALE SALE SALE SALE'],
    ['without spaces', '東京都渋谷区神', '渋谷区神南一丁目', 4 / 7, '東京都渋谷区神南一丁目'],
  ])('joins readings %s', (_name, first, second, overlapRatio, expectedText) => {
    expect(spliceTexts(first, second, overlapRatio)).toBe(expectedText);
  });

  test('joins long readings that differ in several characters', () => {
    const first = 'Goods sold are not refundable. Thank you and please come again';
    const second = 'Goods sold are n0t refundable, Thank you anb please come again';

    expect(spliceTexts(first, second, 1)).toBe(first);
  });

  test('rejects unrelated texts', () => {
    expect(spliceTexts('Sourdough bread', 'Olive oil 8.50', 1)).toBeNull();
  });
});
