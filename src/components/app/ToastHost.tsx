import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { useToastStore } from '@/hooks/appContext';
import { RADII } from '@/styles/metrics';

const TOAST_DURATION_MS = 4000;
/** Clears the toolbars and footer buttons. */
const BOTTOM_OFFSET = 84;

export function ToastHost(): ReactElement {
  const { toastId, message, isVisible, hideToast } = useToastStore((state) => state);

  useEffect(() => {
    // The snackbar is a live region, which VoiceOver does not support.
    if (toastId > 0 && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [toastId, message]);

  return (
    <Snackbar
      key={toastId}
      testID="toast"
      visible={isVisible}
      duration={TOAST_DURATION_MS}
      elevation={0}
      pointerEvents="none"
      wrapperStyle={styles.wrapper}
      style={styles.toast}
      onDismiss={hideToast}
    >
      <AppText variant="rowTitle" color="onDark" isCentered>
        {message}
      </AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, alignItems: 'center' },
  toast: { width: '88%', maxWidth: 400, borderRadius: RADII.banner },
});
