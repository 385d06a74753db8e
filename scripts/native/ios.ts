import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const APP_GROUP = 'group.app.boxbreath.trainer';
const GROUPS = 'com.apple.security.application-groups';

export function iosChecks(root: string) {
  const text = (path: string) => readFileSync(join(root, path), 'utf8');
  const values = (path: string): Record<string, unknown> => ({ ...plist.parse(text(path)) });
  const info = values('BoxBreath/Info.plist');

  return {
    'iOS link scheme'() {
      const types = info.CFBundleURLTypes as { CFBundleURLSchemes: string[] }[];
      assert.equal(types[0]?.CFBundleURLSchemes[0], 'boxbreath');
    },

    'iOS usage texts are exactly those for health and location'() {
      const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
      assert.deepEqual(keys.sort(), [
        'NSHealthShareUsageDescription',
        'NSHealthUpdateUsageDescription',
        'NSLocationAlwaysAndWhenInUseUsageDescription',
        'NSLocationWhenInUseUsageDescription',
      ]);
      for (const key of keys) assert.match(String(info[key]), /^Box Breath \w+ .{15,}\.$/);
      assert.match(String(info.NSLocationAlwaysAndWhenInUseUsageDescription), /phone’s backup/);
    },

    // RCTI18nUtil.m mirrors by the app's own language, and expo-localization by these keys.
    'iOS has English alone, and so lays out left to right'() {
      const regions = /knownRegions = \(([^)]*)\)/.exec(
        text('BoxBreath.xcodeproj/project.pbxproj'),
      );
      assert.deepEqual(regions?.[1]?.match(/\w+/g), ['en', 'Base']);
      assert.doesNotMatch(Object.keys(info).join(), /CFBundleLocalizations|RTL/);
    },

    'iOS runs in the background for geofences alone'() {
      assert.deepEqual(info.UIBackgroundModes, ['location']);
      assert.equal(info.NSSupportsLiveActivities, undefined);
    },

    'iOS entitlements are exactly HealthKit and the app group'() {
      assert.deepEqual(values('BoxBreath/BoxBreath.entitlements'), {
        'com.apple.developer.healthkit': true,
        [GROUPS]: [APP_GROUP],
      });
    },

    'iOS widget extension is a target, embedded, in the app group'() {
      const project = text('BoxBreath.xcodeproj/project.pbxproj');
      assert.match(project, /com\.apple\.product-type\.app-extension/);
      assert.match(
        project,
        /PRODUCT_BUNDLE_IDENTIFIER = "?app\.boxbreath\.trainer\.BoxBreathWidget/,
      );
      assert.match(project, /BoxBreathWidget\.appex in Embed/);
      assert.match(text('BoxBreathWidget/Info.plist'), /com\.apple\.widgetkit-extension/);
      assert.deepEqual(values('BoxBreathWidget/BoxBreathWidget.entitlements'), {
        [GROUPS]: [APP_GROUP],
      });
      assert.equal(values('BoxBreathWidget/Info.plist').Voltra_AppGroupIdentifier, APP_GROUP);
      assert.equal(info.Voltra_AppGroupIdentifier, APP_GROUP);
      assert.equal(info.Voltra_WidgetServerUrls, undefined);
    },

    'iOS widget families and initial state'() {
      const families = [
        'systemSmall',
        'systemMedium',
        'accessoryCircular',
        'accessoryRectangular',
        'accessoryInline',
      ];
      const declared = /supportedFamilies\(\[(.*?)\]\)/.exec(
        text('BoxBreathWidget/VoltraWidgetBundle.swift'),
      );
      assert.deepEqual(declared?.[1]?.match(/\w+/g), families);
      const initial = text('BoxBreathWidget/VoltraWidgetInitialStates.swift');
      for (const part of [...families, 'Tap to begin', 'boxbreath://session']) {
        assert.ok(initial.includes(part), `The initial state lacks ${part}`);
      }
    },
  };
}
