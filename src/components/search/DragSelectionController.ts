import type { FlashListRef } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';
import type { RefObject } from 'react';

import type { AppStores } from '@/stores/appStores';
import { listResultIds } from '@/stores/searchStore';
import type { ResultRow } from '@/utils/resultRows';
import type { Point } from '@/utils/viewerGeometry';

import { getColumnIndex, type GridLayout } from './gridLayout';

const AUTO_SCROLL_EDGE = 56;
const AUTO_SCROLL_STEP = 24;
const AUTO_SCROLL_INTERVAL_MS = 32;

type ActiveDrag = {
  /** The selection from before the drag. */
  initialIds: ReadonlySet<string>;
  anchorId: string;
  currentId: string | null;
  /** A long press near an edge does not scroll until the pointer moves away from here. */
  startY: number;
  pointer: Point;
  autoScrollTimer: ReturnType<typeof setInterval>;
};

/** Selects every result between the first and the current tile, and scrolls near the edges. */
export class DragSelectionController {
  private drag: ActiveDrag | null = null;

  constructor(
    private readonly listRef: RefObject<FlashListRef<ResultRow> | null>,
    private readonly layout: GridLayout,
    private readonly stores: AppStores,
  ) {}

  readonly startDrag = (pointer: Point): void => {
    const anchorId = this.findRowIds(pointer.y)[getColumnIndex(pointer.x, this.layout)];
    if (anchorId === undefined) return;
    this.drag = {
      initialIds: this.stores.selection.getState().selectedIds,
      anchorId,
      currentId: null,
      startY: pointer.y,
      pointer,
      autoScrollTimer: setInterval(() => this.scrollNearEdge(), AUTO_SCROLL_INTERVAL_MS),
    };
    this.moveDrag(pointer);
  };

  readonly moveDrag = (pointer: Point): void => {
    const { drag } = this;
    if (!drag) return;
    drag.pointer = pointer;
    const rowIds = this.findRowIds(pointer.y);
    if (rowIds.length === 0) return;
    const currentId = rowIds[clamp(getColumnIndex(pointer.x, this.layout), 0, rowIds.length - 1)];
    if (currentId === drag.currentId) return;
    drag.currentId = currentId;

    const resultIds = listResultIds(this.stores.search.getState());
    const indexes = [resultIds.indexOf(drag.anchorId), resultIds.indexOf(currentId)];
    if (indexes.includes(-1)) return;
    const draggedIds = resultIds.slice(Math.min(...indexes), Math.max(...indexes) + 1);
    this.stores.selection.getState().setSelection([...drag.initialIds, ...draggedIds]);
  };

  readonly endDrag = (): void => {
    clearInterval(this.drag?.autoScrollTimer);
    this.drag = null;
  };

  /** The asset ids of the row at `y` in the viewport. Empty over a header. */
  private findRowIds(y: number): string[] {
    const list = this.listRef.current;
    if (!list) return [];
    const contentY = y + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    const row = list.props.data?.find((_row, rowIndex) => {
      const rowLayout = list.getLayout(rowIndex);
      return rowLayout && contentY >= rowLayout.y && contentY < rowLayout.y + rowLayout.height;
    });
    return row?.type === 'tiles' ? row.hits.map((hit) => hit.assetId) : [];
  }

  private scrollNearEdge(): void {
    const { drag } = this;
    const list = this.listRef.current;
    if (!drag || !list) return;
    const isNearTop = drag.pointer.y < Math.min(AUTO_SCROLL_EDGE, drag.startY - AUTO_SCROLL_STEP);
    const bottomEdge = list.getWindowSize().height - AUTO_SCROLL_EDGE;
    const isNearBottom = drag.pointer.y > Math.max(bottomEdge, drag.startY + AUTO_SCROLL_STEP);
    if (!isNearTop && !isNearBottom) return;

    const step = isNearTop ? -AUTO_SCROLL_STEP : AUTO_SCROLL_STEP;
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + step);
    list.scrollToOffset({ offset, animated: false });
    this.moveDrag(drag.pointer);
  }
}
