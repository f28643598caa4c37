const path = require('node:path');
const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function writeExtractionRules(androidProjectRoot) {
  const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  return XML.writeXMLAsync({
    path: path.join(androidProjectRoot, 'app/src/main/res/xml', `${RULES_RESOURCE_NAME}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
  });
}

/**
 * Excludes all app data from cloud backup and device transfer. From Android 12,
 * `allowBackup: false` alone does not stop a device-to-device transfer.
 */
module.exports = function withAndroidBackupExclusion(config) {
  const configWithRules = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await writeExtractionRules(modConfig.modRequest.platformProjectRoot);
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
};
