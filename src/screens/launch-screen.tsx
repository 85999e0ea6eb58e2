import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/styles/theme';

export function LaunchScreen(): ReactElement {
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label="Opening Wordlight"
      color={colors.accent}
      style={StyleSheet.absoluteFill}
    />
  );
}
