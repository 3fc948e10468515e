const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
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
  extra,
  platforms: ['ios', 'android', 'web'],
  ios: { supportsTablet: true },
  web: { output: 'single' },
};
