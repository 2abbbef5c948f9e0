// Finds the programs that some test suites need. Each function gives undefined when its program is missing.
const { existsSync, readdirSync } = require('node:fs');
const { delimiter, dirname, join } = require('node:path');

function find(names, moreFolders = []) {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...moreFolders];
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** The headless shell comes first, since it opens a page with about half the work. */
exports.findChromium = () =>
  process.env.CHROMIUM ||
  find(
    ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'Google Chrome'],
    ['/Applications/Google Chrome.app/Contents/MacOS'],
  );

exports.findNginx = () => find(['nginx'], ['/usr/sbin']);

exports.findPgBouncer = () => find(['pgbouncer'], ['/usr/sbin']);

/** The folder that holds initdb and pg_ctl. Debian keeps them off the PATH. */
exports.findPostgres = () => {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian).sort((a, b) => b - a) : [];
  const initdb = find(
    ['initdb'],
    versions.map((version) => join(debian, version, 'bin')),
  );
  return initdb && dirname(initdb);
};
