import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { AppText } from '@/components/ui/AppText';
import { DelayedSpinner } from '@/components/ui/DelayedSpinner';
import { useLoadStatus } from '@/hooks/useLoadStatus';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';
import type { PhotoDetail } from '@/types/library';
import type { Snippet } from '@/types/search';
import { findNearestBoxIndex, type Point, type Size } from '@/utils/viewerGeometry';

import { OversampledPhoto } from './OversampledPhoto';
import { TextBoxOverlay } from './TextBoxOverlay';
import type { LineSelection } from './useLineSelection';

/** Offline, iOS reports neither success nor failure for a photo that is only in iCloud. */
const PHOTO_LOAD_TIMEOUT_MS = 15_000;
const MIN_SWIPE_DISTANCE = 56;
const MAX_UNZOOMED_SCALE = 1.05;
/** Relative to the scale at which the photo covers the viewer, so a tall screenshot zooms further. */
const MAX_COVER_ZOOM = 4;

type ZoomablePhotoProps = {
  detail: PhotoDetail;
  lines: Snippet[];
  selection: LineSelection;
  areBoxesVisible: boolean;
  /** `offset` is 1 for the next result and -1 for the previous one. */
  onSwipe: (offset: number) => void;
};

function getAspectRatio({ width, height }: Size): number {
  return width > 0 && height > 0 ? width / height : 1;
}

export function ZoomablePhoto({
  detail,
  lines,
  selection,
  areBoxesVisible,
  onSwipe,
}: ZoomablePhotoProps): ReactElement {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [viewerSize, handleLayout] = useMeasuredSize();
  // The decoded image is upright, while the library's size can be missing.
  const [decodedSize, setDecodedSize] = useState<Size | null>(null);
  const { status, handleLoad, handleError } = useLoadStatus(PHOTO_LOAD_TIMEOUT_MS);
  if (!viewerSize) return <View style={styles.viewer} onLayout={handleLayout} />;

  const photoSize = fitContainer(getAspectRatio(decodedSize ?? detail), viewerSize);
  const coverScale = Math.max(
    viewerSize.width / photoSize.width,
    viewerSize.height / photoSize.height,
  );
  const getScale = (): number => zoomRef.current?.getState().scale ?? 1;

  const handleTap = ({ x, y }: Point): void => {
    if (!areBoxesVisible) return;
    const point = {
      x: x - (viewerSize.width - photoSize.width) / 2,
      y: y - (viewerSize.height - photoSize.height) / 2,
    };
    const maxDistance = MIN_TOUCH_SIZE / 2 / getScale();
    const lineIndex = findNearestBoxIndex(detail.blocks, photoSize, point, maxDistance);
    if (lineIndex !== -1) selection.toggleLine(lineIndex);
  };

  const handlePanEnd = (pan: { translationX: number; translationY: number }): void => {
    const distance = Math.abs(pan.translationX);
    const isSwipe = distance >= MIN_SWIPE_DISTANCE && distance > Math.abs(pan.translationY);
    if (isSwipe && getScale() <= MAX_UNZOOMED_SCALE) onSwipe(pan.translationX < 0 ? 1 : -1);
  };

  return (
    <View style={styles.viewer} onLayout={handleLayout}>
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={coverScale * MAX_COVER_ZOOM}
        panMode="friction"
        onTap={handleTap}
        onPanEnd={handlePanEnd}
      >
        <View testID="photo-frame" style={photoSize}>
          <OversampledPhoto
            photo={detail}
            size={photoSize}
            onLoad={(size) => {
              setDecodedSize((previous) => previous ?? size);
              handleLoad();
            }}
            onError={handleError}
          />
          {areBoxesVisible && status === 'loaded' && (
            <TextBoxOverlay
              boxes={detail.blocks}
              lines={lines}
              selectedIndexes={selection.selectedIndexes}
            />
          )}
        </View>
      </ResumableZoom>
      <View style={styles.statusOverlay}>
        {status === 'loading' && <DelayedSpinner aria-label="Loading the photo" />}
        {status === 'failed' && (
          <AppText variant="body" color="onDark" isCentered>
            This photo cannot be shown.
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, marginBottom: 8 },
  statusOverlay: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'none' },
});
