import { describe, expect, test, vi } from 'vitest';

import { loadMapbox } from '@/device/mapboxLoader';

describe('loadMapbox', () => {
  test.each([undefined, '', '  ', 'sk.example'])(
    'does not import the SDK with the token %j',
    async (accessToken) => {
      const importSdk = vi.fn();

      await expect(loadMapbox(importSdk, accessToken)).rejects.toThrow('accessToken');
      expect(importSdk).not.toHaveBeenCalled();
    },
  );

  test('disables telemetry after the token is set', async () => {
    const calls: string[] = [];
    const sdk = {
      async setAccessToken(token: string | null) {
        await Promise.resolve();
        calls.push(`token ${token}`);
        return token;
      },
      setTelemetryEnabled(isEnabled: boolean) {
        calls.push(`telemetry ${isEnabled}`);
      },
    };

    await loadMapbox(async () => sdk, 'pk.example\n');

    expect(calls).toEqual(['token pk.example', 'telemetry false']);
  });
});
