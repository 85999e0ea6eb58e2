import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useLibraryStore, useServices } from '@/hooks/appContext';
import { useRunWithToast } from '@/hooks/useRunWithToast';

export function LibraryBanners(): ReactElement {
  const { library } = useServices();
  const runWithToast = useRunWithToast();
  const isLimited = useLibraryStore((state) => state.access === 'limited');
  const hasListingFailed = useLibraryStore((state) => state.reconciliation === 'failed');

  function presentAccessPicker(): Promise<void> {
    return runWithToast(() => library.presentAccessPicker(), {
      failure: 'The photo picker could not be opened.',
    });
  }

  return (
    <>
      {isLimited && (
        <NoticeBanner
          icon="image-lock-outline"
          title="Only selected photos can be scanned"
          subtitle="Change selection"
          onPress={presentAccessPicker}
        />
      )}
      {hasListingFailed && (
        <NoticeBanner
          icon="alert-circle-outline"
          title="Your photo library could not be listed"
          subtitle="Try again"
          onPress={() => library.reconcileIndex()}
        />
      )}
    </>
  );
}
