// Builds dist/: the server and the web app.
import { realpathSync } from 'node:fs';
import { buildServer, buildWeb } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { root } from './lib/run.mjs';

// npm runs `prepare` after every install in a clone, but only an install from a git URL needs the build.
const isOwnInstall =
  process.env.npm_lifecycle_event === 'prepare' &&
  realpathSync(process.env.npm_config_local_prefix ?? root) === realpathSync(root);

if (!isOwnInstall) {
  install();
  await buildWeb();
  await buildServer();
}
