import { chunk, sortBy, uniq } from 'es-toolkit';

import type { SearchHit } from '@/types/search';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { SearchContext } from '../searchContext';
import { readCandidateKeys, readCandidates } from '../searchIndexReader';
import type { SearchPeriod } from '../searchPeriod';
import { foldText } from '../text/foldText';
import type { TextMatch, TextMatcher } from './phraseMatcher';

const TEXT_PAGE_SIZE = 50;
const MAX_TASK_MS = 32;

export type CloseHit = SearchHit & { match: TextMatch };

type ScannerOptions = {
  matchText: TextMatcher;
  period: SearchPeriod;
  skippedKeys: number[];
  signal: AbortSignal | undefined;
};

/** Runs the matcher on the candidates of one search, each at most once. */
export class CandidateScanner {
  /** The accessible photos that the matcher accepted so far. */
  readonly hits: CloseHit[] = [];

  private readonly visitedKeys: Set<number>;
  private taskStartMs = performance.now();

  constructor(
    private readonly context: SearchContext,
    private readonly options: ScannerOptions,
  ) {
    this.visitedKeys = new Set(options.skippedKeys);
  }

  /** Scans the candidates of `expression`, newest first, until `isDone` returns true. */
  async scanUntil(expression: string, isDone: () => boolean): Promise<void> {
    const keys = await this.readNewKeys(expression);
    keys.sort((first, second) => first - second);
    await this.scanKeys(keys, isDone);
  }

  /** Scans at most `limit` candidates: tier by tier, most selective expression first. */
  async scanMostSelective(tiers: string[][], limit: number): Promise<void> {
    const maxVisitedCount = this.visitedKeys.size + limit;
    for (const expressions of tiers) {
      const remainingCount = maxVisitedCount - this.visitedKeys.size;
      if (remainingCount === 0) return;
      const keyLists: number[][] = [];
      for (const expression of expressions) {
        keyLists.push(await this.readNewKeys(expression, maxVisitedCount));
      }
      await this.scanKeys(uniq(sortBy(keyLists, ['length']).flat()).slice(0, remainingCount));
    }
  }

  private async readNewKeys(expression: string, limit?: number): Promise<number[]> {
    if (this.isTaskTooLong()) await this.startNewTask();
    if (this.options.signal?.aborted) return [];
    const keys = await readCandidateKeys(
      this.context.database,
      expression,
      this.options.period,
      limit,
    );
    return keys.filter((key) => !this.visitedKeys.has(key));
  }

  private async scanKeys(photoKeys: number[], isDone?: () => boolean): Promise<void> {
    for (const pageKeys of chunk(photoKeys, TEXT_PAGE_SIZE)) {
      if (this.options.signal?.aborted || isDone?.()) return;
      const hits: CloseHit[] = [];
      for (const candidate of await readCandidates(this.context.database, pageKeys)) {
        if (this.isTaskTooLong()) await this.startNewTask();
        const { photoKey, text, assetId, createdAt, modifiedAt } = candidate;
        this.visitedKeys.add(photoKey);
        const match = this.options.matchText(foldText(text));
        if (match) hits.push({ assetId, createdAt, modifiedAt, match });
      }
      if (hits.length > 0) this.hits.push(...(await this.context.filterAccessible(hits)));
    }
  }

  private isTaskTooLong(): boolean {
    return performance.now() - this.taskStartMs > MAX_TASK_MS;
  }

  private async startNewTask(): Promise<void> {
    await yieldToEventLoop();
    this.taskStartMs = performance.now();
  }
}
