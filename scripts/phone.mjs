// The demo on the local network, and Expo's dev server pointed at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { buildServer, serverBundle } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { expoEnv, root, say } from './lib/run.mjs';

const lan = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const address = process.env.PUBLIC_URL ?? (lan && `http://${lan.address}:${process.env.PORT ?? 8080}`);
if (!address) {
  console.error('This computer is on no network that a phone could reach. Join one, or set PUBLIC_URL.');
  process.exit(1);
}

install();
await buildServer();
say(`The phone will call ${address}. If it cannot reach that, set PUBLIC_URL to this computer's address.`);

const start = (args, env, stdin) =>
  spawn(process.execPath, args, { cwd: root, env: { ...process.env, ...env }, stdio: [stdin, 'inherit', 'inherit'] });

const children = [
  start([serverBundle, 'demo', '--no-web'], { HOST: process.env.HOST ?? '0.0.0.0', PUBLIC_URL: address }, 'ignore'),
  start(
    ['node_modules/expo/bin/cli', 'start', ...process.argv.slice(2)],
    { ...expoEnv, EXPO_PUBLIC_API_URL: address },
    'inherit',
  ),
];
const stop = () => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stop();
  });
}
