import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';

import { LoadStatus } from '@/components/ui/LoadStatus';
import { MenuRow } from '@/components/ui/MenuRow';
import { StackPage } from '@/components/ui/StackPage';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useServices } from '@/hooks/appContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { ScreenProps } from '@/types/navigation';

export function AlbumPickerScreen({ navigation }: ScreenProps<'AlbumPicker'>): ReactElement {
  const { library } = useServices();
  const result = useAsyncValue(useCallback(() => library.listAlbums(), [library]));
  const albums = result.value;

  function renderContent(): ReactElement {
    if (!albums) return <LoadStatus result={result} errorTitle="Your albums could not be listed" />;
    if (albums.length === 0) {
      return (
        <StatusMessage
          icon="image-album"
          title="No albums"
          description="Wordlight cannot see any album. Go back to scan recent photos or all photos."
        />
      );
    }
    return (
      <FlashList
        data={albums}
        keyExtractor={(album) => album.id}
        renderItem={({ item: album }) => (
          <MenuRow
            icon="image-album"
            title={album.title}
            onPress={() =>
              navigation.popTo('ScanSetup', { scope: { type: 'album', albumId: album.id } })
            }
          />
        )}
      />
    );
  }

  return (
    <StackPage title="Choose an album" isScrollable={false}>
      {renderContent()}
    </StackPage>
  );
}
