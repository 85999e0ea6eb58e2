import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { PhotoImage } from '@/components/ui/PhotoImage';
import { useScanStore } from '@/hooks/appContext';
import { RADII } from '@/styles/metrics';
import { createStylesHook, getPhotoEdgeStyle } from '@/styles/theme';

export function CurrentPhotoPreview(): ReactElement {
  const styles = useStyles();
  const currentPhoto = useScanStore((state) => state.currentPhoto);
  const isDone = useScanStore((state) => state.job?.state === 'done');
  return (
    <View style={styles.preview}>
      <IconBadge icon={isDone ? 'check' : 'line-scan'} background="canvas" isLarge />
      {currentPhoto && (
        <PhotoImage
          photo={currentPhoto}
          accessibilityLabel="The photo being scanned"
          // Keeps the previous photo on screen until the next one has loaded.
          recyclingKey={null}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 80,
    maxHeight: 480,
    marginBottom: 14,
    overflow: 'hidden',
    borderRadius: RADII.card + 8,
    backgroundColor: colors.surfaceStrong,
    ...getPhotoEdgeStyle(colors),
  },
}));
