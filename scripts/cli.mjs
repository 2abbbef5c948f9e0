// The `store-delivery` command in a clone: installs and builds what is missing, then runs it in this process.
import { pathToFileURL } from 'node:url';
import { buildServer, buildWeb, serverBundle } from './lib/build.mjs';
import { install } from './lib/install.mjs';

const [command, ...options] = process.argv.slice(2);
const servesWebApp =
  ['demo', 'serve'].includes(command) &&
  !process.env.WEB_DIR &&
  !options.some((option) => ['--no-web', '--help', '-h'].includes(option));

install();
if (servesWebApp) await buildWeb();
await buildServer();
// npm moves to the project's root, but a file named on the command line is meant from where it was typed.
if (process.env.npm_lifecycle_event === 'cli') process.chdir(process.env.INIT_CWD);
await import(pathToFileURL(serverBundle).href);
