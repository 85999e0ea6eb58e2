import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PhotoImage } from '@/components/ui/PhotoImage';
import { RowContent } from '@/components/ui/RowContent';
import { useRescanPhoto } from '@/hooks/useRescanPhoto';
import { LIST_ROW, RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import type { FailedPhoto } from '@/types/library';
import { formatPhotoTime } from '@/utils/formatting';

export function FailedPhotoRow({ photo }: { photo: FailedPhoto }): ReactElement {
  const styles = useStyles();
  const { isRescanning, rescanPhoto } = useRescanPhoto(photo.assetId);
  const date = formatPhotoTime(photo.createdAt);
  return (
    <View testID="failed-photo" style={LIST_ROW}>
      <View style={styles.thumbnail}>
        <Icon name="image-broken-variant" color="textMuted" />
        <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      </View>
      <RowContent title={date} subtitle={photo.failReason} />
      <Button
        label="Retry"
        accessibilityHint={`Reads the photo from ${date} again`}
        variant="tonal"
        isCompact
        disabled={isRescanning}
        onPress={rescanPhoto}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.surfaceStrong,
  },
}));
