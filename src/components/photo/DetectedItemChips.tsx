import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/appContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useCopyText } from '@/hooks/useCopyText';
import { useRunWithToast } from '@/hooks/useRunWithToast';
import type { Detection } from '@/types/textRecognizer';

import { DETECTED_ITEM_KINDS } from './detectedItemKinds';

/** A chip omits the scheme to leave room for the host. The sheet shows the whole link. */
const WEB_SCHEME = /^https?:\/\//;

type DetectedItemSheetProps = { item: Detection; canOpen: boolean; onClose: () => void };

function DetectedItemSheet({ item, canOpen, onClose }: DetectedItemSheetProps): ReactElement {
  const { textActions } = useServices();
  const runWithToast = useRunWithToast();
  const copyText = useCopyText();
  const { icon, name, actionLabel, failure } = DETECTED_ITEM_KINDS[item.kind];

  function openItem(): Promise<void> {
    onClose();
    return runWithToast(() => textActions.openDetectedItem(item), { failure });
  }

  function copyItem(): Promise<void> {
    onClose();
    return copyText(item.value);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <AppText selectable variant="body">
        {item.value}
      </AppText>
      {canOpen && <Button label={actionLabel} icon={icon} variant="accent" onPress={openItem} />}
      <Button label="Copy" icon="content-copy" variant="neutral" onPress={copyItem} />
    </Sheet>
  );
}

export function DetectedItemChips({ items }: { items: Detection[] }): ReactElement | null {
  const { textActions } = useServices();
  const isScreenFocused = useIsFocused();
  const [activeItem, setActiveItem] = useState<Detection | null>(null);
  const closeSheet = useCallback(() => setActiveItem(null), []);
  const { value: canPlaceCalls = false } = useAsyncValue(
    useCallback(() => textActions.canPlaceCalls(), [textActions]),
  );
  if (items.length === 0) return null;

  return (
    <>
      <ChipScroller>
        {items.map((item) => (
          <Button
            key={`${item.kind}:${item.start}`}
            testID={`${item.kind}-chip`}
            aria-label={`${DETECTED_ITEM_KINDS[item.kind].name} ${item.value}`}
            label={item.value.replace(WEB_SCHEME, '')}
            icon={DETECTED_ITEM_KINDS[item.kind].icon}
            variant="tonal"
            isCompact
            maxLineCount={1}
            style={styles.chip}
            onPress={() => setActiveItem(item)}
          />
        ))}
      </ChipScroller>
      {activeItem && isScreenFocused && (
        <DetectedItemSheet
          item={activeItem}
          canOpen={activeItem.kind !== 'phone' || canPlaceCalls}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 220 },
});
