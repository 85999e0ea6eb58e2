import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/styles/colors';
import { RADII } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { Icon, type IconName } from './Icon';

type IconBadgeProps = {
  icon: IconName;
  background: ColorName;
  color?: ColorName;
  isLarge?: boolean;
};

export function IconBadge({
  icon,
  background,
  color = 'accent',
  isLarge = false,
}: IconBadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={color} size={isLarge ? 36 : 22} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: RADII.thumbnail,
  },
  large: { width: 72, height: 72, borderRadius: RADII.banner },
});
