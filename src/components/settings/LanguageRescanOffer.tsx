import { useCallback, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/appContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useStartScan } from '@/hooks/useStartScan';
import { formatCount } from '@/utils/formatting';

/** Counts once per mount, so its parent keys it by the language set. */
export function LanguageRescanOffer(): ReactElement | null {
  const { scan } = useServices();
  const startScan = useStartScan();
  const { value: counts } = useAsyncValue(
    useCallback(() => scan.countScope({ type: 'all' }, 'other-languages'), [scan]),
  );
  if (!counts || counts.pending === 0) return null;

  return (
    <>
      <AppText role="alert" variant="caption" color="textSecondary" isCentered>
        Photos that were read with other languages keep their text until you rescan them.
      </AppText>
      <Button
        label={`Rescan ${formatCount(counts.pending, 'photo')}`}
        variant="accent"
        onPress={() => startScan({ type: 'all' }, 'other-languages')}
      />
    </>
  );
}
