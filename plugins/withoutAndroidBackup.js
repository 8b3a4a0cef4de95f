const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

async function writeRules(modConfig) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot);
  const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  await XML.writeXMLAsync({
    path: join(resourceDirectory, 'xml', `${RULES_NAME}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
  });
  return modConfig;
}

function referenceRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
  return modConfig;
}

/** From Android 12, `allowBackup: false` no longer prevents a transfer to another device. */
module.exports = function withoutAndroidBackup(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRules]), referenceRules);
};
