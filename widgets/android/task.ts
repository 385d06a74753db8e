import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { listKeys } from '@/lib/storage/disk';
import { reportAndUse } from '@/utils/failures';
import { refreshTimeZone } from '@/utils/timeZone';

import { readSnapshot } from '../snapshot';
import { widgetViewAt, type WidgetSource } from '../view';
import { androidLayouts } from './layout';

async function storedSource(): Promise<WidgetSource> {
  const snapshot = await readSnapshot();
  if (snapshot) return snapshot;
  const keys = await listKeys().catch(reportAndUse(null));
  return keys?.length === 0 ? 'unopened' : 'unavailable';
}

/**
 * Android calls this with the app closed: on add, resize, reboot and every half hour. It reads one
 * key, loads no store or screen, and works out the day each time.
 */
export async function drawFromStorage(task: WidgetTaskHandlerProps) {
  if (task.widgetAction === 'WIDGET_DELETED') return;
  refreshTimeZone();
  const view = widgetViewAt(await storedSource(), new Date());
  task.renderWidget(androidLayouts(view, task.widgetInfo));
}
