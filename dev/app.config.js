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
  experiments,
  extra,
  platforms: ['ios', 'android', 'web'],
  ios: { supportsTablet: true },
  web: { output: 'single' },
};
