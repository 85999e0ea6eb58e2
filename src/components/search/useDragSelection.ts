import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, type RefObject } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useStores } from '@/hooks/appContext';
import type { ResultRow } from '@/utils/resultRows';

import { DragSelectionController } from './DragSelectionController';
import type { GridLayout } from './gridLayout';

export const LONG_PRESS_MS = 300;
/** Later than the tile's own long press, which keeps the release from counting as a tap. */
const DRAG_ACTIVATION_MS = LONG_PRESS_MS + 50;

/** Returns the gesture that selects a run of tiles after a long press. */
export function useDragSelection(
  listRef: RefObject<FlashListRef<ResultRow> | null>,
  layout: GridLayout,
): PanGesture {
  const stores = useStores();
  const controller = useMemo(
    () => new DragSelectionController(listRef, layout, stores),
    [listRef, layout, stores],
  );
  useEffect(() => () => controller.endDrag(), [controller]);

  return useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activateAfterLongPress(DRAG_ACTIVATION_MS)
        .onStart(controller.startDrag)
        .onUpdate(controller.moveDrag)
        .onFinalize(controller.endDrag),
    [controller],
  );
}
