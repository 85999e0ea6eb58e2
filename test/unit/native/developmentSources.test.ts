import { describe, expect, test } from 'vitest';

import { findDevelopmentSources } from '../../../scripts/developmentSources';

describe('findDevelopmentSources', () => {
  test.each(['/dev/fakes/FakeWakeLock.ts', '/test/support/photos.ts', '/bench/run.ts'])(
    'reports %s',
    (path) => {
      expect(findDevelopmentSources(['/index.ts', path])).toEqual([path]);
    },
  );

  test.each(['/src/device/wakeLock.ts', '/node_modules/example/dev/index.js'])(
    'allows %s',
    (path) => {
      expect(findDevelopmentSources(['/index.ts', path])).toEqual([]);
    },
  );

  test('throws if the paths are not relative to the project root', () => {
    expect(() => findDevelopmentSources(['/repository/index.ts'])).toThrow('entry point');
  });
});
