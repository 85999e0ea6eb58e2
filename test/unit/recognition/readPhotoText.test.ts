import { delay } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  DOWNLOAD_TIMEOUT_MS,
  readPhotoText,
  RECOGNITION_TIMEOUT_MS,
} from '@/services/recognition/readPhotoText';
import { describeRecognitionFailure } from '@/services/recognition/recognitionFailure';
import { RecognitionError, type TextRecognizer } from '@/types/textRecognizer';

import { createLine, createRecognizer } from './fixtures';

function readImage(
  recognize: TextRecognizer['recognize'],
  { width = 3024, height = 4032, allowDownload = false } = {},
) {
  return readPhotoText(
    createRecognizer({ recognize }),
    { uri: 'ph://a', width, height },
    { languages: ['en-US'], allowDownload },
  );
}

function createSlowRecognize(durationMs: number) {
  return () => delay(durationMs).then(() => [createLine('Milk', 0.1, 0.1)]);
}

describe('calls to the recognizer', () => {
  test.each([
    ['a photo', 3024, 4032],
    ['a 200 MP photo', 16320, 12240],
    ['the screenshot of a narrow phone', 904, 2316],
    ['a small banner', 1200, 90],
    ['an image of unknown size', 0, 0],
    ['an image of unknown width', 0, 9000],
  ])('reads %s in one call with no region', async (_name, width, height) => {
    const recognize = vi.fn(async () => []);

    await readImage(recognize, { width, height });

    expect(recognize.mock.calls).toStrictEqual([['ph://a', ['en-US'], { allowDownload: false }]]);
  });

  test('fails the whole photo when one tile fails', async () => {
    const error = new RecognitionError('engine', 'Simulated engine failure');
    const recognize = vi
      .fn()
      .mockResolvedValueOnce([createLine('Milk', 0.1, 0.1)])
      .mockRejectedValue(error);

    await expect(readImage(recognize, { width: 1080, height: 9000 })).rejects.toBe(error);
  });
});

describe('timeouts', () => {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  test.each([
    [false, RECOGNITION_TIMEOUT_MS],
    [true, DOWNLOAD_TIMEOUT_MS],
  ])('fails a hung call with allowDownload %s after %d ms', async (allowDownload, timeoutMs) => {
    const failure = readImage(() => new Promise(() => {}), { allowDownload }).catch(
      describeRecognitionFailure,
    );

    await vi.advanceTimersByTimeAsync(timeoutMs);

    expect(await failure).toEqual({
      failCode: 'timeout',
      failReason: 'Reading this photo took too long.',
    });
  });

  test.each([
    ['a first call of one minute', 60_000, false],
    ['a download of four minutes', 240_000, true],
  ])('waits for %s', async (_name, durationMs, allowDownload) => {
    const result = readImage(createSlowRecognize(durationMs), { allowDownload });

    await vi.advanceTimersByTimeAsync(durationMs);

    expect((await result).text).toBe('Milk');
  });

  test('leaves no timer after a success', async () => {
    await readImage(async () => [createLine('Milk', 0.1, 0.1)]);

    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('describeRecognitionFailure', () => {
  test('prefers the userMessage of the error', () => {
    const error = new RecognitionError('unreadable', 'decode failed', 'HEIC is not supported.');

    expect(describeRecognitionFailure(error)).toEqual({
      failCode: 'unreadable',
      failReason: 'HEIC is not supported.',
    });
  });

  test.each([new Error('/private/photo.jpg'), 'failure', undefined])(
    'reports %s as an engine failure, without its message',
    (error) => {
      expect(describeRecognitionFailure(error)).toEqual({
        failCode: 'engine',
        failReason: 'Text recognition failed on this photo.',
      });
    },
  );
});
