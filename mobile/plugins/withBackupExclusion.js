const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

const RULES_RESOURCE_NAME = 'pennant_data_extraction_rules';

const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const EXCLUSIONS = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS.join('\n')}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS.join('\n')}
  </device-transfer>
</data-extraction-rules>
`;

/** The attribute covers a directory's content, and file operations can reset it. */
const SWIFT_EXCLUSION = `    do {
      var documentsURL = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude the documents directory from backup: %@", error.localizedDescription)
    }`;

/**
 * `allowBackup` stops cloud backup. From Android 12, only extraction rules stop device transfer.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withManifestAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:allowBackup'] = 'false';
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withExtractionRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), EXTRACTION_RULES);
      return modConfig;
    },
  ]);
}

/**
 * Excludes the documents directory, which holds the database and the photos, at every launch.
 * `mergeContents` throws when the anchor is absent, so a changed template fails the prebuild.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withDocumentsExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_EXCLUSION,
      tag: 'pennant-backup-exclusion',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

/**
 * Keeps records and photos out of the system's cloud backup and device transfer. It changes only
 * the generated native projects and adds no native module, so the app still runs in Expo Go.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBackupExclusion(config) {
  return withDocumentsExclusion(withExtractionRulesFile(withManifestAttributes(config)));
};
