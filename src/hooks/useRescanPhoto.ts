import { useState } from 'react';

import { useServices, useToastStore } from './appContext';

type RescanControl = { isRescanning: boolean; rescanPhoto: () => Promise<void> };

export function useRescanPhoto(assetId: string): RescanControl {
  const { scan } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  // An id and not a flag, because a recycled list row keeps its state for another photo.
  const [rescanningId, setRescanningId] = useState<string | null>(null);

  async function rescanPhoto(): Promise<void> {
    setRescanningId(assetId);
    try {
      const { failReason } = await scan.rescanPhoto(assetId);
      showToast(failReason ?? 'Photo rescanned');
    } catch {
      showToast('The photo could not be rescanned.');
    }
    setRescanningId(null);
  }

  return { isRescanning: rescanningId === assetId, rescanPhoto };
}
