const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const PHONE = [
  'react',
  'react-native',
  'react-native-*',
  'expo',
  'expo-*',
  '@expo/*',
  '@react-n*/*',
  '@shopify/*',
];
const SCREENS = ['app', 'components', 'hooks', 'stores'];

/** Imports run one way: each layer lists the layers, and the packages, that it may not reach. */
function layer(name, layers, packages = []) {
  const patterns = [
    {
      group: layers.flatMap((other) => [`@/${other}/*`, `../**/${other}/*`]),
      message: `${name} may not import this layer.`,
    },
    ...(packages.length ? [{ group: packages, allowTypeImports: true, message: `Not for ${name}.` }] : []),
  ];
  return {
    files: [`src/${name}/**`],
    ignores: ['**/*.test.*', '**/testing/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['dist', 'public', 'android', 'ios', '.expo', 'training/.*', 'test-results'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // The type checker already proves imports, and these rules take most of the linter's time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,training,bench,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/testing/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['*.js', 'scripts/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  layer('app', ['server', 'cli', 'api']),
  layer('components', ['app', 'server', 'cli', 'api']),
  layer('hooks', ['app', 'components', 'server', 'cli', 'api']),
  layer('stores', ['app', 'components', 'hooks', 'server', 'cli']),
  layer('services', [...SCREENS, 'server', 'cli']),
  layer('api', [...SCREENS, 'services', 'server', 'cli']),
  layer('core', [...SCREENS, 'services', 'api', 'server', 'cli'], [...PHONE, 'node:*', 'sharp']),
  layer('types', [...SCREENS, 'services', 'api', 'core', 'server', 'cli'], [...PHONE, 'node:*']),
  layer('server', [...SCREENS, 'services', 'api', 'cli'], PHONE),
  layer('cli', [...SCREENS, 'api'], PHONE),
]);
