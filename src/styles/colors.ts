/** Colours drawn over photos or dark bars, which do not follow the colour scheme. */
const FIXED_COLORS = {
  highlight: '#FDE68A',
  onHighlight: '#020617',
  viewerBackground: '#000000',
  viewerControl: 'rgba(51, 65, 85, 0.82)',
  onDark: '#FFFFFF',
  textBoxFill: 'rgba(96, 165, 250, 0.14)',
  textBoxOutline: 'rgba(96, 165, 250, 0.85)',
  matchedBoxFill: 'rgba(253, 230, 138, 0.42)',
  matchedBoxOutline: '#F59E0B',
  selectedBoxFill: 'rgba(37, 99, 235, 0.3)',
  selectedBoxOutline: '#2563EB',
  checkboxOverlay: 'rgba(2, 6, 23, 0.3)',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  canvas: '#FFFFFF',
  surface: '#F8FAFC',
  surfaceStrong: '#F1F5F9',
  /** Sheets, dialogs and bars that lie above the canvas. */
  elevated: '#FFFFFF',
  darkBar: '#020617',
  track: '#E2E8F0',
  text: '#020617',
  textSecondary: '#475569',
  textMuted: '#64748B',
  accent: '#2563EB',
  onAccent: '#FFFFFF',
  accentContainer: '#DBEAFE',
  onAccentContainer: '#1D4ED8',
  danger: '#DC2626',
  backdrop: 'rgba(2, 6, 23, 0.42)',
  shadow: 'rgba(2, 6, 23, 0.07)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  canvas: '#020617',
  surface: '#0F172A',
  surfaceStrong: '#1E293B',
  elevated: '#0F172A',
  darkBar: '#1E293B',
  track: '#334155',
  text: '#F8FAFC',
  textSecondary: '#CBD5E1',
  textMuted: '#94A3B8',
  accent: '#60A5FA',
  onAccent: '#020617',
  accentContainer: '#172554',
  onAccentContainer: '#BFDBFE',
  danger: '#F87171',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};
