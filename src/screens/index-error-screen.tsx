import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Page } from '@/components/ui/Page';
import { StatusMessage } from '@/components/ui/StatusMessage';
import type { IndexErrorCode } from '@/types/appServices';

const MESSAGES: Record<IndexErrorCode, { title: string; description: string }> = {
  damaged: {
    title: 'The index is damaged',
    description: 'Your photos are safe. Rebuild the index, then scan them again.',
  },
  'newer-version': {
    title: 'This index is from a newer Wordlight',
    description: 'Update the app to keep your scans, or rebuild the index and scan again.',
  },
  unavailable: {
    title: 'The index could not be opened',
    description: 'Check that this device has free storage, then try again. Nothing is lost.',
  },
};

type IndexErrorScreenProps = {
  errorCode: IndexErrorCode;
  onRetry: () => void;
  onRebuild: () => void;
};

export function IndexErrorScreen({
  errorCode,
  onRetry,
  onRebuild,
}: IndexErrorScreenProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const canRebuild = errorCode !== 'unavailable';
  const footer = (
    <>
      {canRebuild && <Button label="Rebuild index" onPress={() => setIsConfirming(true)} />}
      <Button label="Try again" variant={canRebuild ? 'neutral' : 'primary'} onPress={onRetry} />
    </>
  );

  return (
    <Page footer={footer}>
      <StatusMessage icon="database-alert-outline" {...MESSAGES[errorCode]} />
      {isConfirming && (
        <ConfirmDialog
          title="Rebuild the index?"
          message="All scanned text and your Wordlight settings are erased. Your photos are not touched."
          confirmLabel="Rebuild"
          isDestructive
          onConfirm={onRebuild}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}
