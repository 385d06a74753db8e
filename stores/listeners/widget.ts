import { Platform } from 'react-native';

import { tryEach } from '@/utils/failures';
import { publishWidget } from '@/widgets/host';
import { snapshotOf, storeSnapshot } from '@/widgets/snapshot';
import type { WidgetSource } from '@/widgets/view';

import { useDevice } from '../deviceStore';
import { useLink } from '../linkStore';
import { defaultPattern, patterns } from '../patternStore';
import { practiceDays, useLaunchSnapshot } from '../progressStore';
import { sessions } from '../sessionStore';
import { goal, settings } from '../settingsStore';
import { follow } from './follow';

function currentSource(): WidgetSource {
  // Part of the history would make a long streak look short.
  if (!sessions.isWhole()) return useLaunchSnapshot.getState().snapshot ?? 'unavailable';
  const isFirstLaunch = settings.get().disclaimerAcceptedAt === null && sessions.all().length === 0;
  if (isFirstLaunch) return 'unopened';
  const { today } = useDevice.getState();
  return snapshotOf(today, practiceDays(), goal.get().dailyMinutes, defaultPattern());
}

/** Besides new content, a change in any of these calls for publishing. */
function occasion() {
  const { dayEndsAtMs, inFront } = useDevice.getState();
  return {
    dayEndsAtMs,
    // A Start link works once, so Android's widget needs a new one.
    lastTap: useLink.getState().usedTaps.at(-1),
    // Voltra may have deleted the timeline while no widget was placed, and one may be added next.
    isLeavingIos: Platform.OS === 'ios' && !inFront,
  };
}

async function store(source: WidgetSource) {
  if (sessions.isWhole()) await storeSnapshot(typeof source === 'string' ? null : source);
}

export function connectWidget() {
  let published: string | undefined;

  const stores = [
    sessions.use,
    goal.collection.use,
    patterns.use,
    settings.collection.use,
    useLink,
  ];
  follow(stores, async () => {
    const source = currentSource();
    const content = JSON.stringify([source, occasion()]);
    if (content === published) return;
    published = undefined;
    await tryEach([store, publishWidget], (step) => step(source));
    published = content;
  });
}
