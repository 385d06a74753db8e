// Runs in the browser: lays out each platform's real output on contact sheets.
import { renderWidgetToJson, type WidgetFamily } from '@use-voltra/ios';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { androidLayouts } from '@/widgets/android/layout';
import { variantsOf } from '@/widgets/ios/layouts';
import type { WidgetView } from '@/widgets/view';

import { androidDom, type AndroidNode } from './androidDom';
import { box, type Css } from './dom';
import { misfitsIn } from './fit';
import { IOS_GROUNDS, iosDom, type IosTheme } from './iosDom';
import { unpack } from './iosPayload';
import { SAMPLES } from './samples';

const WALLPAPERS = { light: '#d9d4ea', dark: '#2a2637', tinted: '#16222f' };
const checks: (() => string[])[] = [];

function framed(name: string, view: WidgetView, css: Css, content: HTMLElement) {
  const widget = box(
    { flexShrink: 0, display: 'grid', placeItems: 'center', gridTemplate: '100% / 100%', ...css },
    content,
  );
  checks.push(() =>
    misfitsIn(widget, view).map((misfit) => `${name} ${css.width}×${css.height}: ${misfit}`),
  );
  return widget;
}

function ios(
  view: WidgetView,
  theme: IosTheme,
  family: WidgetFamily,
  width: number,
  height: number,
) {
  const content = iosDom(unpack(renderWidgetToJson(variantsOf(view)), family), theme);
  const background = family.startsWith('system') ? IOS_GROUNDS[theme] : undefined;
  const fontFamily = 'Inter, Arial, sans-serif';
  return framed(family, view, { width, height, background, borderRadius: 22, fontFamily }, content);
}

function android(view: WidgetView, theme: 'light' | 'dark', width: number, height: number) {
  const tree = buildWidgetTree(androidLayouts(view, { width, height })[theme]);
  const fontFamily = 'Roboto, Arial, sans-serif';
  return framed('android', view, { width, height, fontFamily }, androidDom(tree as AndroidNode));
}

const row = (widgets: HTMLElement[], css: Css = {}) =>
  box({ display: 'flex', gap: 16, alignItems: 'center', padding: '8px 20px', ...css }, ...widgets);

function addSheet(id: string, css: Css, rows: HTMLElement[]) {
  const sheet = box({ width: 'max-content', ...css }, ...rows);
  sheet.id = id;
  document.body.append(sheet);
}

function addStates(id: string, theme: IosTheme, widgetsOf: (view: WidgetView) => HTMLElement[]) {
  const label = { width: 90, font: '13px sans-serif', color: theme === 'light' ? '#222' : '#ddd' };
  const rows = Object.entries(SAMPLES).map(([name, view]) =>
    row([box(label, name), ...widgetsOf(view)]),
  );
  addSheet(id, { background: WALLPAPERS[theme], paddingBlock: 12 }, rows);
}

const lockScreen = (view: WidgetView) => [
  ios(view, 'tinted', 'accessoryCircular', 68, 68),
  ios(view, 'tinted', 'accessoryRectangular', 153, 68),
  ios(view, 'tinted', 'accessoryInline', 225, 26),
];

for (const theme of ['light', 'dark', 'tinted'] as const) {
  addStates(`ios-${theme}`, theme, (view) => [
    ios(view, theme, 'systemSmall', 141, 141),
    ios(view, theme, 'systemMedium', 292, 141),
    ios(view, theme, 'systemSmall', 170, 170),
    ios(view, theme, 'systemMedium', 364, 170),
  ]);
}
addStates('ios-lock-screen', 'tinted', lockScreen);

// prettier-ignore
const ANDROID_SIZES = [[109, 115], [245, 115], [130, 220], [276, 220], [170, 170], [360, 170], [306, 276], [624, 276]] as const;
for (const theme of ['light', 'dark'] as const) {
  addStates(`android-${theme}`, theme, (view) =>
    ANDROID_SIZES.map(([width, height]) => android(view, theme, width, height)),
  );
}

const { partWay, goalMet, streakToKeep, pastGoal } = SAMPLES;
const band = (theme: IosTheme, widgets: HTMLElement[]) =>
  row(widgets, { background: WALLPAPERS[theme], padding: 20, justifyContent: 'space-between' });
addSheet('overview', {}, [
  ...(['light', 'dark'] as const).map((theme) =>
    band(theme, [
      ios(theme === 'light' ? partWay : streakToKeep, theme, 'systemMedium', 338, 158),
      ios(goalMet, theme, 'systemSmall', 158, 158),
      android(theme === 'light' ? pastGoal : partWay, theme, 338, 158),
    ]),
  ),
  band('tinted', [ios(partWay, 'tinted', 'systemMedium', 338, 158), ...lockScreen(partWay)]),
]);
addSheet('widget-small', {}, [android(partWay, 'light', 160, 160)]);
addSheet('widget-medium', {}, [android(partWay, 'light', 340, 160)]);

document.body.dataset.result = JSON.stringify([...new Set(checks.flatMap((check) => check()))]);
