import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AnnouncedText } from '@/components/ui/AnnouncedText';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useScanStore } from '@/hooks/appContext';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import type { ScanJob } from '@/types/entities';
import { formatNumber, formatRemainingTime } from '@/utils/formatting';

import { PAUSE_MESSAGES } from './pauseMessages';

function getPercentDone(job: ScanJob): number {
  if (job.state === 'done') return 100;
  return job.total === 0 ? 0 : Math.floor((100 * job.done) / job.total);
}

function describeProgress(job: ScanJob, remainingMs: number | null): string {
  if (job.state === 'queued') return 'Finding the photos to scan…';
  const parts = [`${formatNumber(job.withText)} with text`];
  if (job.failed > 0) parts.push(`${formatNumber(job.failed)} failed`);
  if (job.state === 'running' && remainingMs !== null) parts.push(formatRemainingTime(remainingMs));
  return parts.join(' · ');
}

export function ScanProgressCard(): ReactElement | null {
  const styles = useStyles();
  const { job, remainingMs, pauseReason } = useScanStore((state) => state);
  if (!job) return null;

  const percent = getPercentDone(job);
  return (
    <View style={styles.card}>
      <View style={styles.counts}>
        <AppText variant="sheetTitle" style={styles.count}>
          {`${formatNumber(job.done)}/${formatNumber(job.total)}`}
        </AppText>
        <AppText variant="rowTitle" color="accent">{`${percent}%`}</AppText>
      </View>
      <ProgressBar label="Scan progress" percent={percent} />
      <AppText variant="caption" color="textSecondary">
        {describeProgress(job, remainingMs)}
      </AppText>
      {pauseReason && (
        <AnnouncedText role="alert" variant="rowTitle">
          {PAUSE_MESSAGES[pauseReason]}
        </AnnouncedText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 12, padding: 24, borderRadius: RADII.card, backgroundColor: colors.surface },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  count: { letterSpacing: 0.5, fontVariant: ['tabular-nums'] },
}));
