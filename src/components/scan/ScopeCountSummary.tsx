import type { ReactElement } from 'react';

import { AnnouncedText } from '@/components/ui/AnnouncedText';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { StatTile } from '@/components/ui/StatTile';
import { WrapRow } from '@/components/ui/WrapRow';
import { useAppLayout } from '@/hooks/useAppLayout';
import type { ScanScope } from '@/types/scan';
import { formatNumber } from '@/utils/formatting';

import { useScopeCounts } from './useScopeCounts';

const TOTAL_LABEL = 'in this scope';
/** Below this app height the tiles would cover the scope options. */
const TILES_MIN_HEIGHT = 760;

export function ScopeCountSummary({ scope }: { scope: ScanScope }): ReactElement {
  const { height } = useAppLayout();
  const result = useScopeCounts(scope);
  const counts = result.value;
  const pendingLabel = counts?.pending === 1 ? 'still needs scanning' : 'still need scanning';

  if (result.status === 'failed') {
    return (
      <NoticeBanner
        icon="alert-circle-outline"
        title="These photos could not be counted"
        subtitle="Try again"
        onPress={result.reloadValue}
      />
    );
  }
  if (height < TILES_MIN_HEIGHT) {
    return (
      <AnnouncedText variant="label" color="textSecondary" isCentered>
        {counts
          ? `${formatNumber(counts.total)} ${TOTAL_LABEL}, ${formatNumber(counts.pending)} ${pendingLabel}`
          : 'Counting…'}
      </AnnouncedText>
    );
  }
  return (
    <WrapRow aria-live="polite">
      <StatTile isLarge value={counts?.total} label={TOTAL_LABEL} />
      <StatTile isLarge value={counts?.pending} label={pendingLabel} color="accent" />
    </WrapRow>
  );
}
