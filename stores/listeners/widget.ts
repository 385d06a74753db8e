import { tryEach } from '@/utils/failures';
import { publishWidget } from '@/widgets/host';
import { snapshotOf, storeSnapshot, type Snapshot } from '@/widgets/snapshot';

import { useDevice } from '../deviceStore';
import { defaultPattern, patterns } from '../patternStore';
import { practiceDays } from '../progressStore';
import { sessions } from '../sessionStore';
import { goal, settings } from '../settingsStore';
import { follow } from './follow';

/** Null for a first-launch app, which stores nothing. */
function currentSnapshot(): Snapshot | null {
  if (settings.get().disclaimerAcceptedAt === null && sessions.all().length === 0) return null;
  const { today } = useDevice.getState();
  return snapshotOf(today, practiceDays(), goal.get().dailyMinutes, defaultPattern());
}

export function connectWidget() {
  let published: string | undefined;

  follow([sessions.use, goal.collection.use, patterns.use, settings.collection.use], async () => {
    const snapshot = currentSnapshot();
    const content = JSON.stringify([snapshot, useDevice.getState().dayEndsAtMs]);
    if (content === published) return;
    published = undefined;
    await tryEach([storeSnapshot, publishWidget], (step) => step(snapshot));
    published = content;
  });
}
