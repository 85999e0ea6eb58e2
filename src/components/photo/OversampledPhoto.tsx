import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/ui/PhotoImage';
import type { PhotoReference } from '@/types/photoLibrary';
import type { Size } from '@/utils/viewerGeometry';

const MAX_DECODED_PIXELS = 8_000_000;
const MAX_DECODED_EDGE = 8192;

type OversampledPhotoProps = {
  photo: PhotoReference;
  size: Size;
  onLoad: (decodedSize: Size) => void;
  onError: () => void;
};

/**
 * expo-image decodes a photo at the size of its view. A larger view that is scaled down keeps
 * small print sharp under zoom, without decoding a 200 MP photo in full.
 */
export function OversampledPhoto({
  photo,
  size,
  onLoad,
  onError,
}: OversampledPhotoProps): ReactElement {
  const pixelsPerPoint = Math.min(
    Math.sqrt(MAX_DECODED_PIXELS / (size.width * size.height)),
    MAX_DECODED_EDGE / Math.max(size.width, size.height),
  );
  const factor = pixelsPerPoint / PixelRatio.get();
  const oversampledStyle = {
    width: Math.round(size.width * factor),
    height: Math.round(size.height * factor),
    transform: [{ scale: 1 / factor }],
  };

  return (
    <View style={styles.frame}>
      {/* The transform is on a parent, because iOS includes an image's own in its decode size. */}
      <View style={oversampledStyle}>
        <PhotoImage
          photo={photo}
          accessibilityLabel="Photo"
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
          onLoad={({ source }) => onLoad({ width: source.width, height: source.height })}
          onError={onError}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
