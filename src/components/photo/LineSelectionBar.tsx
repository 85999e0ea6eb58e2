import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { IconButton } from '@/components/ui/IconButton';
import { useCopyText } from '@/hooks/useCopyText';
import type { Snippet } from '@/types/search';
import { formatCount } from '@/utils/formatting';

import type { LineSelection } from './useLineSelection';

const LEADING_LABEL = /^\S+:\s+/;

/** The words of `line`, without a label such as "Password:" that would push its value off screen. */
function listCopyableWords(line: string): string[] {
  return uniq(line.replace(LEADING_LABEL, '').split(/\s+/)).filter((word) => word !== line);
}

type LineSelectionBarProps = { lines: Snippet[]; selection: LineSelection };

export function LineSelectionBar({ lines, selection }: LineSelectionBarProps): ReactElement {
  const copyText = useCopyText();
  const selectedTexts = lines
    .filter((_line, index) => selection.selectedIndexes.has(index))
    .map((line) => line.text);
  // iOS selects a text view only as a whole, so a single word such as a password gets a button.
  const words = selectedTexts.length === 1 ? listCopyableWords(selectedTexts[0]) : [];

  return (
    <View style={styles.bar}>
      <ChipScroller>
        <IconButton icon="close" label="Deselect lines" onPress={selection.clearSelection} />
        <Button
          label={`Copy ${formatCount(selectedTexts.length, 'line')}`}
          variant="accent"
          isCompact
          onPress={() => copyText(selectedTexts.join('\n'))}
        />
        {words.map((word) => (
          <Button
            key={word}
            aria-label={`Copy ${word}`}
            label={word}
            icon="content-copy"
            variant="tonal"
            isCompact
            onPress={() => copyText(word)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 8 },
});
