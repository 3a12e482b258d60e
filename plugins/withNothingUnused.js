const {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

// DETECT_SCREEN_CAPTURE has to stay: expo-screen-capture registers for it as the app starts.
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** expo-notifications asks for these to put a number on the icon, which Asara never does. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const FIREBASE_PERMISSION = 'com.google.android.c2dm.permission.RECEIVE';
const FIREBASE_SWITCHES = [
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
  'firebase_messaging_auto_init_enabled',
];

const withoutUnusedPermissions = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(config, [
    ...UNUSED_PERMISSIONS,
    ...BADGE_PERMISSIONS,
    // A deployment whose own push runs on Firebase names that file.
    ...(config.android.googleServicesFile ? [] : [FIREBASE_PERMISSION]),
  ]);

const withFirebaseOff = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    for (const name of FIREBASE_SWITCHES)
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    return manifest;
  });

/** expo-task-manager turns it on, but only Android runs our tasks. */
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (plist) => {
    const { UIBackgroundModes = [], ...rest } = plist.modResults;
    const kept = UIBackgroundModes.filter((mode) => mode !== 'fetch');
    plist.modResults = kept.length > 0 ? { ...rest, UIBackgroundModes: kept } : rest;
    return plist;
  });

/** Takes out of the native projects what the libraries ask for and Asara does not use. */
module.exports = (config) =>
  withPlugins(config, [withoutUnusedPermissions, withFirebaseOff, withoutBackgroundFetch]);
