import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLibraryStore } from '@/hooks/appContext';
import { formatCount, formatNumber } from '@/utils/formatting';

export function ScanStatusLine(): ReactElement {
  const { scanned, total, failed } = useLibraryStore((state) => state.counts);
  const isCounting = useLibraryStore((state) => state.reconciliation === 'pending') && total === 0;
  return (
    <View accessible style={styles.line}>
      <AppText variant="caption" color="textSecondary">
        {isCounting
          ? 'Counting your photos…'
          : `${formatNumber(scanned)} of ${formatCount(total, 'photo')} scanned`}
      </AppText>
      {failed > 0 && (
        <AppText variant="caption" color="textSecondary">
          {`· ${formatNumber(failed)} failed`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
});
