const { startServer } = require('../../support/server-process');

/** One real server for each worker, so that a test may move its clock. */
module.exports = async ({ maxWorkers }) => {
  globalThis.servers = await Promise.all(Array.from({ length: maxWorkers }, () => startServer()));
  process.env.TEST_SERVER_URLS = globalThis.servers.map(({ url }) => url).join(' ');
};
