import type { StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/types/appServices';
import type { Unsubscribe } from '@/types/common';
import { formatCount, formatNumber } from '@/utils/formatting';

import { createResultActionStore, type ResultActionState } from './resultActionStore';
import { createSearchStore, listResultIds, type SearchState } from './searchStore';
import { createSelectionStore, type SelectionState } from './selectionStore';
import { createToastStore, type ToastState } from './toastStore';

export type AppStores = {
  search: StoreApi<SearchState>;
  selection: StoreApi<SelectionState>;
  resultAction: StoreApi<ResultActionState>;
  toast: StoreApi<ToastState>;
};

export function createAppStores(services: AppServices): AppStores {
  const toast = createToastStore();
  const selection = createSelectionStore();
  const resultAction = createResultActionStore(services.resultActions, ({ addedCount }) => {
    selection.getState().endSelection();
    toast.getState().showToast(`${formatNumber(addedCount)} added`);
  });
  return { search: createSearchStore(services.search), selection, resultAction, toast };
}

/** Loads the first results, and keeps the stores up to date with the services. */
export function connectAppStores(stores: AppStores, services: AppServices): Unsubscribe {
  const { refreshResults } = stores.search.getState();
  const subscriptions = [
    services.library.store.subscribe((state, previous) => {
      if (state.indexRevision !== previous.indexRevision) void refreshResults();
    }),
    stores.search.subscribe((state, previous) => {
      if (state.matches !== previous.matches || state.closeMatches !== previous.closeMatches) {
        stores.selection.getState().retainPhotos(listResultIds(state));
      }
    }),
    services.scan.store.subscribe(({ job }, { job: previousJob }) => {
      const wasReported = previousJob?.state === 'done' && previousJob.id === job?.id;
      if (job?.state !== 'done' || wasReported) return;
      const message = `${formatCount(job.done, 'photo')} scanned, ${formatNumber(job.withText)} with text`;
      stores.toast.getState().showToast(message);
    }),
  ];
  void refreshResults();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
