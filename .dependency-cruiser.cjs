/** Imports run one way, from the first layer of each list to the last. */
const APP_LAYERS = ['app/', 'src/features/', 'src/(components|queries)/', 'src/state/', 'src/(api|platform)/'];
const SERVER_LAYERS = ['server/(http|cli)/', 'server/flows/', 'server/modules/', 'server/db/'];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const oneWay = (layers) =>
  layers
    .slice(1)
    .map((layer, index) =>
      forbid('layers-run-one-way', { path: `^${layer}` }, { path: `^(${layers.slice(0, index + 1).join('|')})` }),
    );
const strangers = (name, folder) =>
  forbid(name, { path: `^${folder}/([^/]+)/` }, { path: `^${folder}/`, pathNot: `^${folder}/$1/` });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('no-missing-files', {}, { couldNotResolve: true, path: '^(\\.|@/|@core/)' }),
    ...oneWay(APP_LAYERS),
    ...oneWay(SERVER_LAYERS),
    strangers('features-stay-apart', 'src/features'),
    strangers('modules-stay-apart', 'server/modules'),
    forbid('components-are-given-their-data', { path: '^src/components/' }, { path: '^src/queries/' }),
    forbid('app-never-imports-server', { path: '^(app|src)/' }, { path: '^server/' }),
    forbid('server-never-imports-app', { path: '^server/' }, { path: '^(app|src)/' }),
    forbid('core-stands-alone', { path: '^core/' }, { path: '^(app|src|server)/|^node_modules/(react|expo)' }),
    forbid('no-node-on-the-phone', { path: '^(app|src|core)/' }, { dependencyTypes: ['core'] }),
    forbid('source-never-imports-tests', { path: '^(app|src|core|server)/' }, { path: '^tests/' }),
    forbid(
      'server-needs-only-its-dependencies',
      { path: '^server/' },
      { dependencyTypes: ['npm-dev', 'npm-no-pkg'], dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'zod-stays-out-of-the-app',
      { path: '^core/(rules|locales)/' },
      { path: '^node_modules/zod/|^core/contract/', dependencyTypesNot: ['type-only'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
