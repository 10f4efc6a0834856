const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const RULES = 'data_extraction_rules';

const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      await cp(
        join(__dirname, `${RULES}.xml`),
        join(resources, 'xml', `${RULES}.xml`),
      );
      return mod;
    },
  ]);

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });

/** From Android 12, `allowBackup="false"` no longer stops a copy to another phone. */
module.exports = (config) =>
  withPlugins(config, [withRulesFile, withRulesInManifest]);
