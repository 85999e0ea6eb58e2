import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { LoadStatus } from '@/components/ui/LoadStatus';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useServices } from '@/hooks/appContext';
import { useIndexedValue } from '@/hooks/useIndexedValue';
import { useInitialFocus } from '@/hooks/useInitialFocus';
import { splitIntoLines } from '@/utils/textSegments';

import { PhotoActionBar } from './PhotoActionBar';
import { PhotoDetailLayout } from './PhotoDetailLayout';
import { PhotoSummary } from './PhotoSummary';
import { ResultPager } from './ResultPager';
import { TextLineList } from './TextLineList';
import { useLineSelection } from './useLineSelection';
import { ZoomablePhoto } from './ZoomablePhoto';

type PhotoDetailViewProps = {
  assetId: string;
  /** The results that the user can step through. */
  assetIds: string[];
  query: string;
  /** True beside the results, false as a screen of its own. */
  isPane: boolean;
  onChangePhoto: (assetId: string) => void;
  onClose: () => void;
};

export function PhotoDetailView({
  assetId,
  assetIds,
  query,
  isPane,
  onChangePhoto,
  onClose,
}: PhotoDetailViewProps): ReactElement {
  const { photos, search } = useServices();
  const backButtonRef = useInitialFocus();
  const [areBoxesVisible, setAreBoxesVisible] = useState(true);
  const result = useIndexedValue(
    useCallback(() => photos.getPhotoDetail(assetId), [photos, assetId]),
  );
  // The previous photo stays on screen while the next one loads, so that the panel does not flash.
  const detail = result.value;
  const text = detail?.scan?.text ?? '';
  const lines = useMemo(
    () => splitIntoLines(text, search.findHighlights(query, text)),
    [search, query, text],
  );
  const selection = useLineSelection(lines);
  const resultIndex = assetIds.indexOf(assetId);
  const hasBoxes = lines.length > 0 && !detail?.isEditedSinceScan;

  function stepResult(offset: number): void {
    const nextAssetId = assetIds[resultIndex + offset];
    if (nextAssetId !== undefined) onChangePhoto(nextAssetId);
  }

  const controls = (
    <>
      <IconButton
        ref={backButtonRef}
        isOverPhoto
        icon="arrow-left"
        label="Back"
        onPress={onClose}
      />
      {assetIds.length > 1 && (
        <ResultPager index={resultIndex} count={assetIds.length} onStep={stepResult} />
      )}
      <IconButton
        isOverPhoto
        icon={areBoxesVisible ? 'eye-outline' : 'eye-off-outline'}
        label={areBoxesVisible ? 'Hide text boxes' : 'Show text boxes'}
        disabled={!hasBoxes}
        onPress={() => setAreBoxesVisible(!areBoxesVisible)}
      />
    </>
  );
  const photo = detail && (
    <ZoomablePhoto
      key={`${detail.assetId}@${detail.modifiedAt}`}
      detail={detail}
      lines={lines}
      selection={selection}
      areBoxesVisible={hasBoxes && areBoxesVisible}
      onSwipe={stepResult}
    />
  );

  return (
    <PhotoDetailLayout
      isPane={isPane}
      controls={controls}
      photo={photo}
      actionBar={detail && <PhotoActionBar key={detail.assetId} detail={detail} />}
    >
      {detail && (
        <TextLineList
          key={detail.assetId}
          header={<PhotoSummary detail={detail} />}
          lines={lines}
          selection={selection}
        />
      )}
      {detail === null && (
        <StatusMessage
          icon="image-off-outline"
          title="This photo is not available"
          description="It was deleted, or Wordlight no longer has access to it."
        />
      )}
      {detail === undefined && (
        <LoadStatus result={result} errorTitle="This photo could not be loaded" />
      )}
    </PhotoDetailLayout>
  );
}
