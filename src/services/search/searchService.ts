import type { SearchService } from '@/types/search';

import { findCloseMatches } from './closeMatches';
import { createHighlighter } from './highlights';
import { findMatches, findOfferedQuery, listYears } from './matches';
import type { SearchContext } from './searchContext';
import { getSnippets } from './snippets';

export function createSearchService(context: SearchContext): SearchService {
  return {
    findMatches: (request) => findMatches(context, request),
    findCloseMatches: (request, matches, signal) =>
      findCloseMatches(context, request, matches, signal),
    findOfferedQuery: (query) => findOfferedQuery(context, query),
    listYears: (query) => listYears(context, query),
    getSnippets: (query, assetIds) => getSnippets(context, query, assetIds),
    findHighlights: (query, text) => createHighlighter(query)(text),
  };
}
