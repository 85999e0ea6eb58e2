import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AnnouncedText } from '@/components/ui/AnnouncedText';
import { Button } from '@/components/ui/Button';
import { RowContent } from '@/components/ui/RowContent';
import { LIST_ROW } from '@/styles/metrics';
import type { ResultActionSummary } from '@/types/actions';
import { formatCount, formatNumber } from '@/utils/formatting';

type ResultActionOutcomeProps = { summary: ResultActionSummary; onDone: () => void };

/** The outcome of an action that failed for some or all of its photos. */
export function ResultActionOutcome({ summary, onDone }: ResultActionOutcomeProps): ReactElement {
  const failedCount = sumBy(summary.failures, (failure) => failure.count);
  return (
    <>
      <AnnouncedText role="alert" variant="button">
        {`${formatNumber(summary.addedCount)} added, ${formatNumber(failedCount)} failed`}
      </AnnouncedText>
      <View>
        {summary.failures.map(({ reason, count }) => (
          <View key={reason} accessible style={LIST_ROW}>
            <RowContent
              icon="alert-circle-outline"
              iconBackground="surfaceStrong"
              title={formatCount(count, 'photo')}
              subtitle={reason}
            />
          </View>
        ))}
      </View>
      <Button label="Done" onPress={onDone} />
    </>
  );
}
