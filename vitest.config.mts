import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

// tests/api runs on PostgreSQL when TEST_DATABASE_URL is set, else on PGlite. tests/races needs PostgreSQL.
export default defineConfig({
  resolve: { alias: { '@core': folder('core'), '@': folder('src') } },
  test: {
    include: ['tests/**/*.test.ts'],
    exclude: ['tests/app/**', 'tests/browser/**'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
