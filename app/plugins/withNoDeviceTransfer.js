// From Android 12, `allowBackup: false` no longer stops a copy to a new phone, install ID and all.

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const { join } = require('node:path');

const RULES = 'data_extraction_rules';

const copyRules = async (config) => {
  const folder = await AndroidConfig.Paths.getResourceFolderAsync(config.modRequest.projectRoot);
  await cp(require.resolve(`./${RULES}.xml`), join(folder, 'xml', `${RULES}.xml`));
  return config;
};

const nameRules = (config) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
  return config;
};

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', copyRules]), nameRules);
