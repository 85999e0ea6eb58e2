import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { isEqual } from 'es-toolkit';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SectionHeading } from '@/components/ui/SectionHeading';
import { useSearchStore } from '@/hooks/appContext';
import { GUTTER } from '@/styles/metrics';
import { buildResultRows, type ResultRow } from '@/utils/resultRows';

import { getGridLayout } from './gridLayout';
import { ResultsHeader } from './ResultsHeader';
import { ResultTileRow } from './ResultTileRow';
import { useDragSelection } from './useDragSelection';

// The default would follow a surviving row down the list when the query changes.
const SCROLL_ANCHORING = { disabled: true };

type ResultGridProps = {
  width: number;
  /** The photo that is open beside the grid. */
  activeAssetId: string | null;
  onOpenPhoto: (assetId: string) => void;
};

const getRowKey = (row: ResultRow): string => row.key;
const getRowType = (row: ResultRow): string => row.type;

function revealPhoto(list: FlashListRef<ResultRow>, assetId: string): void {
  const index = (list.props.data ?? []).findIndex(
    (row) => row.type === 'tiles' && row.hits.some((hit) => hit.assetId === assetId),
  );
  // computeVisibleIndices throws before the list's first layout.
  if (index === -1 || !list.getLayout(index)) return;
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index < startIndex || index > endIndex) {
    void list.scrollToIndex({ index, animated: true, viewPosition: 0.5 });
  }
}

export function ResultGrid({ width, activeAssetId, onOpenPhoto }: ResultGridProps): ReactElement {
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  // Never defer these: FlashList mutates its layouts during a render, and throws if React
  // interrupts that render.
  const request = useSearchStore((state) => state.request);
  const { query } = request;
  const matches = useSearchStore((state) => state.matches.hits);
  const closeMatches = useSearchStore((state) => state.closeMatches.hits);
  const layout = useMemo(() => getGridLayout(width), [width]);
  const rows = useMemo(
    () => buildResultRows(matches, closeMatches, layout.columnCount),
    [matches, closeMatches, layout],
  );
  const dragGesture = useDragSelection(listRef, layout);

  const displayedRequestRef = useRef(request);
  useLayoutEffect(() => {
    if (isEqual(displayedRequestRef.current, request)) return;
    displayedRequestRef.current = request;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [request]);

  // Follows the open photo when the pane steps to a result that is off screen.
  useEffect(() => {
    if (listRef.current && activeAssetId !== null) revealPhoto(listRef.current, activeAssetId);
  }, [activeAssetId]);

  const renderRow = useCallback<ListRenderItem<ResultRow>>(
    ({ item: row }) =>
      row.type === 'header' ? (
        <SectionHeading title={row.title} />
      ) : (
        <ResultTileRow
          hits={row.hits}
          query={query}
          tileSize={layout.tileSize}
          activeAssetId={activeAssetId}
          onOpenPhoto={onOpenPhoto}
        />
      ),
    [query, layout, activeAssetId, onOpenPhoto],
  );

  if (rows.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        // With a query the keyboard is open, and would cover a centred message.
        contentContainerStyle={[styles.content, query === '' && styles.emptyContent]}
        onScrollBeginDrag={Keyboard.dismiss}
      >
        <ResultsHeader />
      </ScrollView>
    );
  }
  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.grid}>
        <FlashList
          ref={listRef}
          testID="result-grid"
          data={rows}
          drawDistance={layout.tileSize}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          renderItem={renderRow}
          ListHeaderComponent={ResultsHeader}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          onScrollBeginDrag={Keyboard.dismiss}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingBottom: 16 },
  emptyContent: { flexGrow: 1 },
});
