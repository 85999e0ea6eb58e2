import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/styles/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'text', foreground: 'canvas' },
  accent: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'accentContainer', foreground: 'onAccentContainer' },
  neutral: { background: 'surfaceStrong', foreground: 'text' },
  danger: { background: 'danger', foreground: 'canvas' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  isCompact?: boolean;
  maxLineCount?: number;
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  maxLineCount,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={foreground} size={isCompact ? 17 : 20} />}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        color={foreground}
        isCentered
        numberOfLines={maxLineCount}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: RADII.pill,
  },
  compact: { gap: 6, minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 15 },
  label: { flexShrink: 1 },
});
