import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
} from 'expo/config-plugins';

import { withAndroidFile } from './withAndroidFile';

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const EXCLUDE_DATABASES = `    // Keep expo-sqlite's folder, and so the visit history, out of backups and transfers.
    var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(notBackedUp)

`;

/** Keeps the app's data out of cloud backups and device-to-device transfers on both platforms. */
export const withNoBackup: ConfigPlugin = (config) =>
  withAndroidFile(withAndroidRules(withIosExclusion(config)), {
    name: 'main/res/xml/data_extraction_rules.xml',
    text: EXTRACTION_RULES,
  });

// From Android 12, allowBackup alone does not stop a transfer to a new phone.
const withAndroidRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents))
      throw new Error('withNoBackup: AppDelegate.swift has no launch method');
    if (!contents.includes(EXCLUDE_DATABASES)) {
      mod.modResults.contents = contents.replace(LAUNCH, (opening) => opening + EXCLUDE_DATABASES);
    }
    return mod;
  });
