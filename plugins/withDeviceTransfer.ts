import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFiles } from './androidFiles';

/** AsyncStorage's database and nothing else: alarms and geofences are set up anew from it. */
const RULES = `<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root"/>
    <exclude domain="file"/>
    <exclude domain="database"/>
    <exclude domain="sharedpref"/>
    <exclude domain="external"/>
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="."/>
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, allowBackup="false" stops cloud backups only. These rules govern the rest. */
const withDeviceTransfer: ConfigPlugin = (config) => {
  const withRules = withAndroidFiles(config, async () => ({
    'main/res/xml/data_extraction_rules.xml': RULES,
  }));
  return withAndroidManifest(withRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};

export default withDeviceTransfer;
