import { createStore, type StoreApi } from 'zustand/vanilla';

import { toggleMember } from '@/utils/toggleMember';

export type SelectionState = {
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
  /** Enters selection mode with exactly these photos selected. */
  setSelection(assetIds: Iterable<string>): void;
  togglePhoto(assetId: string): void;
  /** Deselects every photo that is not in `assetIds`. */
  retainPhotos(assetIds: string[]): void;
  endSelection(): void;
};

export function createSelectionStore(): StoreApi<SelectionState> {
  return createStore<SelectionState>((set, get) => ({
    isSelecting: false,
    selectedIds: new Set(),
    setSelection: (assetIds) => set({ isSelecting: true, selectedIds: new Set(assetIds) }),
    togglePhoto: (assetId) => set({ selectedIds: toggleMember(get().selectedIds, assetId) }),
    retainPhotos: (assetIds) => {
      const { selectedIds } = get();
      const retainedIds = assetIds.filter((assetId) => selectedIds.has(assetId));
      if (retainedIds.length !== selectedIds.size) set({ selectedIds: new Set(retainedIds) });
    },
    endSelection: () => set({ isSelecting: false, selectedIds: new Set() }),
  }));
}
