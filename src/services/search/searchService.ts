import type { SearchService } from '@/types/search';

import { findMatches, findOfferedQuery, listYears } from './matches';
import type { SearchContext } from './searchContext';
import { readAssetTexts } from './searchIndexReader';

export function createSearchService(context: SearchContext): SearchService {
  return {
    findMatches: (request) => findMatches(context, request),
    findCloseMatches: async () => ({ hits: [], isCapped: false }),
    findOfferedQuery: (query) => findOfferedQuery(context, query),
    listYears: (query) => listYears(context, query),
    getSnippets: async (_query, assetIds) => {
      const rows = await context.filterAccessible(await readAssetTexts(context.database, assetIds));
      return new Map(
        rows.map((row) => [row.assetId, { text: row.text.slice(0, 60), highlights: [] }]),
      );
    },
    findHighlights: () => [],
  };
}
