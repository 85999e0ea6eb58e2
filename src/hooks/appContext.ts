import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppStores } from '@/stores/appStores';
import type { AppServices } from '@/types/appServices';
import type { ReadonlyStore } from '@/types/common';
import type { PlatformServices } from '@/types/platformServices';

type AppContextValue = {
  platform: PlatformServices;
  services: AppServices;
  stores: AppStores;
};

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context) throw new Error('useAppContext was called outside an AppContext provider');
  return context;
}

export const usePlatform = (): PlatformServices => useAppContext().platform;
export const useServices = (): AppServices => useAppContext().services;
/** For event handlers, which read the current state without subscribing to it. */
export const useStores = (): AppStores => useAppContext().stores;

type StoreHook<State> = <Slice>(selector: (state: State) => Slice) => Slice;

function createStoreHook<State>(
  getStore: (context: AppContextValue) => ReadonlyStore<State>,
): StoreHook<State> {
  return function useStoreSlice(selector) {
    return useStore(getStore(useAppContext()), selector);
  };
}

export const useLibraryStore = createStoreHook(({ services }) => services.library.store);
export const useScanStore = createStoreHook(({ services }) => services.scan.store);
export const useSettingsStore = createStoreHook(({ services }) => services.settings.store);
export const useSearchStore = createStoreHook(({ stores }) => stores.search);
export const useSelectionStore = createStoreHook(({ stores }) => stores.selection);
export const useResultActionStore = createStoreHook(({ stores }) => stores.resultAction);
export const useToastStore = createStoreHook(({ stores }) => stores.toast);
