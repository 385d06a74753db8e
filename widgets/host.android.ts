import {
  getWidgetInfo,
  requestPinWidget,
  requestWidgetUpdateById,
} from 'react-native-android-widget';

import { tryEach } from '@/utils/failures';
import { ANDROID_WIDGETS } from '@/utils/identity';

import { androidLayouts } from './android/layout';
import type { Snapshot } from './snapshot';
import { widgetViewAt } from './view';

export async function publishWidget(snapshot: Snapshot | null): Promise<void> {
  const view = widgetViewAt(snapshot ?? 'unopened', new Date());
  const placed = await Promise.all(Object.values(ANDROID_WIDGETS).map(getWidgetInfo));
  // By id, because requestWidgetUpdate does not wait for its drawing and so hides failures.
  await tryEach(placed.flat(), ({ widgetName, widgetId }) =>
    requestWidgetUpdateById({
      widgetName,
      widgetId,
      renderWidget: (size) => androidLayouts(view, size),
    }),
  );
}

export const pinWidget = (size: keyof typeof ANDROID_WIDGETS) =>
  requestPinWidget({ widgetName: ANDROID_WIDGETS[size] });
