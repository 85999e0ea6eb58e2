import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { arrangeInReadingOrder } from '@/services/recognition/layout/readingOrder';
import type { RecognizedLine } from '@/types/textRecognizer';

import { createLine } from './fixtures';

const RECEIPT_ROWS = [
  ['Milk', '1', '1.20'],
  ['Sourdough bread loaf', '2', '3.40'],
  ['Eggs', '1', '2.95'],
  ['Extra virgin olive oil', '1', '8.50'],
  ['Apples', '6', '2.10'],
  ['Total', '11', '18.15'],
];
const RECEIPT_TEXTS = RECEIPT_ROWS.map((cells) => cells.join(' '));
const RECEIPT_LINES = RECEIPT_ROWS.flatMap((cells, rowIndex) =>
  cells.map((text, index) => createLine(text, [0.25, 0.58, 0.7][index], 0.4 + rowIndex * 0.028)),
);

function arrangeTexts(lines: RecognizedLine[], aspectRatio = 1) {
  return arrangeInReadingOrder(lines, aspectRatio).map((line) => line.text);
}

/** The bounding boxes after a clockwise rotation around the center of a square image. */
function rotateLines(lines: RecognizedLine[], degrees: number, reportedAngle?: number) {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return lines.map((line) => {
    const offsetX = line.x + line.w / 2 - 0.5;
    const offsetY = line.y + line.h / 2 - 0.5;
    const w = line.w * Math.abs(cosine) + line.h * Math.abs(sine);
    const h = line.w * Math.abs(sine) + line.h * Math.abs(cosine);
    const x = 0.5 + offsetX * cosine - offsetY * sine - w / 2;
    const y = 0.5 + offsetX * sine + offsetY * cosine - h / 2;
    return { ...line, x, y, w, h, angle: reportedAngle };
  });
}

function createColumn(prefix: string, x: number, top: number, lineCount = 4) {
  return range(lineCount).map((index) => createLine(`${prefix} ${index}`, x, top + index * 0.028));
}

function getTexts(lines: RecognizedLine[]) {
  return lines.map((line) => line.text);
}

describe('rows', () => {
  test('reads a receipt row by row, whatever order the recognizer uses', () => {
    const shuffledLines = fc.shuffledSubarray(RECEIPT_LINES, { minLength: RECEIPT_LINES.length });
    fc.assert(
      fc.property(shuffledLines, (lines) => {
        expect(arrangeTexts(lines)).toEqual(RECEIPT_TEXTS);
      }),
      { seed: 1 },
    );
  });

  test('gives a joined row the box that encloses its parts', () => {
    const [row] = arrangeInReadingOrder(
      [createLine('Milk', 0.1, 0.5), createLine('1.20', 0.8, 0.502)],
      1,
    );

    expect(row).toMatchObject({
      text: 'Milk 1.20',
      x: 0.1,
      y: 0.5,
      w: expect.closeTo(0.74, 5),
      h: expect.closeTo(0.022, 5),
    });
  });

  test('keeps two offset lines apart, though some tilt would align them', () => {
    const lines = [createLine('Open', 0.1, 0.5), createLine('Exit', 0.8, 0.54)];

    expect(arrangeTexts(lines)).toEqual(['Open', 'Exit']);
  });

  test('keeps small print apart from a headline beside it', () => {
    const lines = [createLine('SALE', 0.1, 0.4, 0.2), createLine('terms apply', 0.7, 0.5)];

    expect(arrangeTexts(lines)).toEqual(['SALE', 'terms apply']);
  });

  test('keeps stacked lines apart when their boxes overlap', () => {
    const lines = [createLine('second', 0.1, 0.508), createLine('the first', 0.1, 0.5)];

    expect(arrangeTexts(lines)).toEqual(['the first', 'second']);
  });

  test.each([undefined, 0])('reads the bubbles of a chat in turn with angle %s', (angle) => {
    const lines = range(8).map((index) => ({
      ...createLine(`see you at the station ${index}`, index % 2 ? 0.7 : 0.05, 0.1 + index * 0.05),
      angle,
    }));

    expect(arrangeTexts(lines)).toEqual(getTexts(lines));
  });

  test('reads every row of a Hebrew receipt from the right', () => {
    const lines = [
      createLine('5.90', 0.1, 0.1),
      createLine('חלב', 0.8, 0.1),
      createLine('7.50', 0.1, 0.2),
      createLine('Cola', 0.8, 0.2),
    ];

    expect(arrangeTexts(lines)).toEqual(['חלב 5.90', 'Cola 7.50']);
  });

  test('reads only the Arabic row of an English receipt from the right', () => {
    const lines = [
      ...RECEIPT_LINES,
      createLine('لزيارتكم', 0.3, 0.7),
      createLine('شكرا', 0.6, 0.7),
    ];

    expect(arrangeTexts(lines)).toEqual([...RECEIPT_TEXTS, 'شكرا لزيارتكم']);
  });
});

describe('tilt', () => {
  test.each([-7, -3, 1, 2, 4, 6])('infers a tilt of %d degrees from the boxes', (degrees) => {
    expect(arrangeTexts(rotateLines(RECEIPT_LINES, degrees))).toEqual(RECEIPT_TEXTS);
  });

  test.each([-25, 12, 90, 96, -90, 180, -176])(
    'follows a reported angle of %d degrees',
    (degrees) => {
      expect(arrangeTexts(rotateLines(RECEIPT_LINES, degrees, degrees))).toEqual(RECEIPT_TEXTS);
    },
  );

  test('corrects a small tilt that the recognizer reports as 0', () => {
    expect(arrangeTexts(rotateLines(RECEIPT_LINES, 1.8, 0))).toEqual(RECEIPT_TEXTS);
  });

  test('accounts for the aspect ratio of the image', () => {
    const lines = rotateLines(RECEIPT_LINES, 10, 10).map((line) => ({
      ...line,
      y: line.y / 2,
      h: line.h / 2,
    }));

    expect(arrangeTexts(lines, 0.5)).toEqual(RECEIPT_TEXTS);
  });
});

describe('sideways and vertical text without an angle', () => {
  test.each([90, -90])('reads a receipt that is turned by %d degrees', (degrees) => {
    expect(arrangeTexts(rotateLines(RECEIPT_LINES, degrees))).toEqual(RECEIPT_TEXTS);
  });

  test('reads vertical Japanese from the right, including a short last line', () => {
    const texts = ['吾輩は猫である。', '名前はまだ', '無い'];
    const lines = texts.map((text, index) => ({
      text,
      x: 0.8 - index * 0.06,
      y: 0.1,
      w: 0.04,
      h: text.length * 0.04,
      confidence: 0.9,
    }));

    expect(arrangeTexts(lines.reverse())).toEqual(texts);
  });

  test('puts a vertical margin note after the main text', () => {
    const note = { text: 'Keep this copy', x: 0.1, y: 0.4, w: 0.02, h: 0.14, confidence: 0.9 };

    expect(arrangeTexts([note, ...RECEIPT_LINES])).toEqual([...RECEIPT_TEXTS, 'Keep this copy']);
  });
});

describe('columns', () => {
  const article = [
    createLine('A title that spans both of the columns below it', 0.2, 0.25),
    ...createColumn('words in the left column', 0.2, 0.3),
    ...createColumn('words in the right column', 0.5, 0.3),
    createLine('A footer that also spans both of the columns', 0.2, 0.45),
  ];

  test('reads prose column by column, between its title and its footer', () => {
    expect(arrangeTexts([...article].reverse())).toEqual(getTexts(article));
  });

  test('finds the columns of a tilted page', () => {
    expect(arrangeTexts(rotateLines(article, 5, 5))).toEqual(getTexts(article));
  });

  test('reads three columns whose baselines do not align', () => {
    const lines = [
      ...createColumn('words in the first column', 0.05, 0.314),
      ...createColumn('words in the second column', 0.35, 0.3),
      ...createColumn('words in the third column', 0.66, 0.307),
    ];

    expect(arrangeTexts([...lines].reverse())).toEqual(getTexts(lines));
  });

  test('reads the left column first when it starts below a picture', () => {
    const lines = [
      ...createColumn('words in the left column', 0.1, 0.412),
      ...createColumn('words in the right column', 0.5, 0.3, 8),
    ];

    expect(arrangeTexts(lines)).toEqual(getTexts(lines));
  });

  test('reads the right column of Hebrew prose first', () => {
    const lines = [
      ...createColumn('מילים בעמודה הימנית', 0.55, 0.3),
      ...createColumn('מילים בעמודה השמאלית', 0.2, 0.3),
    ];

    expect(arrangeTexts([...lines].reverse())).toEqual(getTexts(lines));
  });

  test('finds columns of Chinese prose, which has no spaces', () => {
    const lines = [
      ...createColumn('这是左边一栏里的文字', 0.1, 0.3),
      ...createColumn('这是右边一栏里的文字', 0.5, 0.3),
    ];

    expect(arrangeTexts(lines)).toEqual(getTexts(lines));
  });
});
