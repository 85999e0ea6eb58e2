import { isEqual } from 'es-toolkit';
import { useEffect } from 'react';

import { useServices } from './appContext';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';

/** `useAsyncValue` for data that must be loaded again when the index or the library changes. */
export function useIndexedValue<Value>(loader: () => Promise<Value>): AsyncValue<Value> {
  const { library } = useServices();
  const result = useAsyncValue(loader);
  const { reloadValue } = result;
  useEffect(
    () =>
      library.store.subscribe((state, previousState) => {
        if (!isEqual(state, previousState)) reloadValue();
      }),
    [library, reloadValue],
  );
  return result;
}
