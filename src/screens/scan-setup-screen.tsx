import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScopeOptions } from '@/components/scan/ScopeOptions';
import { Button } from '@/components/ui/Button';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { StackPage } from '@/components/ui/StackPage';
import { StatTile } from '@/components/ui/StatTile';
import { WrapRow } from '@/components/ui/WrapRow';
import { useServices } from '@/hooks/appContext';
import { useIndexedValue } from '@/hooks/useIndexedValue';
import { useStartScan } from '@/hooks/useStartScan';
import type { ScreenProps } from '@/types/navigation';

export function ScanSetupScreen({ navigation, route }: ScreenProps<'ScanSetup'>): ReactElement {
  const { scan } = useServices();
  const startScan = useStartScan();
  const [lastScope] = useState(() => scan.getLastScope());
  const scope = route.params?.scope ?? lastScope;
  const result = useIndexedValue(useCallback(() => scan.countScope(scope), [scan, scope]));
  const counts = result.status === 'ready' ? result.value : undefined;

  return (
    <StackPage title="Scan" footer={<Button label="Start" onPress={() => startScan(scope)} />}>
      <ScopeOptions
        scope={scope}
        onChange={(nextScope) => navigation.setParams({ scope: nextScope })}
        onPickAlbum={() => navigation.navigate('AlbumPicker')}
      />
      <View aria-live="polite" style={styles.counts}>
        {result.status === 'failed' ? (
          <NoticeBanner
            icon="alert-circle-outline"
            title="These photos could not be counted"
            subtitle="Try again"
            onPress={result.reloadValue}
          />
        ) : (
          <WrapRow>
            <StatTile isLarge value={counts?.total} label="in this scope" />
            <StatTile isLarge value={counts?.pending} label="still need scanning" color="accent" />
          </WrapRow>
        )}
      </View>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  counts: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 8 },
});
