import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { useAppLayout } from '@/hooks/useAppLayout';
import { useBackButton } from '@/hooks/useBackButton';
import { GUTTER, RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { ModalPortal } from './ModalLayer';
import { ModalTitle } from './ModalTitle';

const MAX_DIALOG_WIDTH = 420;

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called on both outcomes. The parent then unmounts the dialog. */
  onClose: () => void;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const layout = useAppLayout();
  // On iOS, Paper applies a dialog's maxWidth and maxHeight to the wrong one of its two views.
  const width = Math.min(MAX_DIALOG_WIDTH, layout.width - 2 * GUTTER);
  const maxHeight = layout.height * 0.75;
  useBackButton(onClose);

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <ModalPortal>
      <View role="alertdialog" aria-label={title} style={StyleSheet.absoluteFill}>
        <Dialog visible onDismiss={onClose} style={[styles.dialog, { width }]}>
          <ScrollView
            style={[styles.scrollView, { maxHeight }]}
            contentContainerStyle={styles.content}
          >
            <ModalTitle title={title} />
            <AppText variant="body" color="textSecondary">
              {message}
            </AppText>
            <ButtonRow
              buttons={[
                { label: 'Cancel', variant: 'neutral', onPress: onClose },
                {
                  label: confirmLabel,
                  variant: isDestructive ? 'danger' : 'accent',
                  onPress: handleConfirm,
                },
              ]}
            />
          </ScrollView>
        </Dialog>
      </View>
    </ModalPortal>
  );
}

const useStyles = createStylesHook((colors) => ({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: RADII.card,
    backgroundColor: colors.elevated,
  },
  // Paper adds a top margin to a dialog's first child.
  scrollView: { marginTop: 0, flexGrow: 0 },
  content: { gap: 16, padding: 24 },
}));
