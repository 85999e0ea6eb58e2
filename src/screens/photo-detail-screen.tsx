import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { PhotoDetailView } from '@/components/photo/PhotoDetailView';
import type { ScreenProps } from '@/types/navigation';

export function PhotoDetailScreen({ navigation, route }: ScreenProps<'PhotoDetail'>): ReactElement {
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <PhotoDetailView
        {...route.params}
        isPane={false}
        onChangePhoto={(assetId) => navigation.setParams({ assetId })}
        onClose={() => navigation.goBack()}
      />
    </>
  );
}
