import { isPermitted, type ReminderAccess } from '@/lib/reminders/access';
import { activityOf } from '@/lib/reminders/activity';
import { handleOf } from '@/lib/reminders/rules';
import { reminderScheduler } from '@/lib/services/reminders';
import type { Reminder } from '@/types/records';
import { tryEach } from '@/utils/failures';

import { useDevice } from '../deviceStore';
import { checkAccess, reminders, useReminderAccess, useScheduling } from '../reminderStore';
import { settings } from '../settingsStore';
import { follow } from './follow';

/**
 * The handles that this run has scheduled in full, since a killed run may have left half, and
 * what each depended on at the time.
 */
const scheduledUnder = new Map<string, string>();

/** When this changes, the system's copy of the reminder may be out of date. */
function circumstancesOf({ kind }: Reminder): string {
  const { dayEndsAtMs, visits } = useDevice.getState();
  // Android fixes each alarm's instant when it is scheduled, so a new zone needs a new request.
  if (kind === 'time') return `offset ${new Date(dayEndsAtMs).getTimezoneOffset()}`;
  // Android drops its geofences without a word if location is switched off for a moment.
  return `visit ${visits}`;
}

function enableNewlyPermitted(access: ReminderAccess) {
  for (const reminder of reminders.all()) {
    if (reminder.awaitingPermission && isPermitted(reminder.kind, access)) {
      void reminders.save({ ...reminder, enabled: true, awaitingPermission: false });
    }
  }
}

async function cancel(handle: string) {
  scheduledUnder.delete(handle);
  await reminderScheduler.cancel(handle);
}

async function schedule(reminder: Reminder) {
  const circumstances = circumstancesOf(reminder);
  scheduledUnder.delete(handleOf(reminder));
  scheduledUnder.set(await reminderScheduler.schedule(reminder), circumstances);
}

function noteHandles(wantedHandles: string[]) {
  for (const reminder of reminders.all()) {
    const handle = handleOf(reminder);
    const isScheduled = wantedHandles.includes(handle) && scheduledUnder.has(handle);
    const osNotificationId = isScheduled ? handle : null;
    if (reminder.osNotificationId !== osNotificationId) {
      void reminders.put([{ ...reminder, osNotificationId }]);
    }
  }
}

async function matchSystem() {
  const access = await checkAccess();
  enableNewlyPermitted(access);

  const held = await reminderScheduler.scheduled();
  const { proUnlocked } = settings.get();
  const { pendingLimit } = reminderScheduler;
  const { active } = activityOf(reminders.all(), { access, proUnlocked, pendingLimit });
  const wantedHandles = active.map(handleOf);

  const isUpToDate = (reminder: Reminder) =>
    held.includes(handleOf(reminder)) &&
    scheduledUnder.get(handleOf(reminder)) === circumstancesOf(reminder);
  // A reminder in a page that could not be read is no orphan.
  const toCancel = reminders.isWhole() ? held.filter((each) => !wantedHandles.includes(each)) : [];
  const toSchedule = active.filter((reminder) => !isUpToDate(reminder));

  // Cancelling comes first, which makes room under the system's limit.
  try {
    await tryEach(toCancel, cancel);
  } finally {
    await tryEach(toSchedule, schedule).finally(() => noteHandles(wantedHandles));
  }
}

/** Makes the system's notifications and geofences equal ours. */
export function connectReminders() {
  follow([reminders, settings, useReminderAccess], async () => {
    try {
      await matchSystem();
      useScheduling.setState({ hasFailed: false });
    } catch (error) {
      useScheduling.setState({ hasFailed: true });
      throw error;
    }
  });
}
