import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { GUTTER } from '@/styles/metrics';

/** One row of chips that scrolls sideways, through the gutters of its parent. */
export function ChipScroller(viewProps: Omit<ViewProps, 'style'>): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View style={styles.chips} {...viewProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  chips: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER },
});
