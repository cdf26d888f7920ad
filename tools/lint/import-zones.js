const fs = require('node:fs');
const path = require('node:path');

const projectRoot = path.resolve(__dirname, '../..');

const BASE = ['services', 'text', 'i18n'];
const INFRASTRUCTURE = ['audio', 'storage', 'store', ...BASE];
const SHARED = ['permissions', 'notifications', ...INFRASTRUCTURE];
const FEATURE_BASE = ['features/preferences', 'theme', ...SHARED];
const SCREEN_BASE = ['features', 'components', 'theme', ...SHARED];

/** What each directory of `src` may import, besides itself. Everything else fails the lint. */
const ALLOWED_IMPORTS = {
  app: ['navigation', 'screens', ...SCREEN_BASE],
  navigation: ['screens', ...SCREEN_BASE],
  screens: SCREEN_BASE,
  'features/captions': [
    'features/transcripts',
    'features/speakers',
    'features/alerts',
    ...FEATURE_BASE,
  ],
  'features/transcripts': [
    'features/speakers',
    'features/alerts',
    ...FEATURE_BASE,
  ],
  'features/speakers': FEATURE_BASE,
  'features/alerts': FEATURE_BASE,
  'features/boost': FEATURE_BASE,
  'features/preferences': ['theme', ...SHARED],
  components: ['theme', ...SHARED],
  theme: ['store', ...BASE],
  permissions: INFRASTRUCTURE,
  notifications: INFRASTRUCTURE,
  native: ['audio', 'store/services.ts', ...BASE],
  // The three files are imported for the types of RootState and StoreContext only.
  store: [
    'app/root-reducer.ts',
    'features/captions/pipeline/caption-pipeline.ts',
    'features/speakers/timeline/speaker-timeline.ts',
    'audio',
    'storage',
    ...BASE,
  ],
  audio: ['services', 'text'],
  storage: ['services', 'text'],
  i18n: ['audio', 'services', 'text'],
  services: [],
  text: [],
};

function listDirectories(parent) {
  return fs
    .readdirSync(path.join(projectRoot, 'src', parent), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => path.posix.join(parent, entry.name));
}

const sourceDirectories = [
  ...listDirectories('.').filter(directory => directory !== 'features'),
  ...listDirectories('features'),
];

const IMPORT_ZONES = [
  {
    target: ['./src', './App.tsx'],
    from: ['./dev', './test', './tools', './e2e'],
  },
  { target: './App.tsx', from: './src/native' },
  ...sourceDirectories.map(directory => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...(ALLOWED_IMPORTS[directory] ?? [])],
    message: `See ALLOWED_IMPORTS['${directory}'] in tools/lint/import-zones.js.`,
  })),
];

module.exports = { IMPORT_ZONES };
