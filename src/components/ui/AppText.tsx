import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/styles/colors';
import { useColors } from '@/styles/theme';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '@/styles/typography';

export type AppTextProps = TextProps & {
  variant: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

export function AppText({
  variant,
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, centered: { textAlign: 'center' } });
