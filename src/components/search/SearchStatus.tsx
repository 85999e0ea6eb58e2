import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { LoadStatus } from '@/components/ui/LoadStatus';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useLibraryStore, useScanStore, useSearchStore } from '@/hooks/appContext';
import { useOpenScanScreen } from '@/hooks/useOpenScanScreen';
import { isJobActive } from '@/utils/scanJobs';

import { NoMatchesMessage } from './NoMatchesMessage';

/** Says why there are no matches. Renders nothing when there are some. */
export function SearchStatus(): ReactElement | null {
  const openScanScreen = useOpenScanScreen();
  const status = useSearchStore((state) => state.status);
  const { hits, hint } = useSearchStore((state) => state.matches);
  const hasQuery = useSearchStore((state) => state.request.query !== '');
  const refreshResults = useSearchStore((state) => state.refreshResults);
  const isIndexEmpty = useLibraryStore(({ counts }) => counts.scanned + counts.withText === 0);
  const hasNoPermittedPhotos = useLibraryStore(
    ({ access, reconciliation, counts }) =>
      access === 'limited' && reconciliation === 'complete' && counts.total === 0,
  );
  const isScanActive = useScanStore((state) => isJobActive(state.job));

  function describeNextStep(): string {
    if (hasNoPermittedPhotos) return 'Tap Change selection to choose photos.';
    if (isIndexEmpty && !isScanActive) {
      return 'Start with the last few days.\nEach photo is read only once.';
    }
    return 'Photos with text appear here as they are scanned.';
  }

  if (hits.length > 0) return null;
  if (status === 'loading' || status === 'failed') {
    return (
      <LoadStatus
        result={{ status, reloadValue: refreshResults }}
        errorTitle="The search did not work"
      />
    );
  }
  if (hint !== null) return <StatusMessage icon="lightbulb-outline" title={hint} />;
  if (hasQuery && !isIndexEmpty) return <NoMatchesMessage />;

  return (
    <StatusMessage
      icon="text-recognition"
      title={isIndexEmpty ? 'No photos scanned yet' : 'No text found yet'}
      description={describeNextStep()}
    >
      {!isScanActive && (
        <Button label="Scan" icon="line-scan" variant="accent" onPress={openScanScreen} />
      )}
    </StatusMessage>
  );
}
