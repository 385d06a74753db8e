import { getActiveWidgets, scheduleWidget } from '@use-voltra/ios-client';

import { bestEffort } from '@/utils/failures';
import { HOME_LINK, IOS_WIDGET_ID } from '@/utils/identity';

import { variantsOf } from './ios/layouts';
import { entriesFor } from './ios/timeline';
import type { WidgetSource } from './view';

let voltraStarted: Promise<void> | undefined;

export async function publishWidget(source: WidgetSource): Promise<void> {
  // At its first call, Voltra asks WidgetKit what is placed, and deletes the timeline if nothing
  // is. Asking the same question lets that happen before ours is written.
  await (voltraStarted ??= bestEffort(getActiveWidgets));
  const entries = entriesFor(source, new Date()).map(({ date, view }) => ({
    date,
    variants: variantsOf(view),
    deepLinkUrl: HOME_LINK,
  }));
  await scheduleWidget(IOS_WIDGET_ID, entries);
}

export const pinWidget = null;
