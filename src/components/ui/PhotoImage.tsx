import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { useServices } from '@/hooks/appContext';
import type { PhotoReference } from '@/types/photoLibrary';

type PhotoImageProps = Omit<ImageProps, 'source'> & { photo: PhotoReference };

export function PhotoImage({ photo, ...imageProps }: PhotoImageProps): ReactElement {
  const { library } = useServices();
  const cacheKey = `${photo.assetId}@${photo.modifiedAt}`;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: library.getPhotoUri(photo.assetId), cacheKey }}
      recyclingKey={cacheKey}
      // A disk cache would keep copies of photos that the user has deleted.
      cachePolicy="memory"
      draggable={false}
      {...imageProps}
    />
  );
}
