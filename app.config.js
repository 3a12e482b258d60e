const { version } = require('./package.json');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Asara',
  slug: 'asara',
  scheme: 'asara',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.asara.app' },
  android: { package: 'org.asara.app' },
  experiments: { reactCompiler: true },
  extra: { router: { sitemap: false } },
  plugins: ['expo-router', 'expo-sqlite', 'expo-secure-store', 'expo-localization'],
};
