const { version } = require('./package.json');

const APP_ID = 'org.asara.app';
const BLUE = '#143A6B';

const WORDS = {
  en: {
    lock: require('./constants/locales/en/lock.json'),
    manage: require('./constants/locales/en/manage.json'),
    widget: require('./constants/locales/en/widget.json'),
  },
  fr: {
    lock: require('./constants/locales/fr/lock.json'),
    manage: require('./constants/locales/fr/manage.json'),
    widget: require('./constants/locales/fr/widget.json'),
  },
};
const faceIDPermission = WORDS.en.lock.faceId;

/** The strings that the operating system displays for the app. */
const getSystemStrings = ({ lock, manage, widget }) => ({
  ios: { NSFaceIDUsageDescription: lock.faceId, NSCameraUsageDescription: manage.camera },
  android: { widget_box_description: widget.description },
});

const splash = {
  image: './assets/splash-light.png',
  imageWidth: 128,
  backgroundColor: '#F8F5EE',
  dark: { image: './assets/splash-dark.png', backgroundColor: '#0A1324' },
};

const androidWidgets = {
  fonts: ['./node_modules/@expo-google-fonts/sora/300Light/Sora_300Light.ttf'],
  widgets: [
    {
      name: 'Box',
      label: 'Asara',
      description: WORDS.en.widget.description,
      previewImage: './assets/widget-preview.png',
      minWidth: '130dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal',
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Asara',
  slug: 'asara',
  scheme: 'asara',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BLUE,
  locales: { en: getSystemStrings(WORDS.en), fr: getSystemStrings(WORDS.fr) },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    // The WebView's image upload offers "Take Photo", and iOS terminates an app that lacks this key.
    infoPlist: { NSCameraUsageDescription: WORDS.en.manage.camera },
    entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app's own defaults, and those that it shares with the widget.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BLUE,
    },
  },
  experiments: { reactCompiler: true },
  extra: { router: { sitemap: false } },
  plugins: [
    './plugins/withNothingUnused',
    'expo-router',
    'expo-sqlite',
    'expo-system-ui',
    ['expo-splash-screen', splash],
    ['expo-localization', { supportsRTL: false, supportedLocales: Object.keys(WORDS) }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BLUE }],
    ['react-native-android-widget', androidWidgets],
    '@bacons/apple-targets',
  ],
};
