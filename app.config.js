const { version } = require('./package.json');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Pegwise',
  slug: 'pegwise',
  scheme: 'pegwise',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.pegwise', supportsTablet: true },
  android: { package: 'app.pegwise', allowBackup: false },
  plugins: ['expo-router'],
  extra: { apiUrl: process.env.API_URL, appleClientId: process.env.APPLE_CLIENT_ID },
};
