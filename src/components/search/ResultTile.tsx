import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { HighlightedText } from '@/components/ui/HighlightedText';
import { Touchable } from '@/components/ui/Touchable';
import { useSelectionStore, useStores } from '@/hooks/appContext';
import type { SearchHit, Snippet } from '@/types/search';
import { formatPhotoTime } from '@/utils/formatting';

import { ResultThumbnail } from './ResultThumbnail';
import { LONG_PRESS_MS } from './useDragSelection';

export const SNIPPET_LINE_COUNT = 2;
const EMPTY_SNIPPET: Snippet = { text: '', highlights: [] };

type ResultTileProps = {
  hit: SearchHit;
  snippet: Snippet | undefined;
  size: number;
  isActive: boolean;
  onOpenPhoto: (assetId: string) => void;
};

export function ResultTile({
  hit,
  snippet = EMPTY_SNIPPET,
  size,
  isActive,
  onOpenPhoto,
}: ResultTileProps): ReactElement {
  const { selection } = useStores();
  const isSelecting = useSelectionStore((state) => state.isSelecting);
  const isSelected = useSelectionStore((state) => state.selectedIds.has(hit.assetId));

  function handlePress(): void {
    if (isSelecting) selection.getState().togglePhoto(hit.assetId);
    else onOpenPhoto(hit.assetId);
  }

  function handleLongPress(): void {
    // The keyboard would cover the selection toolbar.
    Keyboard.dismiss();
    const { selectedIds, setSelection } = selection.getState();
    setSelection([...selectedIds, hit.assetId]);
  }

  return (
    <Touchable
      testID="result-tile"
      // Stays a button while selecting: in a browser, a new role would replace it during a touch.
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelecting ? isSelected : undefined}
      aria-label={`${snippet.text}, ${formatPhotoTime(hit.createdAt)}`}
      delayLongPress={LONG_PRESS_MS}
      style={{ width: size }}
      onPress={handlePress}
      onLongPress={handleLongPress}
    >
      <ResultThumbnail
        photo={hit}
        isMarked={isSelecting ? isSelected : isActive}
        hasCheckbox={isSelecting}
      />
      <HighlightedText
        snippet={snippet}
        variant="snippet"
        color="textSecondary"
        numberOfLines={SNIPPET_LINE_COUNT}
      />
    </Touchable>
  );
}
