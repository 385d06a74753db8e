import { getActiveWidgets, scheduleWidget } from '@use-voltra/ios-client';

import { CLASSIC } from '@/lib/breathing/patterns';
import { reportAndUse } from '@/utils/failures';
import { HOME_LINK, IOS_WIDGET_ID } from '@/utils/identity';

import { variantsOf } from './ios/layouts';
import { entriesFor } from './ios/timeline';
import type { WidgetSource } from './view';

/** iOS backs up the timeline, so it holds nothing that the user typed unless a widget shows it. */
function withoutOwnName(source: WidgetSource): WidgetSource {
  if (typeof source === 'string' || source.pattern.name === CLASSIC.name) return source;
  return { ...source, pattern: { ...source.pattern, name: 'Your pattern' } };
}

export async function publishWidget(source: WidgetSource): Promise<void> {
  // At its first call, Voltra asks WidgetKit what is placed, and deletes the timeline if nothing
  // is. Asking the same question lets that happen before ours is written.
  const placed = await getActiveWidgets().catch(reportAndUse([]));
  const shown = placed.length > 0 ? source : withoutOwnName(source);
  const entries = entriesFor(shown, new Date()).map(({ date, view }) => ({
    date,
    variants: variantsOf(view),
    deepLinkUrl: HOME_LINK,
  }));
  await scheduleWidget(IOS_WIDGET_ID, entries);
}

export const pinWidget = null;
