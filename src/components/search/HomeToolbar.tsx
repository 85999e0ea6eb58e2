import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToolbarButton } from '@/components/ui/ToolbarButton';
import {
  useResultActionStore,
  useSearchStore,
  useSelectionStore,
  useStores,
} from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBackButton } from '@/hooks/useBackButton';
import { useOpenResultActions } from '@/hooks/useOpenResultActions';
import { useOpenScanScreen } from '@/hooks/useOpenScanScreen';
import { countResults } from '@/stores/searchStore';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

export function HomeToolbar(): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 6);
  const navigation = useAppNavigation();
  const openScanScreen = useOpenScanScreen();
  const openResultActions = useOpenResultActions();
  const { setSelection, endSelection } = useStores().selection.getState();
  const hasResults = useSearchStore((state) => countResults(state) > 0);
  const isSelecting = useSelectionStore((state) => state.isSelecting);
  const hasSelection = useSelectionStore((state) => state.selectedIds.size > 0);
  const isSheetOpen = useResultActionStore((state) => state.target !== null);
  useBackButton(useIsFocused() && isSelecting && !isSheetOpen ? endSelection : null);

  const color = isSelecting ? 'onDark' : 'text';
  const canAct = isSelecting ? hasSelection : hasResults;

  return (
    <View
      role="toolbar"
      style={[styles.toolbar, isSelecting && styles.selecting, { paddingBottom }]}
    >
      <ToolbarButton
        icon={isSelecting ? 'close' : 'checkbox-multiple-marked-circle-outline'}
        label={isSelecting ? 'Cancel' : 'Select'}
        color={color}
        disabled={!isSelecting && !hasResults}
        onPress={isSelecting ? endSelection : () => setSelection([])}
      />
      <ToolbarButton
        icon="tag-outline"
        label="Add keyword"
        color={color}
        disabled={!canAct}
        onPress={() => openResultActions('keyword')}
      />
      <ToolbarButton
        icon="folder-plus-outline"
        label="Create album"
        color={color}
        disabled={!canAct}
        onPress={() => openResultActions('album')}
      />
      {!isSelecting && (
        <>
          <ToolbarButton icon="line-scan" label="Scan" onPress={openScanScreen} />
          <ToolbarButton
            icon="book-open-outline"
            label="Guide"
            onPress={() => navigation.navigate('Guide')}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    flexDirection: 'row',
    paddingHorizontal: 8,
    paddingTop: 4,
    backgroundColor: colors.canvas,
    boxShadow: `0 -12px 24px -4px ${colors.shadow}`,
  },
  selecting: {
    borderTopLeftRadius: RADII.banner,
    borderTopRightRadius: RADII.banner,
    backgroundColor: colors.darkBar,
  },
}));
