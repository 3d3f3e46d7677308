// Lowest first. Each may import only those before it.
const APP_FEATURES = [
  'Sync',
  'Access',
  'Facility',
  'Notices',
  'Roster',
  'Templates',
  'PatientTexts',
  'Scheduling',
  'Staffing',
  'Journey',
  'LiveWorkflow',
  'CheckIn',
  'Insights',
];
const APP_LAYERS = [
  '^src/(components|device|helpers|hooks|locales|styles|utils)/',
  ...APP_FEATURES.map(feature => `^src/modules/${feature}Module/`),
  '^src/(screens|runtime)/',
  '^src/navigation/',
];
const SERVER_FEATURES = [
  'access',
  'sync',
  'facility',
  'notices',
  'roster',
  'account',
  'media',
  'templates',
  'insights',
  'cases',
  'texts',
  'scheduling',
  'patients',
  'journey',
  'checkIn',
  'staffing',
];

function forbidImports(name, from, to) {
  return {name, severity: 'error', from, to};
}

function forbidUpwardImports(layers) {
  return layers
    .slice(0, -1)
    .map((layer, index) =>
      forbidImports(
        'imports-run-one-way',
        {path: layer},
        {path: layers.slice(index + 1)},
      ),
    );
}

module.exports = {
  forbidden: [
    forbidImports('no-cycles', {}, {circular: true}),
    forbidImports(
      'product-needs-no-tooling',
      {},
      {path: '^(dev|test|bench|scripts)/'},
    ),
    forbidImports(
      'core-is-pure',
      {path: '^core/'},
      {
        pathNot:
          '^(core/|node_modules/(zod|date-fns|date-fns-tz|(@types/)?google-libphonenumber)/)',
      },
    ),
    forbidImports(
      'app-imports-no-server',
      {pathNot: '^server/'},
      {path: '^server/'},
    ),
    forbidImports('server-imports-no-app', {path: '^server/'}, {path: '^src/'}),
    forbidImports(
      'only-the-phone-entry-imports-native',
      {pathNot: '^(index\\.js|src/device/native/)'},
      {path: '^src/device/native/'},
    ),
    ...forbidUpwardImports(APP_LAYERS),
    ...forbidUpwardImports(
      SERVER_FEATURES.map(feature => `^server/modules/${feature}/`),
    ),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    tsConfig: {fileName: 'tsconfig.json'},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
