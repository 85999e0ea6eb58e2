import { isValid, parse } from 'date-fns';
import { load as loadTags, type ExpandedTags } from 'exifreader';

import type { EpochMs } from '@/types/common';

import type { FakePhoto } from '../fakes/fakePhoto';

type ImageMetadata = Pick<FakePhoto, 'width' | 'height' | 'createdAt' | 'coordinates'>;

/** Resolves to no tags if ExifReader does not support the file's format. */
function readTags(file: File): Promise<ExpandedTags> {
  return loadTags(file, { expanded: true }).catch(() => ({}));
}

/** The size after EXIF rotation, or 0 by 0 if the browser cannot decode `file`. */
async function readUprightSize(file: File): Promise<{ width: number; height: number }> {
  try {
    const bitmap = await createImageBitmap(file);
    const { width, height } = bitmap;
    bitmap.close();
    return { width, height };
  } catch {
    return { width: 0, height: 0 };
  }
}

function getCaptureTime({ exif }: ExpandedTags): EpochMs | undefined {
  const dateTime = exif?.DateTimeOriginal?.description ?? '';
  const utcOffset = exif?.OffsetTimeOriginal?.description ?? '';
  const zonedDate = parse(dateTime + utcOffset, 'yyyy:MM:dd HH:mm:ssXXX', 0);
  const localDate = parse(dateTime, 'yyyy:MM:dd HH:mm:ss', 0);
  return [zonedDate, localDate].find(isValid)?.getTime();
}

export async function readImageMetadata(file: File): Promise<ImageMetadata> {
  const tags = await readTags(file);
  const { Latitude: latitude, Longitude: longitude } = tags.gps ?? {};
  const hasCoordinates = latitude !== undefined && longitude !== undefined;
  return {
    ...(await readUprightSize(file)),
    createdAt: getCaptureTime(tags) ?? file.lastModified,
    coordinates: hasCoordinates ? { latitude, longitude } : undefined,
  };
}

/** A format name such as "HEIC", from the file's signature or else from its extension. */
export async function readFormatName(file: File): Promise<string> {
  const tags = await readTags(file);
  const extension = file.name.slice(file.name.lastIndexOf('.') + 1);
  return tags.file?.FileType?.description ?? extension.toUpperCase();
}
