import type { ScanFilter } from '@/types/entities';
import type { ScanScope } from '@/types/scan';
import { isJobRunning } from '@/utils/scanJobs';

import { useServices, useToastStore } from './appContext';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that starts a scan and shows its progress directly above Home. */
export function useStartScan(): (scope: ScanScope, filter?: ScanFilter) => Promise<void> {
  const { scan } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToastStore((state) => state.showToast);

  return async (scope, filter) => {
    if (isJobRunning(scan.store.getState().job)) {
      showToast('A scan is already running. Try again when it ends.');
      return;
    }
    await scan.startScan(scope, filter);
    const [homeRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home', key: homeRoute.key }, { name: 'ScanProgress' }],
    });
  };
}
