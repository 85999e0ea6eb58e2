import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { MenuRow } from '@/components/ui/MenuRow';
import { useServices } from '@/hooks/appContext';
import { useRunWithToast } from '@/hooks/useRunWithToast';

export function ClearIndexRow(): ReactElement {
  const services = useServices();
  const runWithToast = useRunWithToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isClearing, setIsClearing] = useState(false);

  async function clearIndex(): Promise<void> {
    setIsClearing(true);
    await runWithToast(() => services.clearIndex(), {
      success: 'Index cleared',
      failure: 'The index could not be cleared. Try again.',
    });
    setIsClearing(false);
  }

  return (
    <>
      <MenuRow
        icon="trash-can-outline"
        title="Clear index"
        subtitle={isClearing ? 'Clearing…' : 'Your photos are not touched'}
        isDestructive
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Clear the index?"
          message="Wordlight forgets all the text it has read and stops any scan. Your photos, albums and keywords stay. You will need to scan again to search."
          confirmLabel="Clear index"
          isDestructive
          onConfirm={clearIndex}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
