import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActiveScanBanner } from '@/components/scan/ActiveScanBanner';
import { ScanOffers } from '@/components/scan/ScanOffers';
import { AppText } from '@/components/ui/AppText';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useScanStore, useSearchStore } from '@/hooks/appContext';
import { RESULT_LIMIT } from '@/services/search/hitList';
import { isJobActive } from '@/utils/scanJobs';

import { LibraryBanners } from './LibraryBanners';
import { SearchStatus } from './SearchStatus';
import { YearFilter } from './YearFilter';

/** Everything between the search field and the first result. It scrolls with the results. */
export function ResultsHeader(): ReactElement {
  const isScanActive = useScanStore((state) => isJobActive(state.job));
  const hasQuery = useSearchStore((state) => state.request.query !== '');
  const offeredQuery = useSearchStore((state) => state.offeredQuery);
  const submitQuery = useSearchStore((state) => state.submitQuery);
  const isCapped = useSearchStore((state) => state.matches.isCapped || state.closeMatches.isCapped);

  return (
    <View style={styles.header}>
      <YearFilter />
      {offeredQuery !== null && (
        <NoticeBanner
          icon="format-quote-close"
          title={`Search for ${offeredQuery}`}
          subtitle={
            offeredQuery.startsWith('"') ? 'Exactly as you typed it' : 'Without the hyphens'
          }
          onPress={() => submitQuery(offeredQuery)}
        />
      )}
      <LibraryBanners />
      {isScanActive && <ActiveScanBanner />}
      {!isScanActive && !hasQuery && <ScanOffers />}
      {isCapped && (
        <AppText variant="caption" color="textSecondary">
          {`Showing first ${RESULT_LIMIT}`}
        </AppText>
      )}
      <SearchStatus />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, gap: 10, paddingTop: 4 },
});
