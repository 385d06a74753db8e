import { scheduleWidget } from '@use-voltra/ios-client';

import { HOME_LINK, IOS_WIDGET_ID } from '@/utils/identity';

import { variantsOf } from './ios/layouts';
import { entriesFor } from './ios/timeline';
import type { Snapshot } from './snapshot';

export async function publishWidget(snapshot: Snapshot | null): Promise<void> {
  const entries = entriesFor(snapshot ?? 'unopened', new Date()).map(({ date, view }) => ({
    date,
    variants: variantsOf(view),
    deepLinkUrl: HOME_LINK,
  }));
  await scheduleWidget(IOS_WIDGET_ID, entries);
}

export const pinWidget = null;
