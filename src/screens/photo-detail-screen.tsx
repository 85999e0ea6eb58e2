import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';

import { PhotoDetailView } from '@/components/photo/PhotoDetailView';
import { useSearchStore } from '@/hooks/appContext';
import { useAppLayout } from '@/hooks/useAppLayout';
import { listResultIds } from '@/stores/searchStore';
import type { ScreenProps } from '@/types/navigation';

export function PhotoDetailScreen({ navigation, route }: ScreenProps<'PhotoDetail'>): ReactElement {
  const { assetId } = route.params;
  const isFocused = useIsFocused();
  const { isSplitView } = useAppLayout();
  const [wasOpenedInSplitView] = useState(isSplitView);
  const isResult = useSearchStore((state) => listResultIds(state).includes(assetId));
  const shouldMoveToPane = isFocused && isResult && isSplitView && !wasOpenedInSplitView;

  // After a rotation to a wide layout, the photo continues beside its results.
  useEffect(() => {
    if (shouldMoveToPane) navigation.popTo('Home', { paneAssetId: assetId });
  }, [shouldMoveToPane, navigation, assetId]);

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <PhotoDetailView
        {...route.params}
        isPane={false}
        onChangePhoto={(nextAssetId) => navigation.setParams({ assetId: nextAssetId })}
        onClose={() => navigation.goBack()}
      />
    </>
  );
}
