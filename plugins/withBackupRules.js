const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');
const path = require('node:path');

/**
 * Android backs up only what is included: AsyncStorage's database, which holds
 * the history, and the document folder, which holds own call lists. The sign-in
 * token lies in the shared preferences, and so stays out.
 */
const INCLUDED = {
  include: ['database', 'file'].map((domain) => ({ $: { domain, path: '.' } })),
};

/** Android 11 and older read the first file, and later versions the second. */
const RULES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: { 'full-backup-content': INCLUDED },
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: {
      'data-extraction-rules': {
        'cloud-backup': INCLUDED,
        'device-transfer': INCLUDED,
      },
    },
  },
];

async function writeRules(mod) {
  const folder = path.join(
    mod.modRequest.platformProjectRoot,
    'app/src/main/res/xml',
  );
  for (const { name, xml } of RULES) {
    await XML.writeXMLAsync({ path: path.join(folder, `${name}.xml`), xml });
  }
  return mod;
}

function nameRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    mod.modResults,
  );
  for (const { attribute, name } of RULES)
    application.$[attribute] = `@xml/${name}`;
  return mod;
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withBackupRules = (config) =>
  withAndroidManifest(
    withDangerousMod(config, ['android', writeRules]),
    nameRules,
  );

module.exports = withBackupRules;
