import { describe, expect, test, vi } from 'vitest';

import { createDeviceTextRecognizer } from '@/device/textRecognizer';
import type { RecognizedLine } from '@/types/textRecognizer';

import { createLine } from '../recognition/fixtures';

function createFixture(engine: 'vision' | 'ml-kit') {
  const nativeModule = {
    engine,
    recognize: vi.fn().mockResolvedValue([[]]),
    detectItems: vi.fn(),
    listLanguages: vi.fn(),
  };
  return { nativeModule, recognizer: createDeviceTextRecognizer(nativeModule) };
}

async function mergeTexts(linesByModel: RecognizedLine[][]) {
  const { nativeModule, recognizer } = createFixture('ml-kit');
  nativeModule.recognize.mockResolvedValue(linesByModel);
  return (await recognizer.recognize('content://a', ['ja', 'ko'])).map((line) => line.text);
}

describe('image options', () => {
  test('reads the whole image within a pixel budget and with no network by default', async () => {
    const { nativeModule, recognizer } = createFixture('vision');

    await recognizer.recognize('ph://a', ['en-US']);

    expect(nativeModule.recognize).toHaveBeenCalledWith('ph://a', ['en-US'], {
      region: { x: 0, y: 0, w: 1, h: 1 },
      maxPixelCount: 16_777_216,
      allowDownload: false,
    });
  });

  test('doubles the pixel budget for a region', async () => {
    const { nativeModule, recognizer } = createFixture('vision');
    const options = { region: { x: 0, y: 0.4, w: 1, h: 0.1 }, allowDownload: true };

    await recognizer.recognize('ph://a', ['en-US'], options);

    expect(nativeModule.recognize.mock.calls[0][2]).toEqual({
      ...options,
      maxPixelCount: 33_554_432,
    });
  });
});

describe('languages', () => {
  test.each([
    ['vision', ['fr-FR', 'en-US'], ['fr-FR', 'en-US']],
    ['vision', ['en-US', 'zh-Hans', 'ru-RU'], ['zh-Hans', 'ru-RU', 'en-US']],
    ['ml-kit', ['en', 'de'], ['latin']],
    ['ml-kit', [], ['latin']],
    ['ml-kit', ['en', 'ja'], ['japanese']],
    ['ml-kit', ['hi', 'mr', 'zh-Hant', 'ko'], ['devanagari', 'chinese', 'korean']],
  ] as const)('for %s maps %j to %j', async (engine, languages, expectedLanguages) => {
    const { nativeModule, recognizer } = createFixture(engine);

    await recognizer.recognize('file:///a.jpg', [...languages]);

    expect(nativeModule.recognize.mock.calls[0][1]).toEqual(expectedLanguages);
  });

  test("sorts Vision's languages by name", async () => {
    const { nativeModule, recognizer } = createFixture('vision');
    const german = { code: 'de-DE', name: 'German' };
    const english = { code: 'en-US', name: 'English' };
    nativeModule.listLanguages.mockResolvedValue([german, english]);

    expect(await recognizer.listLanguages()).toEqual([english, german]);
  });

  test("lists ML Kit's languages without a native call", async () => {
    const { nativeModule, recognizer } = createFixture('ml-kit');

    expect(await recognizer.listLanguages()).toContainEqual({ code: 'ja', name: 'Japanese' });
    expect(nativeModule.listLanguages).not.toHaveBeenCalled();
  });
});

describe('two script models', () => {
  test('returns a Latin line that both read once', async () => {
    const linesByModel = [[createLine('Gate 12', 0.1, 0.1)], [createLine('Gate 12', 0.101, 0.102)]];

    expect(await mergeTexts(linesByModel)).toEqual(['Gate 12']);
  });

  test('prefers the more confident reading of a line', async () => {
    const misreadLine = { ...createLine('人1合可', 0.1, 0.1), confidence: 0.3 };

    expect(await mergeTexts([[misreadLine], [createLine('서울역', 0.1, 0.1)]])).toEqual(['서울역']);
  });

  test('prefers a whole mixed line to its Latin part', async () => {
    const linesByModel = [[createLine('Exit', 0.1, 0.1)], [createLine('Exit 나가는 곳', 0.1, 0.1)]];

    expect(await mergeTexts(linesByModel)).toEqual(['Exit 나가는 곳']);
  });

  test('compares a line with all the parts that the other model split it into', async () => {
    const misreadLine = { ...createLine('人1合可 早社可', 0.1, 0.1), confidence: 0.4 };
    const parts = [createLine('서울역', 0.1, 0.1), createLine('부산역', 0.15, 0.1)];

    expect(await mergeTexts([[misreadLine], parts])).toEqual(['서울역', '부산역']);
  });

  test('keeps equal text at different positions', async () => {
    const linesByModel = [[createLine('Exit', 0.1, 0.1)], [createLine('Exit', 0.8, 0.8)]];

    expect(await mergeTexts(linesByModel)).toEqual(['Exit', 'Exit']);
  });
});

describe('native errors', () => {
  test.each([
    ['ERR_IMAGE_UNAVAILABLE', 'unreadable'],
    ['ERR_IMAGE_DECODE', 'unreadable'],
    ['ERR_IMAGE_IN_CLOUD', 'cloud-only'],
    ['ERR_IMAGE_DOWNLOAD', 'cloud-only'],
    ['ERR_UNEXPECTED', 'engine'],
  ])('maps %s to %s', async (nativeCode, code) => {
    const { nativeModule, recognizer } = createFixture('vision');
    nativeModule.recognize.mockRejectedValue(
      Object.assign(new Error('Simulated failure'), { code: nativeCode }),
    );

    await expect(recognizer.recognize('ph://a', [])).rejects.toMatchObject({
      name: 'RecognitionError',
      code,
    });
  });
});

describe('detectItems', () => {
  test('takes each value from its UTF-16 range', async () => {
    const { nativeModule, recognizer } = createFixture('vision');
    nativeModule.detectItems.mockResolvedValue([{ kind: 'link', start: 3, end: 14 }]);

    expect(await recognizer.detectItems('🧾 example.com')).toEqual([
      { kind: 'link', value: 'example.com', start: 3, end: 14 },
    ]);
  });
});
