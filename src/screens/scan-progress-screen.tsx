import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { CurrentPhotoPreview } from '@/components/scan/CurrentPhotoPreview';
import { ScanProgressCard } from '@/components/scan/ScanProgressCard';
import type { ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StackPage } from '@/components/ui/StackPage';
import { useScanStore, useServices } from '@/hooks/appContext';
import type { ScanJobState } from '@/types/entities';
import type { ScreenProps } from '@/types/navigation';
import { isJobActive } from '@/utils/scanJobs';

/** How long the full progress bar stays on screen before the return to Home. */
const COMPLETION_DELAY_MS = 900;

const TITLES: Record<ScanJobState, string> = {
  queued: 'Scanning',
  running: 'Scanning',
  paused: 'Paused',
  done: 'Scan complete',
  cancelled: 'Scan cancelled',
};

export function ScanProgressScreen({ navigation }: ScreenProps<'ScanProgress'>): ReactElement {
  const { scan } = useServices();
  const isFocused = useIsFocused();
  const jobState = useScanStore(({ job }) => job?.state ?? 'cancelled');
  const isActive = useScanStore(({ job }) => isJobActive(job));
  const hasCompletedPhotos = useScanStore(({ job }) => job?.state === 'done' && job.done > 0);

  useEffect(() => {
    if (isActive || !isFocused) return;
    const delayMs = hasCompletedPhotos ? COMPLETION_DELAY_MS : 0;
    const timer = setTimeout(() => navigation.popTo('Home'), delayMs);
    return () => clearTimeout(timer);
  }, [isActive, isFocused, hasCompletedPhotos, navigation]);

  const pauseOrResume: ButtonProps =
    jobState === 'paused'
      ? { label: 'Resume', icon: 'play', variant: 'accent', onPress: () => scan.resumeScan() }
      : { label: 'Pause', icon: 'pause', variant: 'neutral', onPress: () => scan.pauseScan() };
  const buttons: ButtonProps[] = [
    { ...pauseOrResume, disabled: !isActive },
    { label: 'Cancel', variant: 'neutral', disabled: !isActive, onPress: () => scan.cancelScan() },
  ];

  return (
    <StackPage title={TITLES[jobState]} footer={<ButtonRow buttons={buttons} />}>
      <CurrentPhotoPreview />
      <ScanProgressCard />
    </StackPage>
  );
}
