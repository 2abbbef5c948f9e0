/** Imports run one way, from the first layer of each list to the last. */
const APP_LAYERS = [
  'app/',
  'src/features/',
  'src/domains/',
  'src/(components|queries)/',
  'src/state/',
  'src/(api|platform|i18n)/',
];
const SERVER_LAYERS = [
  'server/cli/',
  'server/(http|jobs|demo)/',
  'server/flows/',
  'server/modules/',
  'server/formats/',
  'server/adapters/',
  'server/db/',
  'server/(config|text)/',
];
const SCHEMA = '/schema\\.ts$';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const oneWay = (layers) =>
  layers
    .slice(1)
    .map((layer, index) =>
      forbid('layers-run-one-way', { path: `^${layer}` }, { path: `^(${layers.slice(0, index + 1).join('|')})` }),
    );
const strangers = (name, folder, exempt) =>
  forbid(
    name,
    { path: `^${folder}/([^/]+)/`, ...(exempt && { pathNot: exempt }) },
    { path: `^${folder}/`, pathNot: `^${folder}/$1/` },
  );

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('no-missing-files', {}, { couldNotResolve: true, path: '^(\\.|@/|@core/)' }),
    ...oneWay(APP_LAYERS),
    ...oneWay(SERVER_LAYERS),
    strangers('features-stay-apart', 'src/features'),
    // A foreign key names another module's table, so schemas alone may import each other.
    strangers('modules-stay-apart', 'server/modules', [SCHEMA, '^server/modules/orders/']),
    // An order is read and stored in one statement with its payments and refunds.
    forbid(
      'orders-know-only-payments',
      { path: '^server/modules/orders/', pathNot: SCHEMA },
      { path: '^server/modules/', pathNot: ['^server/modules/orders/', `^server/modules/payments${SCHEMA}`] },
    ),
    forbid(
      'schemas-import-only-schemas',
      { path: `^server/modules/([^/]+)${SCHEMA}` },
      { path: '^server/modules/', pathNot: [SCHEMA, '^server/modules/$1/'] },
    ),
    forbid(
      'every-folder-has-a-layer',
      {},
      { path: '^(src|server)/[^/]+/', pathNot: `^(${[...APP_LAYERS, ...SERVER_LAYERS].join('|')})` },
    ),
    forbid('components-are-given-their-data', { path: '^src/components/' }, { path: '^src/queries/' }),
    // Queries need to know who is signed in, so the two files that open and end a sign-in sit below them.
    forbid(
      'only-queries-call-the-server',
      { path: '^(app|src)/', pathNot: '^src/(queries/|api/|state/(session|owed-sign-out)\\.ts$)' },
      { path: '^src/api/(client|send|send-once|tokens)\\.ts$' },
    ),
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
