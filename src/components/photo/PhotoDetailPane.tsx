import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusMessage } from '@/components/ui/StatusMessage';
import { useSearchStore } from '@/hooks/appContext';
import { useFocusRestoration } from '@/hooks/useFocusRestoration';
import { listResultIds } from '@/stores/searchStore';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { PhotoDetailView } from './PhotoDetailView';

type PhotoDetailPaneProps = {
  width: number;
  assetId: string | null;
  onChangePhoto: (assetId: string | null) => void;
};

/** Photo detail beside the results. It keeps its width when empty, so the grid never reflows. */
export function PhotoDetailPane({
  width,
  assetId,
  onChangePhoto,
}: PhotoDetailPaneProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const query = useSearchStore((state) => state.request.query);
  const matches = useSearchStore((state) => state.matches);
  const closeMatches = useSearchStore((state) => state.closeMatches);
  const assetIds = useMemo(() => listResultIds({ matches, closeMatches }), [matches, closeMatches]);
  const isOpen = assetId !== null && assetIds.includes(assetId);
  useFocusRestoration(isOpen);

  // Otherwise a photo that left the results would reopen by itself on a later query.
  useEffect(() => {
    if (assetId !== null && !isOpen) onChangePhoto(null);
  }, [assetId, isOpen, onChangePhoto]);

  return (
    // Starts below the status bar, whose dark icons would be invisible on the black viewer.
    <View style={[styles.pane, { width, marginTop: insets.top + 12 }]}>
      {isOpen ? (
        <PhotoDetailView
          isPane
          assetId={assetId}
          assetIds={assetIds}
          query={query}
          onChangePhoto={onChangePhoto}
          onClose={() => onChangePhoto(null)}
        />
      ) : (
        <StatusMessage
          icon="image-search-outline"
          title="No photo open"
          description="Choose a result to read its text."
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pane: { overflow: 'hidden', borderTopLeftRadius: RADII.card, backgroundColor: colors.surface },
}));
