import { isLocked } from '@/lib/practice/unlock';
import { handleOf, isPermitted, refusalOf, type ReminderPermissions } from '@/lib/reminders/rules';
import { reminderScheduler } from '@/lib/services/reminders';
import type { Reminder } from '@/types/records';
import { tryEach } from '@/utils/async';

import { useDevice } from '../deviceStore';
import { checkPermissions, reminders } from '../reminderStore';
import { settings } from '../settingsStore';
import { follow } from './follow';

/** The limits apply here too, because sync can bring in more than this phone holds. */
function activeReminders(granted: ReminderPermissions): Reminder[] {
  const active: Reminder[] = [];
  for (const reminder of reminders.all()) {
    const canRun =
      reminder.enabled &&
      isPermitted(reminder.kind, granted) &&
      !isLocked({ reminder: reminder.kind }, settings.get().proUnlocked) &&
      refusalOf(reminder, active, reminderScheduler.pendingLimit) === null;
    if (canRun) active.push(reminder);
  }
  return active;
}

/** Makes the system's list equal ours. */
export function connectReminders() {
  /** Scheduled in full during this run, and in which zone. A killed run may have left half. */
  const scheduledIn = new Map<string, number>();

  follow([reminders.use, settings.collection.use], async () => {
    const granted = await checkPermissions();
    for (const { id, kind, awaitingPermission } of reminders.all()) {
      if (awaitingPermission && isPermitted(kind, granted)) {
        void reminders.edit(id, { enabled: true, awaitingPermission: false });
      }
    }

    const held = await reminderScheduler.scheduled();
    const wanted = new Map(activeReminders(granted).map((each) => [handleOf(each), each]));
    // Android fixes each alarm's instant when it is scheduled, so a new zone needs a new request.
    const zone = new Date(useDevice.getState().dayEndsAtMs).getTimezoneOffset();

    try {
      await tryEach(
        new Set([...held.filter((each) => !wanted.has(each)), ...wanted.keys()]),
        async (handle) => {
          const reminder = wanted.get(handle);
          if (reminder && held.includes(handle) && scheduledIn.get(handle) === zone) return;
          scheduledIn.delete(handle);
          if (reminder) scheduledIn.set(await reminderScheduler.schedule(reminder), zone);
          else await reminderScheduler.cancel(handle);
        },
      );
    } finally {
      for (const reminder of reminders.all()) {
        const handle = handleOf(reminder);
        const osNotificationId = wanted.has(handle) && scheduledIn.has(handle) ? handle : null;
        if (reminder.osNotificationId === osNotificationId) continue;
        void reminders.annotate(reminder.id, { osNotificationId });
      }
    }
  });
}
