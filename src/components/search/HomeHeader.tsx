import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useSearchStore, useSelectionStore } from '@/hooks/appContext';
import { useAppLayout } from '@/hooks/useAppLayout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { countResults } from '@/stores/searchStore';
import { GUTTER } from '@/styles/metrics';
import { formatCount, formatNumber } from '@/utils/formatting';

import { ScanStatusLine } from './ScanStatusLine';
import { SearchField } from './SearchField';
import { SelectAllButton } from './SelectAllButton';

/** Below this width, a full-size selection count does not fit beside its button. */
const LARGE_COUNT_MIN_WIDTH = 375;

/** Keeps its height in selection mode, so that the grid does not move under a drag. */
export function HomeHeader(): ReactElement {
  const navigation = useAppNavigation();
  const { width, height, isCompactHeight } = useAppLayout();
  const isSelecting = useSelectionStore((state) => state.isSelecting);
  const selectedCount = useSelectionStore((state) => state.selectedIds.size);
  const resultCount = useSearchStore(countResults);
  const isSingleRow = isCompactHeight && width > height;
  const hasSmallCount = isSelecting && width < LARGE_COUNT_MIN_WIDTH;

  return (
    <View style={[styles.header, isSingleRow && styles.row]}>
      <View style={[styles.row, isSingleRow && styles.flexible]}>
        <View style={styles.flexible}>
          <AppText
            role="heading"
            variant={isCompactHeight ? 'sheetTitle' : 'pageTitle'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={hasSmallCount && styles.smallCount}
          >
            {isSelecting ? `${formatNumber(selectedCount)} selected` : 'Wordlight'}
          </AppText>
          {isSelecting ? (
            <AppText variant="caption" color="textSecondary">
              {`of ${formatCount(resultCount, 'result')}`}
            </AppText>
          ) : (
            <ScanStatusLine />
          )}
        </View>
        {isSelecting ? (
          <SelectAllButton />
        ) : (
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </View>
      <View style={isSingleRow && styles.flexible}>
        <SearchField />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  flexible: { flex: 1 },
  smallCount: { fontSize: 24 },
});
