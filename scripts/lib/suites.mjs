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
    command: (report) => ({
      args: [
        bin('vitest/vitest.mjs'),
        'run',
        '--maxWorkers=1',
        ...reporters,
        `--outputFile.json=${report}`,
        ...filters,
      ],
    }),
    count: countsOfJest,
  };
}

/** Playwright empties its output folder, so each suite has its own. */
const browser = (folder, name, ...filters) => ({
  part: 'browser',
  name,
  needs: 'Chromium',
  needsWebBuild: true,
  command: (report) => ({
    args: [
      bin('@playwright/test/cli.js'),
      'test',
      ...filters,
      '--workers=1',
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

const phone = (platform, name) => ({
  part: 'phone',
  name,
  command: (report) => ({
    args: [
      bin('jest/bin/jest.js'),
      `--selectProjects=${platform}`,
      '--maxWorkers=1',
      '--json',
      `--outputFile=${report}`,
    ],
  }),
  count: countsOfJest,
});

/** Cuts a long browser suite into parts that run side by side. */
const inParts = (parts, folder, name, filter) =>
  Array.from({ length: parts }, (_, index) =>
    browser(`${folder}-${index + 1}`, `${name}, part ${index + 1}`, filter, `--shard=${index + 1}/${parts}`),
  );

export const WEB_BUILD = { name: 'the web build', command: () => ({ args: ['scripts/build.mjs'] }) };

/**
 * Longest first, so that no core waits for a long one at the end.
 * `command(report)` gives Node's arguments, and `count` reads the results that it wrote to the file `report`.
 */
export const SUITES = [
  ...inParts(3, 'screens', 'every screen of the web build in Chromium', '--grep=every screen fits'),
  ...inParts(4, 'journeys', 'journeys through the web build in Chromium', '--grep-invert=every screen fits'),
  phone('ios', 'the app under the iOS preset'),
  phone('android', 'the app under the Android preset, where it differs'),
  {
    part: 'system',
    name: 'system tests, on real processes',
    wants: ['PostgreSQL', 'nginx', 'PgBouncer'],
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
  check('app types', 'typescript-native/bin/tsc', '-p', 'tsconfig.json'),
  check('server types', 'typescript-native/bin/tsc', '-p', 'server/tsconfig.json'),
  check('format', 'prettier/bin/prettier.cjs', '--check', '--log-level=warn', '.'),
  check('import rules', 'dependency-cruiser/bin/dependency-cruise.mjs', 'app', 'src', 'core', 'server'),
];
