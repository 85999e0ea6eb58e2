import type { EpochMs, TextRange } from './common';
import type { PhotoReference } from './photoLibrary';

export type SearchRequest = {
  query: string;
  /** A calendar year in local time, or null for any time. */
  year: number | null;
};

export type SearchHit = PhotoReference & { createdAt: EpochMs };

/** Newest first. `isCapped` is true when the result limit cut the list. */
export type HitList = { hits: SearchHit[]; isCapped: boolean };

export type MatchList = HitList & {
  /** Why the query was not run, for the user, such as "Add a word to include". */
  hint: string | null;
};

/** A single-line excerpt of a photo's text, with the ranges of `text` to highlight. */
export type Snippet = { text: string; highlights: TextRange[] };

/** No method returns a photo, or its text, that is hidden or deleted. */
export interface SearchService {
  /** A blank query lists the newest photos with text. */
  findMatches(request: SearchRequest): Promise<MatchList>;
  /** Fills what `matches` leaves of the result limit. Stops early once `signal` is aborted. */
  findCloseMatches(
    request: SearchRequest,
    matches: HitList,
    signal?: AbortSignal,
  ): Promise<HitList>;
  /** A form of `query` without operators, usually the quoted one, if some photo matches it. */
  findOfferedQuery(query: string): Promise<string | null>;
  /** The years that have a match for `query`, newest first. */
  listYears(query: string): Promise<number[]>;
  /** Keyed by asset id. The first highlight is within a few words of the start. */
  getSnippets(query: string, assetIds: string[]): Promise<Map<string, Snippet>>;
  /** Sorted, disjoint ranges of `text` that match `query`, exactly or closely. */
  findHighlights(query: string, text: string): TextRange[];
}
