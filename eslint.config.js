const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const LAYERS = [
  'ui',
  'hooks',
  'providers',
  'services',
  'i18n',
  'actions',
  'db',
  'recognition',
  'core',
  'theme',
  'generated',
].map((name) => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
}));

const productionZone = {
  target: ['./index.tsx', './app', './src'],
  from: ['./dev', './test', './scripts'],
};

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'server', 'src/generated', 'android', 'ios', 'test-results'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
        },
      ],
    },
  },
  {
    ignores: ['**/__tests__/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }] },
  },
]);
