import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/styles/theme';

import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="sectionLabel" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.divider} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: 16,
    paddingBottom: 12,
  },
  title: { flexShrink: 1 },
  divider: { flex: 1, height: 1, backgroundColor: colors.surfaceStrong },
}));
