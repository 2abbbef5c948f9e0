import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { SHORT_LIVED } from './tests/support/short-lived.cjs';

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

// tests/api runs on PostgreSQL when TEST_DATABASE_URL is set, else on PGlite. tests/races needs PostgreSQL.
export default defineConfig({
  resolve: { alias: { '@core': folder('core'), '@': folder('src') } },
  test: {
    include: ['tests/**/*.test.ts'],
    exclude: ['tests/app/**', 'tests/browser/**'],
    // Loading the server and compiling PGlite take seconds, so each worker does it once and not for each file.
    isolate: false,
    execArgv: [SHORT_LIVED],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
