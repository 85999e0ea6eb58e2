import type { SpotlightItem, SpotlightModule } from '@modules/spotlight';

import type { SystemSearchIndex, SystemSearchItem } from '@/types/system';

// Spotlight displays about two lines. The u flag keeps a surrogate pair whole.
const SUMMARY_PATTERN = /^.{0,200}/u;

function toSpotlightItem({ assetId, title, text, createdAt }: SystemSearchItem): SpotlightItem {
  const summary = SUMMARY_PATTERN.exec(text.replace(/\s+/g, ' '))?.[0] ?? '';
  return { identifier: assetId, title, summary, text, createdAt };
}

export function createSpotlightIndex(spotlight: SpotlightModule): SystemSearchIndex {
  return {
    upsertItems: (items) => spotlight.indexItems(items.map(toSpotlightItem)),
    deleteItems: (assetIds) => spotlight.deleteItems(assetIds),
    deleteAllItems: () => spotlight.deleteAllItems(),
  };
}
