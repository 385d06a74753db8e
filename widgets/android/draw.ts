import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetInfo,
} from 'react-native-android-widget';

import { tryEach } from '@/utils/failures';
import { ANDROID_WIDGETS } from '@/utils/identity';
import { refreshTimeZone } from '@/utils/timeZone';
import { MINUTE_MS } from '@/utils/units';

import { widgetViewAt, type WidgetSource } from '../view';
import { clearAlarm, setAlarm } from './alarm';
import { androidLayouts } from './layout';

const SMALLEST_TABLET_DP = 600;
const SIDEWAYS_RETRY_MS = 5 * MINUTE_MS;

/**
 * The library draws at the size for the present orientation. A phone's home screen is upright,
 * so a picture drawn while another app is in landscape would be cropped there.
 */
export function isSideways({ screenInfo }: WidgetInfo): boolean {
  const { screenWidthDp, screenHeightDp } = screenInfo;
  return screenWidthDp > screenHeightDp && screenHeightDp < SMALLEST_TABLET_DP;
}

export function layoutsNow(source: WidgetSource, widget: WidgetInfo) {
  refreshTimeZone();
  return androidLayouts(widgetViewAt(source, new Date()), widget);
}

async function placedWidgets(): Promise<WidgetInfo[]> {
  return (await Promise.all(Object.values(ANDROID_WIDGETS).map(getWidgetInfo))).flat();
}

/** The alarm is set only while a widget is placed. */
export async function planNextDraw() {
  const placed = await placedWidgets();
  if (placed.length === 0) await clearAlarm();
  else await setAlarm(placed.some(isSideways) ? SIDEWAYS_RETRY_MS : undefined);
}

export async function drawEveryWidget(source: WidgetSource) {
  const upright = (await placedWidgets()).filter((widget) => !isSideways(widget));
  try {
    // By id, because requestWidgetUpdate does not wait for its drawing and so hides failures.
    await tryEach(upright, ({ widgetName, widgetId }) =>
      requestWidgetUpdateById({
        widgetName,
        widgetId,
        renderWidget: (widget) => layoutsNow(source, widget),
      }),
    );
  } finally {
    await planNextDraw();
  }
}
