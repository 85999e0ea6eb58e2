import { debounce, isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HitList, MatchList, SearchRequest, SearchService } from '@/types/search';

const SEARCH_DEBOUNCE_MS = 200;

const NO_HITS: HitList = { hits: [], isCapped: false };
const NO_MATCHES: MatchList = { ...NO_HITS, hint: null };

export type SearchState = {
  /** The text in the search field. */
  inputText: string;
  /** The request that the lists below answer. */
  request: SearchRequest;
  /** `partial`: matches are shown and close matches are still loading. */
  status: 'loading' | 'partial' | 'complete' | 'failed';
  matches: MatchList;
  closeMatches: HitList;
  offeredQuery: string | null;
  years: number[];
  /** Updates the field, and searches after a pause in typing. */
  setInputText(inputText: string): void;
  /** Updates the field, and searches at once. */
  submitQuery(query: string): Promise<void>;
  selectYear(year: number | null): Promise<void>;
  /** Reruns the latest request after the index changed. */
  refreshResults(): Promise<void>;
};

/** Keeps the previous reference for an equal value, so that its subscribers do not render. */
function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return isEqual(previous, next) ? previous : next;
}

export function createSearchStore(search: SearchService): StoreApi<SearchState> {
  let latestRequest: SearchRequest = { query: '', year: null };
  let activeController: AbortController | null = null;
  let isRefreshQueued = false;

  return createStore<SearchState>((set, get) => {
    async function loadResults(request: SearchRequest, signal: AbortSignal): Promise<void> {
      const matches = await search.findMatches(request);
      if (signal.aborted) return;
      showMatches(request, matches);

      const [offeredQuery, years] = await Promise.all([
        search.findOfferedQuery(request.query),
        request.query === '' ? [] : search.listYears(request.query),
      ]);
      if (signal.aborted) return;
      set({ offeredQuery, years: reuseIfEqual(get().years, years) });

      const closeMatches = await search.findCloseMatches(request, matches, signal);
      if (signal.aborted) return;
      set({ status: 'complete', closeMatches: reuseIfEqual(get().closeMatches, closeMatches) });
    }

    function showMatches(request: SearchRequest, matches: MatchList): void {
      const state = get();
      if (state.status !== 'complete' || !isEqual(state.request, request)) {
        set({ request, matches, status: 'partial', closeMatches: NO_HITS, offeredQuery: null });
        return;
      }
      // On a refresh, close matches stay on screen until their replacement arrives.
      const matchedIds = new Set(matches.hits.map((hit) => hit.assetId));
      const closeHits = state.closeMatches.hits.filter((hit) => !matchedIds.has(hit.assetId));
      set({
        matches: reuseIfEqual(state.matches, matches),
        closeMatches: reuseIfEqual(state.closeMatches, { ...state.closeMatches, hits: closeHits }),
      });
    }

    async function runRequest(request: SearchRequest): Promise<void> {
      latestRequest = request;
      isRefreshQueued = false;
      activeController?.abort();
      activeController = new AbortController();
      const { signal } = activeController;
      try {
        await loadResults(request, signal);
      } catch {
        if (signal.aborted) return;
        set({
          request,
          status: 'failed',
          matches: NO_MATCHES,
          closeMatches: NO_HITS,
          offeredQuery: null,
          years: [],
        });
      }
      if (signal.aborted) return;
      activeController = null;
      if (isRefreshQueued) await runRequest(request);
    }

    // A new query resets the year, which would otherwise hide its results from other years.
    function runInputText(): Promise<void> {
      const query = get().inputText.trim();
      return runRequest({ query, year: query === latestRequest.query ? latestRequest.year : null });
    }

    const runInputTextDebounced = debounce(runInputText, SEARCH_DEBOUNCE_MS);

    return {
      inputText: '',
      request: latestRequest,
      status: 'loading',
      matches: NO_MATCHES,
      closeMatches: NO_HITS,
      offeredQuery: null,
      years: [],
      setInputText: (inputText) => {
        set({ inputText });
        runInputTextDebounced();
      },
      submitQuery: (query) => {
        runInputTextDebounced.cancel();
        set({ inputText: query });
        return runInputText();
      },
      selectYear: (year) => runRequest({ query: latestRequest.query, year }),
      refreshResults: async () => {
        // Aborting the active request on each scan batch could starve its close matches.
        if (activeController) isRefreshQueued = true;
        else await runRequest(latestRequest);
      },
    };
  });
}

/** The asset ids of the matches, then of the close matches. */
export function listResultIds(state: Pick<SearchState, 'matches' | 'closeMatches'>): string[] {
  return [...state.matches.hits, ...state.closeMatches.hits].map((hit) => hit.assetId);
}

export function countResults(state: SearchState): number {
  return state.matches.hits.length + state.closeMatches.hits.length;
}
