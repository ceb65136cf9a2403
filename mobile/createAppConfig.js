const BRAND_BLUE = '#2563EB';
const APPLICATION_ID = 'app.pennant.mobile';
const FACE_ID_PURPOSE = 'Pennant uses Face ID to unlock the app when you turn on App lock.';

/** The native template and the libraries declare these, for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-notifications links Firebase Messaging and, through expo-application, Install Referrer.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // It also links ShortcutBadger.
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

/**
 * @param {string} mobileDirectory This directory, relative to the Expo project root.
 * @returns {import('expo/config').ExpoConfig}
 */
function createAppConfig(mobileDirectory) {
  const getAssetPath = (name) => `${mobileDirectory}/assets/${name}.png`;
  return {
    name: 'Pennant',
    slug: 'pennant',
    scheme: 'pennant',
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // The share sheet's Save Image action runs under the app's own permission.
        NSPhotoLibraryAddUsageDescription:
          'Pennant adds your journey card to your photos when you choose Save Image.',
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        backgroundColor: BRAND_BLUE,
        foregroundImage: getAssetPath('adaptive-icon'),
        monochromeImage: getAssetPath('monochrome-icon'),
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: [
      `${mobileDirectory}/plugins/withMinimalPermissions`,
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon'),
          imageWidth: 160,
          backgroundColor: BRAND_BLUE,
          dark: { backgroundColor: '#1E3A8A' },
        },
      ],
      ['expo-notifications', { icon: getAssetPath('notification-icon'), color: BRAND_BLUE }],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Pennant uses the camera when you take a progress photo.',
          photosPermission: 'Pennant opens your photos when you choose a progress photo.',
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: FACE_ID_PURPOSE }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_PURPOSE }],
      // The text is English only, and the charts and the body diagram must not be mirrored.
      ['expo-localization', { supportsRTL: false }],
      'expo-sqlite',
      '@react-native-community/datetimepicker',
      `${mobileDirectory}/plugins/withBackupExclusion`,
    ],
  };
}

module.exports = { createAppConfig };
