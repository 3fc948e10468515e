const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  extra,
} = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  // Route types are generated from the root, where the routes are.
  experiments: { ...experiments, typedRoutes: false },
  extra,
  platforms: ['ios', 'android', 'web'],
  ios: { supportsTablet: true },
  web: { output: 'single' },
};
