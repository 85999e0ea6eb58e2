import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ResultActionSheet } from '@/components/actions/ResultActionSheet';
import { PhotoDetailPane } from '@/components/photo/PhotoDetailPane';
import { HomeHeader } from '@/components/search/HomeHeader';
import { HomeToolbar } from '@/components/search/HomeToolbar';
import { ResultGrid } from '@/components/search/ResultGrid';
import { useLibraryStore } from '@/hooks/appContext';
import { useAppLayout } from '@/hooks/useAppLayout';
import { useOpenResult } from '@/hooks/useOpenResult';
import type { ScreenProps } from '@/types/navigation';

const PANE_WIDTH_RATIO = 0.4;

export function HomeScreen({ navigation, route }: ScreenProps<'Home'>): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const { width, isSplitView } = useAppLayout();
  const hasPane = useLibraryStore((state) => state.counts.withText > 0) && isSplitView;
  const paneAssetId = route.params?.paneAssetId ?? null;
  const paneWidth = hasPane ? Math.round(width * PANE_WIDTH_RATIO) : 0;
  const paddingRight = hasPane ? 0 : right;
  const openPhoto = useOpenResult(hasPane, paneAssetId);

  return (
    <View style={styles.screen}>
      <View style={[styles.results, { paddingTop: top, paddingLeft: left, paddingRight }]}>
        <HomeHeader />
        <ResultGrid
          width={width - paneWidth - left - paddingRight}
          activeAssetId={hasPane ? paneAssetId : null}
          onOpenPhoto={openPhoto}
        />
        <HomeToolbar />
      </View>
      {hasPane && (
        <PhotoDetailPane
          width={paneWidth}
          assetId={paneAssetId}
          onChangePhoto={(assetId) => navigation.setParams({ paneAssetId: assetId })}
        />
      )}
      <ResultActionSheet />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  results: { flex: 1 },
});
