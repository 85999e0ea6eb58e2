import { afterEach, describe, expect, test, vi } from 'vitest';

import createAppConfig from '../../../app.config';

afterEach(() => vi.unstubAllEnvs());

describe('MAPBOX_ACCESS_TOKEN', () => {
  test('is embedded without surrounding whitespace', () => {
    vi.stubEnv('MAPBOX_ACCESS_TOKEN', ' pk.example\n');

    expect(createAppConfig().extra).toEqual({ mapboxAccessToken: 'pk.example' });
  });

  test('may be empty, as in .env.example', () => {
    vi.stubEnv('MAPBOX_ACCESS_TOKEN', '');

    expect(createAppConfig().extra).toEqual({ mapboxAccessToken: undefined });
  });

  test('is rejected if it is a secret token', () => {
    vi.stubEnv('MAPBOX_ACCESS_TOKEN', 'sk.example');

    expect(createAppConfig).toThrow('must be a public token');
  });
});
