import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { useToastStore } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { GUTTER, RADII } from '@/styles/metrics';

const TOAST_DURATION_MS = 4000;
/** Clears the toolbars, the footer buttons and the line selection bar. */
const BOTTOM_OFFSET = 136;

export function ToastHost(): ReactElement {
  const { toastId, message, isVisible, hideToast } = useToastStore((state) => state);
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
        style={styles.toast}
        contentStyle={styles.content}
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
  toast: { marginHorizontal: GUTTER, borderRadius: RADII.thumbnail },
  // Sizes the toast to its message. At full width it looks like a button.
  content: { flex: -1 },
});
