import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAppServices } from '@/services/createAppServices';
import { IndexOpenError, type AppServices, type IndexErrorCode } from '@/types/appServices';
import type { PlatformServices } from '@/types/platformServices';

/** While the index is opening, `services` and `errorCode` are both null. */
export type StartupState = {
  services: AppServices | null;
  errorCode: IndexErrorCode | null;
  openIndex(): Promise<void>;
  /** Deletes the index file and opens an empty index. */
  rebuildIndex(): Promise<void>;
  closeIndex(): Promise<void>;
};

export function createStartupStore(platform: PlatformServices): StoreApi<StartupState> {
  const mutex = new Mutex();

  return createStore<StartupState>((set, get) => {
    async function closeServices(errorCode: IndexErrorCode | null): Promise<void> {
      const { services } = get();
      set({ services: null, errorCode });
      // Closing a damaged file can fail, and must not prevent a retry or a rebuild.
      await services?.close().catch(() => undefined);
    }

    async function openServices({
      shouldDeleteFile,
    }: {
      shouldDeleteFile: boolean;
    }): Promise<void> {
      await closeServices(null);
      try {
        if (shouldDeleteFile) await platform.databaseFile.delete();
        const services = await createAppServices(platform);
        services.indexHealth.subscribe(({ isDamaged }) => {
          if (isDamaged) void mutex.runExclusive(() => closeServices('damaged'));
        });
        set({ services });
      } catch (error) {
        set({ errorCode: error instanceof IndexOpenError ? error.code : 'unavailable' });
      }
    }

    return {
      services: null,
      errorCode: null,
      openIndex: () => mutex.runExclusive(() => openServices({ shouldDeleteFile: false })),
      rebuildIndex: () => mutex.runExclusive(() => openServices({ shouldDeleteFile: true })),
      closeIndex: () => mutex.runExclusive(() => closeServices(null)),
    };
  });
}
