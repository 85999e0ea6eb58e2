import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { FAKE_CURRENT_TIME } from '../../dev/fakes/createFakePlatform';
import type { FakePhoto } from '../../dev/fakes/fakePhoto';

export function getTimeDaysAgo(dayCount: number) {
  return FAKE_CURRENT_TIME - dayCount * millisecondsInDay;
}

export function createPhoto(id: string, fields: Partial<FakePhoto> = {}): FakePhoto {
  return { id, createdAt: getTimeDaysAgo(1), lines: ['receipt'], ...fields };
}

/** Photos "p0", "p1" and so on, newest first and one minute apart, that read "receipt". */
export function createPhotos(
  photoCount: number,
  getFields: (index: number) => Partial<FakePhoto> = () => ({}),
) {
  return Array.from({ length: photoCount }, (_, index) =>
    createPhoto(`p${index}`, {
      createdAt: FAKE_CURRENT_TIME - (index + 1) * millisecondsInMinute,
      ...getFields(index),
    }),
  );
}

export function getIds(photos: FakePhoto[]) {
  return photos.map((photo) => photo.id);
}
