import { isEqual } from 'es-toolkit';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '@/hooks/appContext';
import { useIndexedValue } from '@/hooks/useIndexedValue';
import { MAX_FONT_SCALES, TEXT_STYLES } from '@/styles/typography';
import type { SearchHit } from '@/types/search';

import { TILE_GAP } from './gridLayout';
import { ResultTile, SNIPPET_LINE_COUNT } from './ResultTile';

const VERTICAL_SPACING = 14;

type ResultTileRowProps = {
  hits: SearchHit[];
  query: string;
  tileSize: number;
  activeAssetId: string | null;
  onOpenPhoto: (assetId: string) => void;
};

/** Loads its own snippets, so that only rows on screen cost anything. */
function TileRow({
  hits,
  query,
  tileSize,
  activeAssetId,
  onOpenPhoto,
}: ResultTileRowProps): ReactElement {
  const { search } = useServices();
  const { value: snippets } = useIndexedValue(
    useCallback(() => {
      const assetIds = hits.map((hit) => hit.assetId);
      return search.getSnippets(query, assetIds);
    }, [search, query, hits]),
  );
  // A fixed height keeps the list from measuring again when the snippets arrive.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.snippet);
  const snippetHeight = SNIPPET_LINE_COUNT * TEXT_STYLES.snippet.lineHeight * fontScale;

  return (
    <View style={[styles.row, { height: Math.ceil(tileSize + snippetHeight + VERTICAL_SPACING) }]}>
      {hits.map((hit, columnIndex) => (
        <ResultTile
          // Keyed by column, so that a recycled row reuses its native views.
          key={columnIndex}
          hit={hit}
          snippet={snippets?.get(hit.assetId)}
          size={tileSize}
          isActive={hit.assetId === activeAssetId}
          onOpenPhoto={onOpenPhoto}
        />
      ))}
    </View>
  );
}

// Compared by value: results that grow during a scan leave the earlier rows as they are.
export const ResultTileRow = memo(TileRow, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP },
});
