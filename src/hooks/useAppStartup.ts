import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createStartupStore, type StartupState } from '@/stores/startupStore';
import type { PlatformServices } from '@/types/platformServices';

/** Keeps the index open while the calling component is mounted. */
export function useAppStartup(platform: PlatformServices): StartupState {
  const [store] = useState(() => createStartupStore(platform));
  useEffect(() => {
    const { openIndex, closeIndex } = store.getState();
    void openIndex();
    return () => void closeIndex();
  }, [store]);
  return useStore(store);
}
