const BRAND_BLUE = '#2563EB';
const APPLICATION_ID = 'app.pennant.mobile';
const FACE_ID_PURPOSE = 'Pennant uses Face ID to unlock the app when you turn on App lock.';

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
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        backgroundColor: BRAND_BLUE,
        foregroundImage: getAssetPath('adaptive-icon'),
        monochromeImage: getAssetPath('monochrome-icon'),
      },
      // Libraries and the native template declare these. The system pickers need none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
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
      'expo-localization',
      'expo-sqlite',
      '@react-native-community/datetimepicker',
      `${mobileDirectory}/plugins/withBackupExclusion`,
    ],
  };
}

module.exports = { createAppConfig };
