import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const resolvePath = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  // The path aliases of tsconfig.json.
  resolve: { alias: { '@': resolvePath('src'), '@modules': resolvePath('modules') } },
  test: { include: ['test/unit/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 120_000 },
});
