import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/hooks/appContext';
import type { PhotoReference } from '@/types/photoLibrary';

type PhotoImageProps = Omit<ImageProps, 'source'> & { photo: PhotoReference };

export function PhotoImage({ photo, ...imageProps }: PhotoImageProps): ReactElement {
  const { library } = useServices();
  const cacheKey = `${photo.assetId}@${photo.modifiedAt}`;
  // On Android, expo-image ignores cacheKey for a content URI, and MediaStore ignores the query.
  const uriSuffix = Platform.OS === 'android' ? `?modified=${photo.modifiedAt}` : '';
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: library.getPhotoUri(photo.assetId) + uriSuffix, cacheKey }}
      recyclingKey={cacheKey}
      // A disk cache would keep copies of photos that the user has deleted.
      cachePolicy="memory"
      draggable={false}
      {...imageProps}
    />
  );
}
