import { Keyboard } from 'react-native';

import type { ResultActionType } from '@/stores/resultActionStore';
import { listResultIds } from '@/stores/searchStore';

import { useStores } from './appContext';

/** Returns a function that opens the sheet for the selection, or else for all matches. */
export function useOpenResultActions(): (type: ResultActionType) => Promise<void> {
  const stores = useStores();
  return async (type) => {
    // A tap within the typing pause must not act on the results of the previous query.
    const { inputText, request, submitQuery } = stores.search.getState();
    if (inputText.trim() !== request.query) await submitQuery(inputText);

    const searchState = stores.search.getState();
    const { selectedIds, setSelection } = stores.selection.getState();
    const { openSheet } = stores.resultAction.getState();
    const { query } = searchState.request;
    const { hits, isCapped } = searchState.matches;
    const matchedIds = hits.map((hit) => hit.assetId);
    Keyboard.dismiss();

    if (selectedIds.size > 0) {
      openSheet(type, {
        assetIds: listResultIds(searchState).filter((assetId) => selectedIds.has(assetId)),
        query,
        source: 'selection',
        isCapped: isCapped && selectedIds.size === matchedIds.length,
      });
    } else if (query !== '' && matchedIds.length > 0) {
      openSheet(type, { assetIds: matchedIds, query, source: 'matches', isCapped });
    } else {
      setSelection([]);
      stores.toast.getState().showToast('Select photos first');
    }
  };
}
