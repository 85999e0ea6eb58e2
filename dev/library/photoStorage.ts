import { clear, createStore, del, delMany, setMany, values } from 'idb-keyval';

import type { FakePhoto } from '../fakes/fakePhoto';

/** A generated photo has no `file`, and is stored only once it gets an album or a keyword. */
export type StoredPhoto = { photo: FakePhoto; file?: File };

export type PhotoFile = Required<StoredPhoto>;

const objectStore = createStore('wordlight-library', 'photos');

export function readStoredPhotos(): Promise<StoredPhoto[]> {
  return values<StoredPhoto>(objectStore);
}

/** Writes all of `storedPhotos` in one transaction. */
export function writeStoredPhotos(storedPhotos: StoredPhoto[]): Promise<void> {
  return setMany(
    storedPhotos.map((storedPhoto) => [storedPhoto.photo.id, storedPhoto]),
    objectStore,
  );
}

export function deleteStoredPhoto(assetId: string): Promise<void> {
  return del(assetId, objectStore);
}

export async function deleteStoredGeneratedPhotos(): Promise<void> {
  const generatedPhotos = (await readStoredPhotos()).filter(({ file }) => !file);
  await delMany(
    generatedPhotos.map(({ photo }) => photo.id),
    objectStore,
  );
}

export function clearStoredPhotos(): Promise<void> {
  return clear(objectStore);
}
