import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PERMISSION = 'android.permission.SCHEDULE_EXACT_ALARM';

/**
 * The midnight alarm's library declares this permission only up to Android 13. Gradle would merge
 * that cap into ours, and reminders could then never be exact on later versions.
 */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = manifest['uses-permission']?.filter(({ $ }) => $['android:name'] !== PERMISSION);
    const uncapped = { 'android:name': PERMISSION, 'tools:remove': 'android:maxSdkVersion' };
    manifest['uses-permission'] = [...(others ?? []), { $: uncapped }];
    return mod;
  });

export default withExactAlarms;
