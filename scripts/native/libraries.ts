import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const WIDGET_SOURCE =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget';

/** The React Native libraries whose native code goes into a platform's build. */
function linkedLibraries(platform: string): string[] {
  const command = ['react-native-config', '--json', '--platform', platform];
  const script = 'node_modules/expo-modules-autolinking/bin/expo-modules-autolinking.js';
  const json = execFileSync(process.execPath, [script, ...command], { encoding: 'utf8' });
  return Object.keys((JSON.parse(json) as { dependencies: object }).dependencies);
}

export const libraryChecks = {
  'The midnight alarm is linked on Android alone'() {
    assert.ok(linkedLibraries('android').includes('react-native-background-fetch'));
    assert.ok(!linkedLibraries('ios').includes('react-native-background-fetch'));
  },

  async 'The Android widget’s patch is applied, and parses as Java'() {
    const source = readFileSync(`${WIDGET_SOURCE}/RNWidget.java`, 'utf8');
    const { parse } = await import('java-parser');
    parse(source);
    assert.match(source, /^import java\.util\.UUID;/m);
    assert.match(source, /String fileName = .*UUID\.randomUUID\(\) \+ "\.png";/);
    assert.match(source, /deleteWidgetImages\(appContext, widgetId\);\s+Uri bitmapUri = /);
    assert.match(source, /getBroadcast\(\s+appContext,\s+UUID\.randomUUID\(\)\.hashCode\(\),/);

    const provider = readFileSync(`${WIDGET_SOURCE}/RNWidgetImageProvider.java`, 'utf8');
    assert.match(provider, /^ +static void deleteWidgetImages\(Context context, int widgetId\)/m);

    // React Native 0.81 cannot end a headless task early, so each lasts this long.
    const worker = readFileSync(`${WIDGET_SOURCE}/RNWidgetBackgroundTaskWorker.java`, 'utf8');
    parse(worker);
    assert.match(worker, /makeNativeMap\(arguments\),\s+10 \* 1000,/);
  },
};
