import { createContext, use } from 'react';

import { REGULAR_MIN_HEIGHT, SPLIT_VIEW_MIN_WIDTH } from '@/styles/metrics';
import type { Size } from '@/utils/viewerGeometry';

type AppLayout = Size & { isSplitView: boolean; isCompactHeight: boolean };

/** The measured size of the app's root view. */
export const AppSizeContext = createContext<Size>({ width: 0, height: 0 });

export function useAppLayout(): AppLayout {
  const { width, height } = use(AppSizeContext);
  const isCompactHeight = height < REGULAR_MIN_HEIGHT;
  const isSplitView = width >= SPLIT_VIEW_MIN_WIDTH && !isCompactHeight;
  return { width, height, isSplitView, isCompactHeight };
}
