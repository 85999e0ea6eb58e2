import { useCallback } from 'react';

import { useServices } from '@/hooks/appContext';
import type { AsyncValue } from '@/hooks/useAsyncValue';
import { useIndexedValue } from '@/hooks/useIndexedValue';
import { serializeScope } from '@/services/scan/scanScope';
import type { ScanScope, ScopeCounts } from '@/types/scan';

import { DAY_OPTIONS } from './ScopeOptions';

const PRESET_SCOPES: ScanScope[] = [
  ...DAY_OPTIONS.map((days): ScanScope => ({ type: 'days', days })),
  { type: 'all' },
];

/** Counts every preset at once, because concurrent counts share one listing of the library. */
export function useScopeCounts(selectedScope: ScanScope): AsyncValue<ScopeCounts> {
  const { scan } = useServices();
  const albumScope = selectedScope.type === 'album' ? selectedScope : null;
  const result = useIndexedValue(
    useCallback(async () => {
      const scopes = albumScope ? [...PRESET_SCOPES, albumScope] : PRESET_SCOPES;
      const counts = await Promise.all(scopes.map((scope) => scan.countScope(scope)));
      return new Map(scopes.map((scope, index) => [serializeScope(scope), counts[index]]));
    }, [scan, albumScope]),
  );
  return { ...result, value: result.value?.get(serializeScope(selectedScope)) };
}
