import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInitialFocus } from '@/hooks/useInitialFocus';

import { AppText } from './AppText';

/** The heading of a sheet or dialog. It takes focus when the modal opens. */
export function ModalTitle({ title }: { title: string }): ReactElement {
  const titleRef = useInitialFocus();
  return (
    <View ref={titleRef} accessible role="heading" tabIndex={-1} style={styles.title}>
      <AppText variant="sheetTitle">{title}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
