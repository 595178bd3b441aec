// Imports run one way. docs/ARCHITECTURE.md has the layers.
const SERVER_FEATURES = ['accounts', 'venues', 'connect', 'songbook', 'night', 'openkj']
const SERVER_LAYERS = ['common', 'db', 'http', 'live', ...SERVER_FEATURES]

// prettier-ignore
const APP_LAYERS = [
  'lib', 'platform', 'api', 'ui', 'connect', 'account', 'plans', 'map', 'venues', 'songbook', 'requests',
  'alerts', 'my-requests', 'night', 'stage', 'openkj', 'queue', 'dashboard', 'settings', 'shell',
]

const forbid = (name, from, to) => ({ name, severity: 'error', from, to })

/** Each folder under `root` imports only those before it in `layers`. */
const downwardsOnly = (root, layers) =>
  layers.map((layer, at) =>
    forbid(
      'only-downwards',
      { path: `^${root}/${layer}/` },
      { path: `^${root}/`, pathNot: `^${root}/(${layers.slice(0, at + 1).join('|')})/` },
    ),
  )

export default {
  forbidden: [
    forbid('no-circle-of-files', {}, { circular: true }),
    { ...forbid('no-circle-of-folders', {}, { circular: true }), scope: 'folder' },
    ...downwardsOnly('src/server', SERVER_LAYERS),
    ...downwardsOnly('mobile/src', APP_LAYERS),
    ...SERVER_FEATURES.map(feature =>
      forbid(
        'only-through-the-entry-file',
        { pathNot: `^src/server/${feature}/` },
        { path: `^src/server/${feature}/(?!index\\.ts$)` },
      ),
    ),
  ],
  options: {
    includeOnly: '^(mobile/)?src/',
    // Imports of types count too.
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
}
