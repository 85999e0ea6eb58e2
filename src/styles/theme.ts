import { createContext, use } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

type ThemeName = 'light' | 'dark';

export const ThemeNameContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

/** Builds a value once per theme, and returns a hook that selects the current one. */
export function createThemeHook<Value>(
  buildValue: (colors: ThemeColors, themeName: ThemeName) => Value,
): () => Value {
  const values = {
    light: buildValue(LIGHT_COLORS, 'light'),
    dark: buildValue(DARK_COLORS, 'dark'),
  };
  return function useThemedValue() {
    return values[useThemeName()];
  };
}

export const useColors = createThemeHook((colors) => colors);

/** Keeps a white screenshot, or a night photo in the dark theme, from merging with the canvas. */
export function getPhotoEdgeStyle(colors: ThemeColors): ViewStyle {
  return { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.track };
}

export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  return createThemeHook((colors) => StyleSheet.create(buildStyles(colors)));
}
