import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useLibraryStore, useScanStore } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStartScan } from '@/hooks/useStartScan';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { formatCount } from '@/utils/formatting';

/** Banners for photos that the last scan left unread. */
export function ScanOffers(): ReactElement {
  const navigation = useAppNavigation();
  const startScan = useStartScan();
  const updateSettings = useUpdateSettings();
  const { changed, cloudOnly, failed } = useLibraryStore((state) => state.counts);
  const hasRecentFailures = useScanStore(({ job }) => job !== null && job.failed > 0);
  const unreadableCount = failed - cloudOnly;

  async function downloadAndScan(): Promise<void> {
    await updateSettings({ isCloudDownloadAllowed: true });
    await startScan({ type: 'all' }, 'cloud-only');
  }

  return (
    <>
      {changed > 0 && (
        <NoticeBanner
          icon="image-plus-outline"
          title={formatCount(changed, 'new or edited photo')}
          subtitle="Scan now"
          onPress={() => startScan({ type: 'all' }, 'changed')}
        />
      )}
      {cloudOnly > 0 && (
        <NoticeBanner
          icon="cloud-download-outline"
          title={`${formatCount(cloudOnly, 'photo')} ${cloudOnly === 1 ? 'is' : 'are'} only in iCloud: download and scan`}
          onPress={downloadAndScan}
        />
      )}
      {hasRecentFailures && unreadableCount > 0 && (
        <NoticeBanner
          icon="alert-circle-outline"
          title={`${formatCount(unreadableCount, 'photo')} could not be read`}
          subtitle="See why"
          onPress={() => navigation.navigate('FailedPhotos')}
        />
      )}
    </>
  );
}
