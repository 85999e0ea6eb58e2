import type { SpotlightModule } from '@modules/spotlight';
import { describe, expect, test, vi } from 'vitest';

import { createSpotlightIndex } from '@/device/spotlightIndex';

async function indexText(text: string) {
  const indexItems = vi.fn<SpotlightModule['indexItems']>();
  const index = createSpotlightIndex({ indexItems } as unknown as SpotlightModule);
  await index.upsertItems([{ assetId: 'ph://A1', title: 'Receipt', text, createdAt: 1000 }]);
  const [items] = indexItems.mock.calls[0];
  return items[0];
}

describe('a Spotlight item', () => {
  test('has the asset id as its identifier, and a summary on one line', async () => {
    expect(await indexText('Receipt\nMilk 1.20')).toEqual({
      identifier: 'ph://A1',
      title: 'Receipt',
      summary: 'Receipt Milk 1.20',
      text: 'Receipt\nMilk 1.20',
      createdAt: 1000,
    });
  });

  test('truncates the summary without splitting a surrogate pair', async () => {
    const item = await indexText(`a${'𠮷'.repeat(300)}`);

    expect(item.summary).toBe(`a${'𠮷'.repeat(199)}`);
  });

  test('keeps all of a long text searchable', async () => {
    const text = 'word '.repeat(300);

    expect((await indexText(text)).text).toBe(text);
  });
});
