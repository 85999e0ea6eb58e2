import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AnnouncedText } from '@/components/ui/AnnouncedText';
import { IconButton } from '@/components/ui/IconButton';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

type ResultPagerProps = { index: number; count: number; onStep: (offset: number) => void };

export function ResultPager({ index, count, onStep }: ResultPagerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pager}>
      <IconButton
        isOverPhoto
        icon="chevron-left"
        label="Previous result"
        disabled={index === 0}
        style={styles.button}
        onPress={() => onStep(-1)}
      />
      <AnnouncedText variant="label" color="onDark" maxFontSizeMultiplier={1.3}>
        {`${index + 1} / ${count}`}
      </AnnouncedText>
      <IconButton
        isOverPhoto
        icon="chevron-right"
        label="Next result"
        disabled={index === count - 1}
        style={styles.button}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.viewerControl,
  },
  button: { backgroundColor: 'transparent' },
}));
