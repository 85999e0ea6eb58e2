import { describe, expect, test, vi } from 'vitest';

import { createUrlOpener } from '@/device/urlOpener';

const REJECTING_LINKING = {
  openURL: (url: string) => Promise.reject(new Error(`Unable to open URL: ${url}`)),
};

describe('openUrl', () => {
  test('passes the URL to the system', async () => {
    const openURL = vi.fn();

    await createUrlOpener({ openURL }, 'ios')('tel:+14155550132');

    expect(openURL).toHaveBeenCalledWith('tel:+14155550132');
  });

  test('resolves when the iOS call prompt is cancelled', async () => {
    const openUrl = createUrlOpener(REJECTING_LINKING, 'ios');

    await expect(openUrl('tel:+14155550132')).resolves.toBeUndefined();
  });

  test('rejects when Android cannot open the dialer', async () => {
    const openUrl = createUrlOpener(REJECTING_LINKING, 'android');

    await expect(openUrl('tel:+14155550132')).rejects.toThrow('"tel"');
  });

  test('quotes only the scheme in its error', async () => {
    const openUrl = createUrlOpener(REJECTING_LINKING, 'ios');

    await expect(openUrl('https://example.com/private')).rejects.toEqual(
      new Error('openURL failed for the scheme "https"'),
    );
  });
});
