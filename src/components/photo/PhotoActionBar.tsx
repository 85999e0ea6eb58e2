import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ToolbarButton, type ToolbarButtonProps } from '@/components/ui/ToolbarButton';
import { useServices } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCopyText } from '@/hooks/useCopyText';
import { useRescanPhoto } from '@/hooks/useRescanPhoto';
import { useRunWithToast } from '@/hooks/useRunWithToast';
import type { PhotoDetail } from '@/types/library';
import { formatPhotoTime } from '@/utils/formatting';

function PhotoAction(props: ToolbarButtonProps): ReactElement {
  return <ToolbarButton iconColor="accent" style={styles.action} {...props} />;
}

export function PhotoActionBar({ detail }: { detail: PhotoDetail }): ReactElement {
  const { textActions } = useServices();
  const navigation = useAppNavigation();
  const runWithToast = useRunWithToast();
  const copyText = useCopyText();
  const { isRescanning, rescanPhoto } = useRescanPhoto(detail.assetId);
  const [isDateDialogOpen, setIsDateDialogOpen] = useState(false);
  const { assetId, createdAt, coordinates } = detail;
  const text = detail.scan?.text ?? '';

  function shareTextDocument(): Promise<void> {
    return runWithToast(() => textActions.shareTextDocument(text, createdAt), {
      failure: 'The text document could not be shared.',
    });
  }

  function openInPhotos(): Promise<void> {
    return runWithToast(() => textActions.openInPhotos(assetId), {
      failure: 'Your photo library could not be opened.',
    });
  }

  return (
    <View role="toolbar" style={styles.bar}>
      <PhotoAction
        icon="content-copy"
        label="Copy all"
        disabled={text === ''}
        onPress={() => copyText(text)}
      />
      <PhotoAction
        icon="file-document-outline"
        label="Share as text document"
        style={styles.wideAction}
        disabled={text === ''}
        onPress={shareTextDocument}
      />
      <PhotoAction
        icon="image-outline"
        label="Open in Photos library"
        style={styles.wideAction}
        onPress={textActions.canOpenSinglePhoto ? openInPhotos : () => setIsDateDialogOpen(true)}
      />
      {coordinates && (
        <PhotoAction
          icon="map-marker-radius-outline"
          label="Show location"
          onPress={() => navigation.navigate('Location', { coordinates })}
        />
      )}
      <PhotoAction
        icon="refresh"
        label={isRescanning ? 'Reading…' : 'Rescan'}
        disabled={isRescanning}
        onPress={rescanPhoto}
      />
      {isDateDialogOpen && (
        <ConfirmDialog
          title={formatPhotoTime(createdAt)}
          message="Wordlight can open the Photos app, but cannot jump to this photo. Look for this date in your library."
          confirmLabel="Open Photos"
          onConfirm={openInPhotos}
          onClose={() => setIsDateDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: 8, paddingTop: 4 },
  action: { flexBasis: 0 },
  wideAction: { flexBasis: 0, flexGrow: 1.4 },
});
