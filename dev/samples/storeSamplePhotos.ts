import { millisecondsInDay } from 'date-fns/constants';

import { readImageMetadata } from '../library/imageMetadata';
import { writeStoredPhotos, type PhotoFile } from '../library/photoStorage';
import { SAMPLE_PHOTOS, type SamplePhoto } from './samplePhotos';

async function fetchSamplePhoto(
  id: string,
  { ageDays, ...sample }: SamplePhoto,
): Promise<PhotoFile> {
  const response = await fetch(`/samples/${id}.jpg`);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  const file = new File([await response.blob()], `${id}.jpg`, { type: 'image/jpeg' });
  const { width, height } = await readImageMetadata(file);
  const createdAt = Date.now() - Math.round(ageDays * millisecondsInDay);
  return { photo: { ...sample, id, width, height, createdAt }, file };
}

/** Adds the sample photos to the stored library, dated relative to the current time. */
export async function storeSamplePhotos(): Promise<void> {
  const photoFiles = await Promise.all(
    Object.entries(SAMPLE_PHOTOS).map(([id, sample]) => fetchSamplePhoto(id, sample)),
  );
  await writeStoredPhotos(photoFiles);
}
