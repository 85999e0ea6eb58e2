import type { SystemSearchIndex, SystemSearchItem } from '@/types/system';

export class FakeSystemSearchIndex implements SystemSearchIndex {
  readonly itemsByAssetId = new Map<string, SystemSearchItem>();

  async upsertItems(items: SystemSearchItem[]): Promise<void> {
    items.forEach((item) => this.itemsByAssetId.set(item.assetId, item));
  }

  async deleteItems(assetIds: string[]): Promise<void> {
    assetIds.forEach((assetId) => this.itemsByAssetId.delete(assetId));
  }

  async deleteAllItems(): Promise<void> {
    this.itemsByAssetId.clear();
  }
}
