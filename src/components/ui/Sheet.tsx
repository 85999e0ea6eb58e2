import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { noop } from 'es-toolkit';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppLayout } from '@/hooks/useAppLayout';
import { useBackButton } from '@/hooks/useBackButton';
import { GUTTER, MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { IconButton } from './IconButton';
import { ModalPortal } from './ModalLayer';
import { ModalTitle } from './ModalTitle';

const MAX_SHEET_WIDTH = 560;

type SheetProps = {
  title: string;
  isDismissible?: boolean;
  /** The parent then unmounts the sheet. */
  onClose: () => void;
  children: ReactNode;
};

// The library's own background and handle announce themselves as sliders to screen readers.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function SheetCloseButton(): ReactElement {
  const sheet = useBottomSheet();

  function closeSheet(): void {
    Keyboard.dismiss();
    sheet.forceClose();
  }

  return <IconButton icon="close" label="Close" onPress={closeSheet} />;
}

export function Sheet({
  title,
  isDismissible = true,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useAppLayout();
  const marginHorizontal = Math.max(0, (width - MAX_SHEET_WIDTH) / 2);
  useBackButton(isDismissible ? onClose : noop);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessibilityLabel="Dismiss"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        style={[backdropProps.style, styles.backdrop]}
      />
    ),
    [isDismissible, styles],
  );

  return (
    <ModalPortal>
      <View role="dialog" aria-label={title} aria-modal style={StyleSheet.absoluteFill}>
        <BottomSheet
          // The sheet reads the screen height once, so after a rotation it misjudges the keyboard.
          key={width}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backdropComponent={renderBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose={isDismissible}
          enableBlurKeyboardOnGesture
          enableOverDrag={false}
          overDragResistanceFactor={0}
          keyboardBlurBehavior="restore"
          topInset={insets.top}
          style={{ marginHorizontal }}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}>
              <View style={styles.header}>
                <ModalTitle title={title} />
                {isDismissible && <SheetCloseButton />}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </ModalPortal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.elevated,
  },
  handle: {
    alignSelf: 'center',
    width: 48,
    height: 5,
    marginTop: 10,
    marginBottom: 4,
    borderRadius: 3,
    backgroundColor: colors.track,
  },
  content: { gap: 14, paddingHorizontal: GUTTER },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TOUCH_SIZE },
}));
