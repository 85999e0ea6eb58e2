import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnnouncedText } from '@/components/ui/AnnouncedText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useLibraryStore, useScanStore } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LibraryCounts } from '@/types/library';
import { formatCount, formatNumber } from '@/utils/formatting';
import { isJobActive } from '@/utils/scanJobs';

function describeUnsearchedPhotos({ unscanned, failed, changed }: LibraryCounts): string | null {
  if (unscanned > 0) {
    const failedSuffix = failed > 0 ? `, ${formatNumber(failed)} failed` : '';
    return `${formatCount(unscanned, 'photo')} not scanned yet${failedSuffix}`;
  }
  if (changed > 0) return `${formatCount(changed, 'photo')} edited since the last scan`;
  return failed > 0 ? `${formatCount(failed, 'photo')} could not be read` : null;
}

/** Kept short, so that close matches are visible below it while the keyboard is open. */
export function NoMatchesMessage(): ReactElement {
  const navigation = useAppNavigation();
  const counts = useLibraryStore((state) => state.counts);
  const isScanActive = useScanStore((state) => isJobActive(state.job));
  const hasPhotosToScan = counts.unscanned + counts.changed > 0;

  return (
    <View style={styles.message}>
      <AnnouncedText role="heading" variant="sheetTitle" isCentered>
        No photos contain this text
      </AnnouncedText>
      <AppText variant="body" color="textSecondary" isCentered>
        {describeUnsearchedPhotos(counts) ?? 'Try a shorter word, or another word from the photo.'}
      </AppText>
      {!isScanActive && hasPhotosToScan && (
        <Button
          label="Scan the rest"
          icon="line-scan"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('ScanSetup', { scope: { type: 'all' } })}
        />
      )}
      {!hasPhotosToScan && counts.failed > 0 && (
        <Button
          label="See failed photos"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('FailedPhotos')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 8, paddingTop: 28, paddingBottom: 12 },
});
