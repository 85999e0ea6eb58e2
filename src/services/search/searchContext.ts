import type { SqlExecutor } from '@/types/database';
import type { LibraryService } from '@/types/library';

export type SearchContext = {
  database: SqlExecutor;
  filterAccessible: LibraryService['filterAccessible'];
};
