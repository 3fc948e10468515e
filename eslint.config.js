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
  {
    ignores: ['**/__tests__/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }] },
  },
]);
