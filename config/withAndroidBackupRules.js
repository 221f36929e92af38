const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Only what is listed is backed up: the canvases and the settings, but no key and no model file. */
const INCLUDED_PATHS =
  '<include domain="file" path="SQLite/"/><include domain="database" path="."/>';

const BACKUP_RULE_FILES = {
  // Android 11 and older.
  'backup_rules.xml': `<full-backup-content>${INCLUDED_PATHS}</full-backup-content>`,
  'data_extraction_rules.xml': `<data-extraction-rules><cloud-backup>${INCLUDED_PATHS}</cloud-backup><device-transfer>${INCLUDED_PATHS}</device-transfer></data-extraction-rules>`,
};

async function writeRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, content] of Object.entries(BACKUP_RULE_FILES)) {
    await writeFile(path.join(outputDirectory, fileName), content);
  }
  return config;
}

function linkRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** Replaces the rules of expo-secure-store, which would leave the SQLite database out of backups. */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRuleFiles]), linkRuleFiles);
};
