import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/styles/colors';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { formatNumber } from '@/utils/formatting';

import { AppText } from './AppText';

type StatTileProps = {
  /** Undefined while loading. */
  value: number | undefined;
  label: string;
  color?: ColorName;
  isLarge?: boolean;
};

export function StatTile({ value, label, color, isLarge = false }: StatTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible testID="stat-tile" style={styles.tile}>
      <AppText
        variant={isLarge ? 'pageTitle' : 'sheetTitle'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value === undefined ? '…' : formatNumber(value)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 16,
    borderRadius: RADII.banner,
    backgroundColor: colors.surface,
  },
}));
