import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { usePlatform } from '@/hooks/appContext';
import { useRunWithToast } from '@/hooks/useRunWithToast';

export function AccessDenied(): ReactElement {
  const { handoffs } = usePlatform();
  const runWithToast = useRunWithToast();

  function openAppSettings(): Promise<void> {
    return runWithToast(() => handoffs.openAppSettings(), {
      failure: 'Settings could not be opened. Open it from your home screen.',
    });
  }

  return (
    <Page>
      <StatusMessage
        icon="image-lock-outline"
        title="Wordlight needs your photos"
        description="Photo access is off, so nothing can be scanned or searched. Allow it in your device’s settings. Your photos and their text stay on this device."
      >
        <Button label="Open Settings" variant="accent" onPress={openAppSettings} />
      </StatusMessage>
    </Page>
  );
}
