import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/styles/theme';

type ProgressBarProps = {
  /** The accessible name. */
  label: string;
  /** An integer from 0 to 100. */
  percent: number;
};

export function ProgressBar({ label, percent }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: 3, backgroundColor: colors.accent },
}));
