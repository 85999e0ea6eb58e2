import { isJobActive } from '@/utils/scanJobs';

import { useServices } from './appContext';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens Scan progress during a scan, and Scan setup otherwise. */
export function useOpenScanScreen(): () => void {
  const { scan } = useServices();
  const navigation = useAppNavigation();
  return () =>
    navigation.navigate(isJobActive(scan.store.getState().job) ? 'ScanProgress' : 'ScanSetup');
}
