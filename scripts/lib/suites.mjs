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

function vitest(...filters) {
  const reporters = ['--reporter=dot', '--reporter=json'];
  return {
    command: (report, workers) => ({
      args: [
        bin('vitest/vitest.mjs'),
        'run',
        `--maxWorkers=${workers}`,
        ...reporters,
        `--outputFile.json=${report}`,
        ...filters,
      ],
    }),
    count: countsOfJest,
  };
}

/** Playwright empties its output folder, so each suite has its own. */
const browser = (folder, name, filter) => ({
  part: 'browser',
  name,
  needs: 'Chromium',
  needsWebBuild: true,
  command: (report, workers) => ({
    args: [
      bin('@playwright/test/cli.js'),
      'test',
      filter,
      `--workers=${workers}`,
      `--output=test-results/${folder}`,
      '--reporter=list,json',
    ],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  }),
  count: countsOfPlaywright,
});

/** A check reads the code, and counts as one test. */
const check = (name, program, ...args) => ({
  part: 'checks',
  name,
  command: () => ({ args: [bin(program), ...args] }),
});

/**
 * Longest first, so that no core waits for a long one at the end.
 * `command(report, workers)` gives Node's arguments, and `count` reads the results that it wrote to the file `report`.
 */
export const SUITES = [
  browser('journeys', 'journeys through the web build in Chromium', '--grep-invert=every-screen'),
  {
    part: 'phone',
    name: 'the app under the iOS and Android presets',
    command: (report, workers) => ({
      args: [bin('jest/bin/jest.js'), `--maxWorkers=${workers}`, '--json', `--outputFile=${report}`],
    }),
    count: countsOfJest,
  },
  browser('screens', 'every screen of the web build in Chromium', '--grep=every-screen'),
  {
    part: 'system',
    name: 'system tests, on real processes',
    wants: ['PostgreSQL', 'nginx'],
    ...vitest('tests/system/'),
  },
  {
    part: 'embedded',
    name: 'unit tests, and API tests on the embedded database',
    env: { TEST_DATABASE_URL: '' },
    ...vitest('--exclude=tests/{races,simulation,system,package}/**'),
    // What is skipped here needs PostgreSQL, and runs in the next suite.
    count: (results) => ({ ...countsOfJest(results), skipped: 0 }),
  },
  {
    part: 'postgres',
    name: 'API, race and simulation tests on PostgreSQL',
    needs: 'PostgreSQL',
    ...vitest('tests/api/', 'tests/races/', 'tests/simulation/'),
  },
  check('lint', 'eslint/bin/eslint.js', '--max-warnings=0', '.'),
  check('app types', 'typescript/bin/tsc', '-p', 'tsconfig.json'),
  check('server types', 'typescript/bin/tsc', '-p', 'server/tsconfig.json'),
  check('format', 'prettier/bin/prettier.cjs', '--check', '--log-level=warn', '.'),
  check('import rules', 'dependency-cruiser/bin/dependency-cruise.mjs', 'app', 'src', 'core', 'server'),
];
