import {
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { withAndroidFiles } from './androidFiles';

/** AsyncStorage's default of 6 MB would be full within ten years of daily use. */
const ANDROID_STORAGE_MB = 256;

const withRoomForHistory: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const key = 'AsyncStorage_db_size_in_MB';
    mod.modResults = mod.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    mod.modResults.push({ type: 'property', key, value: String(ANDROID_STORAGE_MB) });
    return mod;
  });

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** Only a development build needs the network, to reach Metro. */
const withoutInternetInRelease: ConfigPlugin = (config) =>
  withAndroidFiles(config, async () => ({ 'release/AndroidManifest.xml': RELEASE_MANIFEST }));

const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withoutUnusedIosModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const plist = mod.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    delete plist.NSSupportsLiveActivities;
    delete plist.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });

/** Takes out what the libraries add by default and an offline app does not use. */
const withOfflineApp: ConfigPlugin = (config) =>
  withPlugins(config, [
    withRoomForHistory,
    withoutInternetInRelease,
    withoutPush,
    withoutUnusedIosModes,
  ]);

export default withOfflineApp;
