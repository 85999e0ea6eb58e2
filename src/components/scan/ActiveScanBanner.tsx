import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useScanStore } from '@/hooks/appContext';
import { useOpenScanScreen } from '@/hooks/useOpenScanScreen';
import { formatNumber } from '@/utils/formatting';

import { PAUSE_MESSAGES } from './pauseMessages';

export function ActiveScanBanner(): ReactElement | null {
  const openScanScreen = useOpenScanScreen();
  const job = useScanStore((state) => state.job);
  const pauseReason = useScanStore((state) => state.pauseReason);
  if (!job) return null;

  const progress = `${formatNumber(job.done)} of ${formatNumber(job.total)}`;
  if (job.state === 'paused') {
    return (
      <NoticeBanner
        icon="pause"
        title={`Scan paused at ${progress}`}
        subtitle={PAUSE_MESSAGES[pauseReason ?? 'user']}
        onPress={openScanScreen}
      />
    );
  }
  return (
    <NoticeBanner
      icon="line-scan"
      title={job.state === 'queued' ? 'Preparing the scan' : `Scanning ${progress}`}
      subtitle="You can search meanwhile"
      onPress={openScanScreen}
    />
  );
}
