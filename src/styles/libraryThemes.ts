import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { createThemeHook } from './theme';

export const usePaperTheme = createThemeHook((colors, themeName): MD3Theme => {
  const baseTheme = themeName === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.canvas,
      surface: colors.elevated,
      onSurface: colors.text,
      inverseSurface: colors.text,
      error: colors.danger,
      backdrop: colors.backdrop,
    },
  };
});

export const useNavigationTheme = createThemeHook((colors, themeName): Theme => {
  const baseTheme = themeName === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: colors.accent, background: colors.canvas },
  };
});
