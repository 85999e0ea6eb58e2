import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { PhotoDetail } from '@/types/library';
import { formatPhotoTime } from '@/utils/formatting';

import { DetectedItemChips } from './DetectedItemChips';
import { useTextPanelLayout } from './useTextPanelLayout';

function describeScan({ scan, isEditedSinceScan }: PhotoDetail): string | null {
  if (!scan) return 'This photo has not been scanned. Tap Rescan to read it.';
  if (isEditedSinceScan)
    return 'This photo was edited after its scan. Tap Rescan to read it again.';
  if (scan.failReason !== null) return scan.failReason;
  return scan.hasText ? null : 'No text was found in this photo.';
}

export function PhotoSummary({ detail }: { detail: PhotoDetail }): ReactElement {
  const { isCompact } = useTextPanelLayout();
  const scanNote = describeScan(detail);
  return (
    <View style={isCompact ? styles.compactSummary : styles.summary}>
      <AppText role="heading" variant={isCompact ? 'button' : 'sheetTitle'}>
        {formatPhotoTime(detail.createdAt)}
      </AppText>
      {scanNote !== null && (
        <AppText variant={isCompact ? 'caption' : 'body'} color="textSecondary">
          {scanNote}
        </AppText>
      )}
      <DetectedItemChips items={detail.items} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingTop: 20, paddingBottom: 12 },
  compactSummary: { gap: 6, paddingTop: 16, paddingBottom: 8 },
});
