import { useWindowDimensions } from 'react-native';

import { useAppLayout } from '@/hooks/useAppLayout';

// App heights at normal text size.
const REGULAR_PANEL_MIN_HEIGHT = 760;
const PINNED_HEADER_MIN_HEIGHT = { portrait: 560, landscape: 360 };

type TextPanelLayout = {
  /** The panel takes more of the screen, and its header is smaller. */
  isCompact: boolean;
  /** False if a pinned header would leave no room for lines. It then scrolls with them. */
  isHeaderPinned: boolean;
};

export function useTextPanelLayout(): TextPanelLayout {
  const { width, height } = useAppLayout();
  const scaledHeight = height / useWindowDimensions().fontScale;
  const orientation = width > height ? 'landscape' : 'portrait';
  return {
    isCompact: scaledHeight < REGULAR_PANEL_MIN_HEIGHT,
    isHeaderPinned: scaledHeight >= PINNED_HEADER_MIN_HEIGHT[orientation],
  };
}
