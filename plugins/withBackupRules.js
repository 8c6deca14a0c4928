const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

async function copyRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.cp(path.join(__dirname, 'backup-rules'), outputDirectory, { recursive: true });
  return config;
}

function setManifestAttributes(config) {
  const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  attributes['android:fullBackupContent'] = '@xml/backup_rules';
  attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/**
 * Excludes only SecureStore from Android's backup, because another phone cannot decrypt it. The
 * rules of expo-secure-store also omit AsyncStorage, the only copy of a guest's vehicles and trips.
 */
module.exports = function withBackupRules(config) {
  const configWithFiles = withDangerousMod(config, ['android', copyRuleFiles]);
  return withAndroidManifest(configWithFiles, setManifestAttributes);
};
