import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useSearchStore, useSelectionStore } from '@/hooks/appContext';

/** Close matches can be wrong and lie off screen, so "all" includes them only without matches. */
export function SelectAllButton(): ReactElement {
  const hits = useSearchStore(({ matches, closeMatches }) =>
    matches.hits.length > 0 ? matches.hits : closeMatches.hits,
  );
  const { selectedIds, setSelection } = useSelectionStore((state) => state);
  const assetIds = hits.map((hit) => hit.assetId);
  const isAllSelected = hits.length > 0 && assetIds.every((assetId) => selectedIds.has(assetId));

  return (
    <Button
      label={isAllSelected ? 'Deselect all' : 'Select all'}
      variant="neutral"
      isCompact
      disabled={hits.length === 0}
      onPress={() => setSelection(isAllSelected ? [] : [...selectedIds, ...assetIds])}
    />
  );
}
