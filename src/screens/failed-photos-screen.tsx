import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';

import { FailedPhotoRow } from '@/components/settings/FailedPhotoRow';
import { Button } from '@/components/ui/Button';
import { LoadStatus } from '@/components/ui/LoadStatus';
import { StackPage } from '@/components/ui/StackPage';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useServices } from '@/hooks/appContext';
import { useIndexedValue } from '@/hooks/useIndexedValue';
import { useStartScan } from '@/hooks/useStartScan';

export function FailedPhotosScreen(): ReactElement {
  const { photos } = useServices();
  const startScan = useStartScan();
  const result = useIndexedValue(useCallback(() => photos.listFailedPhotos(), [photos]));
  const failedPhotos = result.value;

  if (!failedPhotos || failedPhotos.length === 0) {
    return (
      <StackPage title="Failed photos">
        {failedPhotos ? (
          <StatusMessage
            icon="check"
            title="No failed photos"
            description="A photo that cannot be read is listed here with the reason."
          />
        ) : (
          <LoadStatus result={result} errorTitle="The list could not be loaded" />
        )}
      </StackPage>
    );
  }
  return (
    <StackPage
      title="Failed photos"
      isScrollable={false}
      footer={<Button label="Retry all" onPress={() => startScan({ type: 'all' }, 'failed')} />}
    >
      <FlashList
        data={failedPhotos}
        keyExtractor={(photo) => photo.assetId}
        renderItem={({ item }) => <FailedPhotoRow photo={item} />}
      />
    </StackPage>
  );
}
