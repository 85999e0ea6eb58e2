import { union } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ChipScroller } from '@/components/ui/ChipScroller';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { useSearchStore } from '@/hooks/appContext';

export function YearFilter(): ReactElement | null {
  const matchedYears = useSearchStore((state) => state.years);
  const { query, year: selectedYear } = useSearchStore((state) => state.request);
  const hasMatches = useSearchStore((state) => state.matches.hits.length > 0);
  const selectYear = useSearchStore((state) => state.selectYear);
  // The row appears with the matches, before its years load, so that the grid does not jump.
  if (selectedYear === null && (query === '' || !hasMatches)) return null;

  const years = selectedYear === null ? matchedYears : union(matchedYears, [selectedYear]);
  return (
    <ChipScroller role="radiogroup" aria-label="Year">
      {[null, ...years].map((year) => (
        <ChoiceChip
          key={String(year)}
          label={year === null ? 'Any time' : String(year)}
          isSelected={year === selectedYear}
          onPress={() => selectYear(year)}
        />
      ))}
    </ChipScroller>
  );
}
