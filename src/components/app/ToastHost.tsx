import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { useToastStore } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppLayout } from '@/hooks/useAppLayout';
import { GUTTER, RADII } from '@/styles/metrics';

const MAX_TOAST_WIDTH = 320;
const TOAST_DURATION_MS = 4000;
/** Clears the toolbars and footer buttons. */
const BOTTOM_OFFSET = 84;

export function ToastHost(): ReactElement {
  const { toastId, message, isVisible, hideToast } = useToastStore((state) => state);
  const width = Math.min(MAX_TOAST_WIDTH, useAppLayout().width - 2 * GUTTER);
  useAnnouncement(isVisible ? message : null);

  return (
    <View style={styles.host}>
      <Snackbar
        key={toastId}
        testID="toast"
        visible={isVisible}
        duration={TOAST_DURATION_MS}
        elevation={0}
        pointerEvents="none"
        wrapperStyle={styles.wrapper}
        style={[styles.toast, { width }]}
        onDismiss={hideToast}
      >
        <AppText variant="rowTitle" color="canvas" isCentered>
          {message}
        </AppText>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  wrapper: { bottom: BOTTOM_OFFSET, alignItems: 'center' },
  toast: { borderRadius: RADII.thumbnail },
});
