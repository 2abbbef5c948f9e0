const { extname } = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.js': 'jsx', '.jsx': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

/** A Jest transformer. With a cold cache, esbuild takes a second where Babel takes half a minute. */
exports.process = (source, path, { transformerConfig: { platform } }) =>
  transformSync(source, {
    sourcefile: path,
    loader: LOADERS[extname(path)],
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
  });
