import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightedText } from '@/components/ui/HighlightedText';
import { Icon } from '@/components/ui/Icon';
import { PhotoImage } from '@/components/ui/PhotoImage';
import { Touchable } from '@/components/ui/Touchable';
import { useSelectionStore, useStores } from '@/hooks/appContext';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import type { SearchHit, Snippet } from '@/types/search';
import { formatDateTime } from '@/utils/formatting';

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
  const styles = useStyles();
  const { selection } = useStores();
  const isSelecting = useSelectionStore((state) => state.isSelecting);
  const isSelected = useSelectionStore((state) => state.selectedIds.has(hit.assetId));

  function handlePress(): void {
    if (isSelecting) selection.getState().togglePhoto(hit.assetId);
    else onOpenPhoto(hit.assetId);
  }

  function handleLongPress(): void {
    const { selectedIds, setSelection } = selection.getState();
    setSelection([...selectedIds, hit.assetId]);
  }

  return (
    <Touchable
      testID="result-tile"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      aria-label={`${snippet.text}, ${formatDateTime(hit.createdAt)}`}
      delayLongPress={LONG_PRESS_MS}
      style={{ width: size }}
      onPress={handlePress}
      onLongPress={handleLongPress}
    >
      <View style={styles.thumbnail}>
        <PhotoImage photo={hit} style={StyleSheet.absoluteFill} />
        {(isSelecting ? isSelected : isActive) && <View style={styles.outline} />}
        {isSelecting && (
          <View style={[styles.checkbox, isSelected && styles.checkedCheckbox]}>
            {isSelected && <Icon name="check-bold" color="onAccent" size={14} />}
          </View>
        )}
      </View>
      <HighlightedText
        snippet={snippet}
        variant="snippet"
        color="textSecondary"
        numberOfLines={SNIPPET_LINE_COUNT}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    aspectRatio: 1,
    marginBottom: 6,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.surfaceStrong,
  },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderRadius: RADII.thumbnail,
    borderColor: colors.accent,
  },
  checkbox: {
    position: 'absolute',
    top: 8,
    end: 8,
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colors.onDark,
    backgroundColor: colors.checkboxOverlay,
  },
  checkedCheckbox: { backgroundColor: colors.accent },
}));
