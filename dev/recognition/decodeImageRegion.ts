import { FULL_IMAGE_BOX } from '@/services/recognition/boxes';
import type { NormalizedBox } from '@/types/common';
import { RecognitionError } from '@/types/textRecognizer';

import { readFormatName } from '../library/imageMetadata';

const MAX_PIXEL_COUNT = 4_000_000;

async function decodeImage(file: File): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(file, { imageOrientation: 'from-image' });
  } catch {
    const formatName = await readFormatName(file);
    throw new RecognitionError(
      'unreadable',
      `createImageBitmap failed for format ${formatName}`,
      `This browser cannot open this ${formatName} file.`,
    );
  }
}

/** Draws `region` of the upright image, downscaled to at most `MAX_PIXEL_COUNT` pixels. */
export async function decodeImageRegion(
  file: File,
  region: NormalizedBox = FULL_IMAGE_BOX,
): Promise<OffscreenCanvas> {
  const bitmap = await decodeImage(file);
  const regionWidth = region.w * bitmap.width;
  const regionHeight = region.h * bitmap.height;
  const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (regionWidth * regionHeight)));
  const canvas = new OffscreenCanvas(
    Math.ceil(regionWidth * scale),
    Math.ceil(regionHeight * scale),
  );
  const context = canvas.getContext('2d')!;

  // Without a background, tesseract reads transparent pixels as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.scale(scale, scale);
  context.drawImage(bitmap, -region.x * bitmap.width, -region.y * bitmap.height);
  bitmap.close();
  return canvas;
}
