import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { noop } from 'es-toolkit';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { HighlightedText } from '@/components/ui/HighlightedText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import type { Snippet } from '@/types/search';

import { LineSelectionBar } from './LineSelectionBar';
import type { LineSelection } from './useLineSelection';
import { useTextPanelLayout } from './useTextPanelLayout';

type TextLineListProps = { header: ReactElement; lines: Snippet[]; selection: LineSelection };

export function TextLineList({ header, lines, selection }: TextLineListProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Snippet>>(null);
  const { isHeaderPinned } = useTextPanelLayout();
  const { selectedIndexes, lastSelectedIndex, toggleLine } = selection;

  function revealLine(index: number, animated: boolean): void {
    const list = listRef.current;
    if (!list || index === -1) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index <= startIndex || index >= endIndex - 1) {
      void list.scrollToIndex({ index, animated, viewPosition: 0.3 });
    }
  }

  function revealFirstMatch(): void {
    // Without a pinned header, this would scroll the date and the chips out of view.
    if (!isHeaderPinned) return;
    revealLine(
      lines.findIndex((line) => line.highlights.length > 0),
      false,
    );
  }

  useEffect(() => revealLine(lastSelectedIndex, true), [lastSelectedIndex]);

  const renderLine: ListRenderItem<Snippet> = ({ item: line, index }) => (
    <Touchable
      testID="text-line"
      role="checkbox"
      aria-checked={selectedIndexes.has(index)}
      style={[
        styles.line,
        index === 0 && styles.firstLine,
        index === lines.length - 1 && styles.lastLine,
        selectedIndexes.has(index) && styles.selectedLine,
      ]}
      onPress={() => toggleLine(index)}
      // A long press selects text. Without this handler its release would count as a press.
      onLongPress={noop}
    >
      <HighlightedText selectable snippet={line} variant="body" />
    </Touchable>
  );

  return (
    <>
      {isHeaderPinned && header}
      <View style={[styles.list, isHeaderPinned && styles.roundedList]}>
        <FlashList
          ref={listRef}
          data={lines}
          renderItem={renderLine}
          ListHeaderComponent={isHeaderPinned ? null : header}
          onLoad={revealFirstMatch}
        />
      </View>
      {selectedIndexes.size > 0 && <LineSelectionBar lines={lines} selection={selection} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { flex: 1 },
  roundedList: { overflow: 'hidden', borderRadius: RADII.banner },
  line: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 18,
    paddingVertical: 6,
    backgroundColor: colors.surfaceStrong,
  },
  firstLine: { borderTopLeftRadius: RADII.banner, borderTopRightRadius: RADII.banner },
  lastLine: { borderBottomLeftRadius: RADII.banner, borderBottomRightRadius: RADII.banner },
  selectedLine: { backgroundColor: colors.accentContainer },
}));
