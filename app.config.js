const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const { version } = require('./package.json');

const APP_ID = 'app.pegwise';
const LOCALES = ['en', 'zh-Hans', 'ja', 'ko'];
const ASYNC_STORAGE_SIZE_MB = 1024;

const permissionTexts = require('./assets/locales/en.json').ios;

/** Raises Android's default limit of 6 MB, which a few large patterns would fill. */
function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Pegwise',
  slug: 'pegwise',
  scheme: 'pegwise',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(LOCALES.map((locale) => [locale, `./assets/locales/${locale}.json`])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Pegwise package',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['public.zip-archive'],
        },
      ],
      // iOS then hands over a copy, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APP_ID,
    // AsyncStorage holds the session's tokens.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#1D2024',
    },
    // Libraries and the project template declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ['application/zip', 'application/x-zip-compressed'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: LOCALES }],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: '#EEEDE9',
        dark: { backgroundColor: '#141517' },
      },
    ],
    ['react-native-permissions', { iosPermissions: ['Camera', 'PhotoLibrary'] }],
    withAsyncStorageSize,
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
  extra: { apiUrl: process.env.API_URL, appleClientId: process.env.APPLE_CLIENT_ID },
};
