import { useEffect, useState } from 'react';

import type { PersistentPhotoLibrary } from '../library/PersistentPhotoLibrary';
import type { PhotoFile } from '../library/photoStorage';

type LibraryContents = {
  photoFiles: PhotoFile[];
  photoCountsByAlbum: Map<string, number>;
  photoCountsByKeyword: Map<string, number>;
};

function countOccurrences(labels: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  labels.forEach((label) => counts.set(label, (counts.get(label) ?? 0) + 1));
  return counts;
}

function readLibraryContents(library: PersistentPhotoLibrary): LibraryContents {
  const photos = library.getAllPhotos();
  return {
    photoFiles: library.listPhotoFiles(),
    photoCountsByAlbum: countOccurrences(photos.flatMap((photo) => photo.albumTitles ?? [])),
    photoCountsByKeyword: countOccurrences(photos.flatMap((photo) => photo.keywords ?? [])),
  };
}

export function useLibraryContents(library: PersistentPhotoLibrary): LibraryContents {
  const [contents, setContents] = useState(() => readLibraryContents(library));
  useEffect(
    () => library.subscribeToChanges(() => setContents(readLibraryContents(library))),
    [library],
  );
  return contents;
}
