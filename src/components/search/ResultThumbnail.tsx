import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PhotoImage } from '@/components/ui/PhotoImage';
import { RADII } from '@/styles/metrics';
import { createStylesHook, getPhotoEdgeStyle } from '@/styles/theme';
import type { PhotoReference } from '@/types/photoLibrary';

type ResultThumbnailProps = {
  photo: PhotoReference;
  /** Selected, or open beside the grid. */
  isMarked: boolean;
  hasCheckbox: boolean;
};

function Thumbnail({ photo, isMarked, hasCheckbox }: ResultThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.thumbnail}>
      <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      {isMarked && <View style={styles.outline} />}
      {hasCheckbox && (
        <View style={[styles.checkbox, isMarked && styles.checkedCheckbox]}>
          {isMarked && <Icon name="check-bold" color="onAccent" size={14} />}
        </View>
      )}
    </View>
  );
}

export const ResultThumbnail = memo(Thumbnail, isEqual);

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    aspectRatio: 1,
    marginBottom: 6,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.surfaceStrong,
    ...getPhotoEdgeStyle(colors),
  },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderRadius: RADII.thumbnail,
    borderColor: colors.accent,
  },
  checkbox: {
    position: 'absolute',
    top: 8,
    end: 8,
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colors.onDark,
    backgroundColor: colors.checkboxOverlay,
  },
  checkedCheckbox: { backgroundColor: colors.accent },
}));
