import { once } from 'es-toolkit';
import { createScheduler, createWorker, OEM, type Line, type Scheduler } from 'tesseract.js';

import {
  RecognitionError,
  type Detection,
  type RecognitionLanguage,
  type RecognitionOptions,
  type RecognizedLine,
  type TextRecognizer,
} from '@/types/textRecognizer';

import { FakeTextRecognizer } from '../fakes/FakeTextRecognizer';
import type { PersistentPhotoLibrary } from '../library/PersistentPhotoLibrary';
import { decodeImageRegion } from './decodeImageRegion';
import { findDetections } from './findDetections';
import { isConfidentLine } from './isConfidentLine';

// The output of scripts/buildWorkers.ts.
const WORKER_OPTIONS = {
  workerPath: '/dist/worker.min.js',
  corePath: '/dist',
  langPath: '/dist',
  cacheMethod: 'none',
};

async function startWorkers(workerCount: number): Promise<Scheduler> {
  const scheduler = createScheduler();
  const workers = await Promise.all(
    Array.from({ length: workerCount }, () => createWorker('eng', OEM.LSTM_ONLY, WORKER_OPTIONS)),
  );
  for (const worker of workers) {
    // By default, tesseract's diagnostics go to console.error.
    await worker.setParameters({ debug_file: '/dev/null' });
    scheduler.addWorker(worker);
  }
  return scheduler;
}

function normalizeLine({ text, confidence, bbox }: Line, image: OffscreenCanvas): RecognizedLine {
  return {
    text: text.trim(),
    confidence: confidence / 100,
    x: bbox.x0 / image.width,
    y: bbox.y0 / image.height,
    w: (bbox.x1 - bbox.x0) / image.width,
    h: (bbox.y1 - bbox.y0) / image.height,
  };
}

/** Reads image files with tesseract.js. Generated photos have no file and use the fake recognizer. */
export class TesseractTextRecognizer implements TextRecognizer {
  readonly concurrency = 2;

  private readonly fakeRecognizer: FakeTextRecognizer;
  private readonly getScheduler = once(() => startWorkers(this.concurrency));

  constructor(private readonly library: PersistentPhotoLibrary) {
    this.fakeRecognizer = new FakeTextRecognizer(library);
  }

  async recognize(
    assetUri: string,
    languages: string[],
    options: RecognitionOptions = {},
  ): Promise<RecognizedLine[]> {
    const file = this.library.findFileByUri(assetUri);
    if (!file) return this.fakeRecognizer.recognize(assetUri, languages, options);

    const image = await decodeImageRegion(file, options.region);
    const lines = await this.readLines(image);
    return lines.filter(isConfidentLine).map((line) => normalizeLine(line, image));
  }

  async detectItems(text: string): Promise<Detection[]> {
    return findDetections(text);
  }

  async listLanguages(): Promise<RecognitionLanguage[]> {
    return [{ code: 'en-US', name: 'English' }];
  }

  private async readLines(image: OffscreenCanvas): Promise<Line[]> {
    try {
      const scheduler = await this.getScheduler();
      const { data } = await scheduler.addJob('recognize', image, {}, { blocks: true });
      const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
      return paragraphs.flatMap((paragraph) => paragraph.lines);
    } catch (error) {
      throw new RecognitionError('engine', `tesseract.js failed: ${String(error)}`);
    }
  }
}
