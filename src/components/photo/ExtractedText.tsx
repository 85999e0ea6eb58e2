import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusMessage } from '@/components/ui/StatusMessage';
import type { PhotoText } from '@/types/textRecognizer';
import { splitIntoLines } from '@/utils/textSegments';

import { DetectedItemChips } from './DetectedItemChips';
import { TextLineList } from './TextLineList';
import { useLineSelection } from './useLineSelection';

export function ExtractedText({ photoText }: { photoText: PhotoText }): ReactElement {
  const lines = useMemo(() => splitIntoLines(photoText.text, []), [photoText]);
  const selection = useLineSelection(lines);

  if (lines.length === 0) {
    return (
      <StatusMessage
        icon="text-recognition"
        title="No text found"
        description="Wordlight could not see any text in this photo."
      />
    );
  }
  const header = (
    <View style={styles.header}>
      <DetectedItemChips items={photoText.detections} />
    </View>
  );
  return <TextLineList header={header} lines={lines} selection={selection} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: 10 },
});
