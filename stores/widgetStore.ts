import { snapshotOf } from '@/widgets/snapshot';
import type { WidgetSource } from '@/widgets/view';

import { useDevice } from './deviceStore';
import { defaultPattern } from './patternStore';
import { practiceDays, useLaunchSnapshot } from './progressStore';
import { sessions } from './sessionStore';
import { goal, settings } from './settingsStore';

/** What the widget should show. Until the history is whole, that is the last good snapshot. */
export function widgetSource(): WidgetSource {
  const days = practiceDays();
  if (!days) return useLaunchSnapshot.getState().snapshot ?? 'unavailable';
  const isFirstLaunch = settings.get().disclaimerAcceptedAt === null && sessions.all().length === 0;
  if (isFirstLaunch) return 'unopened';
  return snapshotOf(useDevice.getState().today, days, goal.get().dailyMinutes, defaultPattern());
}
