import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { buildPhotoText, DETECTION_TIMEOUT_MS } from '@/services/recognition/buildPhotoText';

import { createLine, createRecognizer } from './fixtures';

const recognizer = createRecognizer();

afterEach(() => vi.useRealTimers());

describe('sanitizing', () => {
  test.each([
    ['NUL', 'total\u0000due', 'total due'],
    ['line breaks', 'a\r\nb\u2028c\u0085d', 'a b c d'],
    ['lone surrogates', 'caf\ud83de \udc00ok', 'cafe ok'],
    ['a surrogate pair', ' 🧾  𠮷 ', '🧾 𠮷'],
    ['a Persian non-joiner', 'می\u200cروم', 'می\u200cروم'],
  ])('stores text with %s as one valid line', async (_name, text, expectedText) => {
    const photoText = await buildPhotoText(recognizer, [createLine(text, 0.1, 0.1)]);

    expect(photoText.text).toBe(expectedText);
  });

  test('drops blank lines', async () => {
    const photoText = await buildPhotoText(recognizer, [createLine(' \u0000\n', 0.1, 0.1)]);

    expect(photoText).toEqual({ lines: [], text: '', detections: [] });
  });

  test('clips a box to the image', async () => {
    const line = { text: 'edge', x: -0.25, y: 0.75, w: 0.75, h: 0.5, confidence: 7 };

    const { lines } = await buildPhotoText(recognizer, [line]);

    expect(lines).toEqual([{ text: 'edge', x: 0, y: 0.75, w: 0.5, h: 0.25, confidence: 1 }]);
  });

  test('puts a line with an invalid box last', async () => {
    const lines = [createLine('no box', NaN, 0), createLine('Milk', 0.1, 0.9)];

    expect((await buildPhotoText(recognizer, lines)).text).toBe('Milk\nno box');
  });

  test('orders 5,000 lines', async () => {
    const rowIndexes = range(2500);
    const lines = rowIndexes.flatMap((index) => [
      createLine(`item${index}`, 0.1, index / 2500, 0.0003),
      createLine(`${index}.00`, 0.11, index / 2500, 0.0003),
    ]);

    const { text } = await buildPhotoText(recognizer, lines.reverse());

    expect(text).toBe(rowIndexes.map((index) => `item${index} ${index}.00`).join('\n'));
  });
});

describe('with arbitrary geometry', () => {
  const unitValue = fc.integer({ min: 0, max: 20 }).map((value) => value / 20);
  const value = fc.oneof(
    { arbitrary: unitValue, weight: 9 },
    { arbitrary: fc.double(), weight: 1 },
  );
  const arbitraryLines = fc.array(
    fc.record({
      text: fc.constantFrom('7', 'Milk', 'שלום', 'several words of plain prose'),
      x: value,
      y: value,
      w: value,
      h: value.map((height) => height / 10),
      confidence: value,
      angle: fc.option(fc.oneof(fc.integer({ min: -180, max: 180 }), fc.double()), {
        nil: undefined,
      }),
    }),
    { maxLength: 40, size: 'max' },
  );
  const listWords = (lines: { text: string }[]) =>
    lines.flatMap((line) => line.text.split(' ')).sort();

  test('neither loses nor repeats a word', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryLines, async (lines) => {
        expect(listWords((await buildPhotoText(recognizer, lines)).lines)).toEqual(
          listWords(lines),
        );
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  test('returns boxes inside the image', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryLines, async (lines) => {
        const values = (await buildPhotoText(recognizer, lines)).lines.flatMap(({ x, y, w, h }) => [
          x,
          y,
          w,
          h,
          x + w,
          y + h,
        ]);
        expect(values.filter((value) => !(value >= 0 && value <= 1))).toEqual([]);
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});

describe('detection', () => {
  const lines = [createLine('020 7946 0958', 0.5, 0.1), createLine('Tel', 0.1, 0.1)];

  test('runs on the ordered text', async () => {
    const value = '020 7946 0958';
    const detectItems = async (text: string) => [
      { kind: 'phone' as const, value, start: text.indexOf(value), end: text.length },
    ];

    const { detections } = await buildPhotoText(createRecognizer({ detectItems }), lines);

    expect(detections).toEqual([{ kind: 'phone', value, start: 4, end: 17 }]);
  });

  test('does not run for a photo without text', async () => {
    const detectItems = vi.fn();

    await buildPhotoText(createRecognizer({ detectItems }), []);

    expect(detectItems).not.toHaveBeenCalled();
  });

  test('keeps the text when the detector fails', async () => {
    const detectItems = () => Promise.reject(new Error('Simulated detector failure'));

    const photoText = await buildPhotoText(createRecognizer({ detectItems }), lines);

    expect(photoText).toMatchObject({ text: 'Tel 020 7946 0958', detections: [] });
  });

  test('keeps the text when the detector hangs', async () => {
    vi.useFakeTimers();
    const result = buildPhotoText(
      createRecognizer({ detectItems: () => new Promise(() => {}) }),
      lines,
    );

    await vi.advanceTimersByTimeAsync(DETECTION_TIMEOUT_MS);

    expect(await result).toMatchObject({ text: 'Tel 020 7946 0958', detections: [] });
  });
});
