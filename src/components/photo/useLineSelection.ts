import { useState } from 'react';

import type { Snippet } from '@/types/search';
import { toggleMember } from '@/utils/toggleMember';

type SelectedLines = {
  selectedIndexes: ReadonlySet<number>;
  /** The line that the latest toggle selected, or -1 if it deselected one. */
  lastSelectedIndex: number;
};

export type LineSelection = SelectedLines & {
  toggleLine: (lineIndex: number) => void;
  clearSelection: () => void;
};

const NO_LINES: SelectedLines = { selectedIndexes: new Set(), lastSelectedIndex: -1 };

/** The selection is empty again whenever `lines` changes. */
export function useLineSelection(lines: Snippet[]): LineSelection {
  const [state, setState] = useState({ lines, selected: NO_LINES });
  const selected = state.lines === lines ? state.selected : NO_LINES;

  function toggleLine(lineIndex: number): void {
    const selectedIndexes = toggleMember(selected.selectedIndexes, lineIndex);
    const lastSelectedIndex = selectedIndexes.has(lineIndex) ? lineIndex : -1;
    setState({ lines, selected: { selectedIndexes, lastSelectedIndex } });
  }

  return { ...selected, toggleLine, clearSelection: () => setState({ lines, selected: NO_LINES }) };
}
