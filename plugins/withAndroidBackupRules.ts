/** Limits Android's backups to the databases, where AsyncStorage keeps the records. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

/** An `include` excludes everything else, so the token in shared preferences is left out. */
const INCLUDE_DATABASES = '<include domain="database" path="." />';

/** Android 11 and older read `fullBackupContent`; newer versions read `dataExtractionRules`. */
const RULE_FILES = [
  {
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: `<full-backup-content>${INCLUDE_DATABASES}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_DATABASES}</cloud-backup>
  <device-transfer>${INCLUDE_DATABASES}</device-transfer>
</data-extraction-rules>`,
  },
];

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(directory, { recursive: true });
      for (const { resourceName, xml } of RULE_FILES) {
        writeFileSync(path.join(directory, `${resourceName}.xml`), `${xml}\n`);
      }
      return modConfig;
    },
  ]);

const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, resourceName } of RULE_FILES) {
      application.$[attribute] = `@xml/${resourceName}`;
    }
    return modConfig;
  });

export default withAndroidBackupRules;
