import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { useResultActionStore } from '@/hooks/appContext';
import { formatCount, formatNumber } from '@/utils/formatting';

import { AlbumConflictChoice } from './AlbumConflictChoice';
import { ResultActionForm } from './ResultActionForm';
import { ResultActionOutcome } from './ResultActionOutcome';

export function ResultActionSheet(): ReactElement | null {
  const target = useResultActionStore((state) => state.target);
  const step = useResultActionStore((state) => state.step);
  const closeSheet = useResultActionStore((state) => state.closeSheet);
  if (!target) return null;

  const photoCount = target.assetIds.length;
  return (
    <Sheet
      title={formatCount(photoCount, 'photo')}
      isDismissible={step.name !== 'running'}
      onClose={closeSheet}
    >
      {step.name === 'form' && (
        <ResultActionForm target={target} errorMessage={step.errorMessage} />
      )}
      {step.name === 'conflict' && <AlbumConflictChoice conflict={step.conflict} />}
      {step.name === 'running' && (
        <>
          <ProgressBar
            label="Progress"
            percent={Math.floor((100 * step.completedCount) / photoCount)}
          />
          <AppText variant="body" color="textSecondary">
            {`${formatNumber(step.completedCount)} of ${formatNumber(photoCount)} done. Keep Wordlight open.`}
          </AppText>
        </>
      )}
      {step.name === 'finished' && (
        <ResultActionOutcome summary={step.summary} onDone={closeSheet} />
      )}
    </Sheet>
  );
}
