import { useState, type ReactElement } from 'react';

import { ScopeCountSummary } from '@/components/scan/ScopeCountSummary';
import { ScopeOptions } from '@/components/scan/ScopeOptions';
import { Button } from '@/components/ui/Button';
import { StackPage } from '@/components/ui/StackPage';
import { useServices } from '@/hooks/appContext';
import { useStartScan } from '@/hooks/useStartScan';
import type { ScreenProps } from '@/types/navigation';

export function ScanSetupScreen({ navigation, route }: ScreenProps<'ScanSetup'>): ReactElement {
  const { scan } = useServices();
  const startScan = useStartScan();
  const [lastScope] = useState(() => scan.getLastScope());
  const scope = route.params?.scope ?? lastScope;
  const footer = (
    <>
      <ScopeCountSummary scope={scope} />
      <Button label="Start" onPress={() => startScan(scope)} />
    </>
  );

  return (
    <StackPage title="Scan" footer={footer}>
      <ScopeOptions
        scope={scope}
        onChange={(nextScope) => navigation.setParams({ scope: nextScope })}
        onPickAlbum={() => navigation.navigate('AlbumPicker')}
      />
    </StackPage>
  );
}
