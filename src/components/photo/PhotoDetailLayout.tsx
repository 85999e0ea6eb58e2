import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { useAppLayout } from '@/hooks/useAppLayout';
import { GUTTER, RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { useTextPanelLayout } from './useTextPanelLayout';

type PhotoDetailLayoutProps = {
  isPane: boolean;
  controls: ReactNode;
  photo: ReactNode;
  actionBar: ReactNode;
  /** The content of the text panel. */
  children: ReactNode;
};

/** The black viewer, with the text panel below it or, in landscape, beside it. */
export function PhotoDetailLayout({
  isPane,
  controls,
  photo,
  actionBar,
  children,
}: PhotoDetailLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useAppLayout();
  const { isCompact } = useTextPanelLayout();
  const [isExpandRequested, setIsExpandRequested] = useState(false);
  const isExpanded = isExpandRequested && photo !== null;
  const isSideBySide = !isPane && width > height;
  const viewerReachesBottom = isExpanded || isSideBySide;

  return (
    <View
      testID="photo-detail"
      style={[
        styles.detail,
        !isPane && { paddingTop: insets.top },
        isSideBySide && { flexDirection: 'row', paddingLeft: insets.left },
        isExpanded && { paddingRight: insets.right },
      ]}
    >
      <View style={[styles.viewer, viewerReachesBottom && { marginBottom: insets.bottom }]}>
        <View style={styles.controls}>{controls}</View>
        {photo}
        {photo !== null && (
          <IconButton
            isOverPhoto
            icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
            label={isExpanded ? 'Show text' : 'Enlarge photo'}
            style={styles.expandButton}
            onPress={() => setIsExpandRequested(!isExpanded)}
          />
        )}
      </View>
      <View
        style={[
          styles.panel,
          { paddingBottom: Math.max(insets.bottom, 4), paddingRight: insets.right },
          isSideBySide && styles.sidePanel,
          isCompact && !isSideBySide && styles.tallPanel,
          isExpanded && styles.hiddenPanel,
        ]}
      >
        <View style={styles.panelContent}>{children}</View>
        {actionBar}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  detail: { flex: 1, backgroundColor: colors.viewerBackground },
  viewer: { flex: 1, overflow: 'hidden' },
  controls: {
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    pointerEvents: 'box-none',
  },
  expandButton: { position: 'absolute', end: GUTTER, bottom: 12 },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.elevated,
  },
  tallPanel: { flex: 1.35 },
  sidePanel: { maxWidth: 480, borderTopRightRadius: 0 },
  hiddenPanel: { display: 'none' },
  panelContent: { flex: 1, paddingHorizontal: GUTTER },
}));
