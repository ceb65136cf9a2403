const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

/** Android 9, the last version on which expo-image-picker needs storage access for the camera. */
const STORAGE_MAX_SDK_VERSION = '28';

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withStoragePermissionLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        attributes['android:maxSdkVersion'] = STORAGE_MAX_SDK_VERSION;
        attributes['tools:replace'] = 'android:maxSdkVersion';
      }
    }
    return modConfig;
  });
}

/**
 * expo-notifications always adds the push entitlement, which local notifications do not need.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/**
 * Narrows what `blockedPermissions` cannot. Mods run in reverse order, so list this plugin first.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withMinimalPermissions(config) {
  return withoutPushEntitlement(withStoragePermissionLimit(config));
};
