import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { listResultIds } from '@/stores/searchStore';
import type { ScreenProps } from '@/types/navigation';

import { useStores } from './appContext';
import { useAppLayout } from './useAppLayout';

/**
 * Returns a function that opens a result in Home's pane, or on its own screen if there is no pane.
 * If a rotation removes the pane, its photo continues on its own screen.
 */
export function useOpenResult(
  hasPane: boolean,
  paneAssetId: string | null,
): (assetId: string) => void {
  const navigation = useNavigation<ScreenProps<'Home'>['navigation']>();
  const isFocused = useIsFocused();
  const { isSplitView } = useAppLayout();
  const stores = useStores();

  const openResult = useCallback(
    (assetId: string) => {
      Keyboard.dismiss();
      if (hasPane) {
        navigation.setParams({ paneAssetId: assetId });
        return;
      }
      const searchState = stores.search.getState();
      const assetIds = listResultIds(searchState);
      navigation.navigate('PhotoDetail', { assetId, assetIds, query: searchState.request.query });
    },
    [hasPane, navigation, stores],
  );

  useEffect(() => {
    if (hasPane || !isFocused || paneAssetId === null) return;
    navigation.setParams({ paneAssetId: null });
    const isActingOnResults =
      stores.selection.getState().isSelecting || stores.resultAction.getState().target !== null;
    if (!isSplitView && !isActingOnResults) openResult(paneAssetId);
  }, [hasPane, isSplitView, isFocused, paneAssetId, navigation, stores, openResult]);

  return openResult;
}
