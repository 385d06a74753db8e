import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Android would mirror the English screens on a right-to-left phone, but not the SVG in them. */
const withLeftToRight: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    // Or Gradle's merge would fail on any library that declares it true.
    application.$['tools:replace'] = 'android:supportsRtl';
    return mod;
  });

export default withLeftToRight;
