import { GUTTER } from '@/styles/metrics';

export const TILE_GAP = 8;
const MIN_COLUMN_COUNT = 3;
const MIN_TILE_SIZE = 140;

export type GridLayout = { columnCount: number; tileSize: number };

export function getGridLayout(gridWidth: number): GridLayout {
  const availableWidth = gridWidth - 2 * GUTTER + TILE_GAP;
  const fittingCount = Math.floor(availableWidth / (MIN_TILE_SIZE + TILE_GAP));
  const columnCount = Math.max(MIN_COLUMN_COUNT, fittingCount);
  return { columnCount, tileSize: availableWidth / columnCount - TILE_GAP };
}

/** The column under `x`, measured from the grid's edge. It can lie outside the grid. */
export function getColumnIndex(x: number, layout: GridLayout): number {
  return Math.floor((x - GUTTER + TILE_GAP / 2) / (layout.tileSize + TILE_GAP));
}
