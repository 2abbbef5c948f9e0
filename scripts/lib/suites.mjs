import { availableParallelism } from 'node:os';

const workers = String(Math.min(4, availableParallelism()));
const bin = (path) => `node_modules/${path}`;

const countsOfJest = (report) => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
  skipped: report.numPendingTests + report.numTodoTests,
});
const countsOfPlaywright = ({ stats }) => ({
  passed: stats.expected,
  failed: stats.unexpected + stats.flaky,
  skipped: stats.skipped,
});

function vitest(report, ...filters) {
  const reporters = ['--reporter=dot', '--reporter=json', `--outputFile.json=${report}`];
  return {
    args: [bin('vitest/vitest.mjs'), 'run', `--maxWorkers=${workers}`, ...reporters, ...filters],
    count: countsOfJest,
  };
}

/** Checks that read the code. Each counts as one test. */
export const CHECKS = [
  { name: 'lint', args: [bin('eslint/bin/eslint.js'), '--max-warnings=0', '.'] },
  { name: 'app types', args: [bin('typescript/bin/tsc'), '-p', 'tsconfig.json'] },
  { name: 'server types', args: [bin('typescript/bin/tsc'), '-p', 'server/tsconfig.json'] },
  { name: 'format', args: [bin('prettier/bin/prettier.cjs'), '--check', '--log-level=warn', '.'] },
  { name: 'import rules', args: [bin('dependency-cruiser/bin/dependency-cruise.mjs'), 'app', 'src', 'core', 'server'] },
];

/** Each suite writes its results to the file `report`. */
export const suites = (report) => [
  {
    id: 'embedded',
    name: 'unit tests, and API tests on the embedded database',
    ...vitest(report, '--exclude=tests/{races,simulation,system,package}/**'),
    // What is skipped here needs PostgreSQL, and runs in the next suite.
    count: (results) => ({ ...countsOfJest(results), skipped: 0 }),
    env: { TEST_DATABASE_URL: '' },
  },
  {
    id: 'postgres',
    name: 'API, race and simulation tests on PostgreSQL',
    needs: 'PostgreSQL',
    ...vitest(report, 'tests/api/', 'tests/races/', 'tests/simulation/'),
  },
  {
    id: 'system',
    name: 'system tests, on real processes',
    wants: ['PostgreSQL', 'nginx'],
    ...vitest(report, 'tests/system/'),
  },
  {
    id: 'phone',
    name: 'the app under the iOS and Android presets',
    args: [bin('jest/bin/jest.js'), '--json', `--outputFile=${report}`],
    count: countsOfJest,
  },
  {
    id: 'browser',
    name: 'the web build in Chromium',
    needs: 'Chromium',
    args: [bin('@playwright/test/cli.js'), 'test', '--reporter=list,json'],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
    count: countsOfPlaywright,
  },
];
