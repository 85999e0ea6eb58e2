import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = { medium: 'Inter-Medium', bold: 'Inter-Bold', black: 'Inter-Black' };

const { medium, bold, black } = FONT_FAMILIES;

export const FONT_SOURCES = {
  [medium]: Inter_500Medium,
  [bold]: Inter_700Bold,
  [black]: Inter_900Black,
};

export const TEXT_STYLES = {
  display: { fontFamily: black, fontSize: 38, lineHeight: 44, letterSpacing: -1.5 },
  pageTitle: { fontFamily: black, fontSize: 32, lineHeight: 40, letterSpacing: -1 },
  sheetTitle: { fontFamily: black, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  button: { fontFamily: black, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  snippet: { fontFamily: medium, fontSize: 12, lineHeight: 17 },
  toolbarLabel: { fontFamily: bold, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  sectionLabel: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text that is already large, or that sits in a fixed column, scales less than body text. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.2,
  pageTitle: 1.25,
  sheetTitle: 1.5,
  button: 1.6,
  rowTitle: 2,
  body: 2,
  label: 2,
  caption: 2,
  snippet: 1.6,
  toolbarLabel: 1.2,
  sectionLabel: 2,
};
