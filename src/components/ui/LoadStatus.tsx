import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AsyncValue } from '@/hooks/useAsyncValue';
import { useColors } from '@/styles/theme';

import { Button } from './Button';
import { DelayedSpinner } from './DelayedSpinner';
import { StatusMessage } from './StatusMessage';

type LoadStatusProps = {
  result: Pick<AsyncValue<unknown>, 'status' | 'reloadValue'>;
  errorTitle: string;
};

/** Shown in place of a value that is loading or that failed to load. */
export function LoadStatus({ result, errorTitle }: LoadStatusProps): ReactElement {
  const colors = useColors();
  if (result.status !== 'failed') {
    return <DelayedSpinner aria-label="Loading" color={colors.accent} style={styles.spinner} />;
  }
  return (
    <StatusMessage icon="alert-circle-outline" title={errorTitle}>
      <Button label="Try again" variant="accent" onPress={result.reloadValue} />
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, paddingVertical: 48 },
});
