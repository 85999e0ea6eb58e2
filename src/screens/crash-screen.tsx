import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useStores } from '@/hooks/appContext';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const stores = useStores();

  // The stores outlive the error boundary, and their state could cause the same error again.
  async function returnToSearch(): Promise<void> {
    stores.resultAction.getState().closeSheet();
    stores.selection.getState().endSelection();
    await stores.search.getState().submitQuery('');
    resetErrorBoundary();
  }

  return (
    <Page>
      <StatusMessage
        icon="alert-circle-outline"
        title="Something went wrong"
        description="Your photos and their scanned text are safe."
      >
        <Button label="Back to search" variant="accent" onPress={returnToSearch} />
      </StatusMessage>
    </Page>
  );
}
