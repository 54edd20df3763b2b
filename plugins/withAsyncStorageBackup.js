const {cpSync} = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

function copyAndroidRules(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  cpSync(path.join(__dirname, 'backupRules'), outputDirectory, {recursive: true});
  return config;
}

function declareAndroidRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/app_backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/app_data_extraction_rules';
  return config;
}

function enableIosBackup(config) {
  config.modResults.RCTAsyncStorageExcludeFromBackup = false;
  return config;
}

/**
 * Includes AsyncStorage, which holds the only copy of a guest's flights, in backups and in transfers
 * to a new phone. The session token is not included.
 */
module.exports = function withAsyncStorageBackup(config) {
  return withPlugins(config, [
    [withDangerousMod, ['android', copyAndroidRules]],
    [withAndroidManifest, declareAndroidRules],
    [withInfoPlist, enableIosBackup],
  ]);
};
