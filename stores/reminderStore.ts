import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { isLocked } from '@/lib/practice/unlock';
import { isPermitted, type ReminderAccess } from '@/lib/reminders/access';
import { activityOf } from '@/lib/reminders/activity';
import type { ReminderChoices } from '@/lib/reminders/form';
import { isWanted, refusalOf } from '@/lib/reminders/rules';
import { reminderScheduler } from '@/lib/services/reminders';
import { TABLES } from '@/lib/storage/tables';
import { NEVER_EDITED } from '@/types/fields';
import type { Reminder } from '@/types/records';
import { bestEffort } from '@/utils/failures';

import { createCollection, hookFor } from './collection';
import { settings, usePro } from './settingsStore';

export const reminders = createCollection(TABLES.reminders);
export const useReminders = hookFor(reminders);

/** Null until the system has been asked. */
export const useReminderAccess = create<{ access: ReminderAccess | null }>(() => ({
  access: null,
}));

export async function checkAccess(): Promise<ReminderAccess> {
  const access = await reminderScheduler.access();
  const isNews = JSON.stringify(access) !== JSON.stringify(useReminderAccess.getState().access);
  if (isNews) useReminderAccess.setState({ access });
  return access;
}

/** By id, why each reminder that is switched on cannot ring. */
export function useObstacles(): Map<string, string> {
  const all = useReminders((state) => state.records);
  const { access } = useReminderAccess();
  const proUnlocked = usePro();
  if (!access) return new Map();
  const { pendingLimit } = reminderScheduler;
  return activityOf(all, { access, proUnlocked, pendingLimit }).obstacles;
}

/** Saves it, on if `wanted` and permitted. Returns the reason if it is past a limit instead. */
export async function switchReminder(reminder: Reminder, wanted: boolean): Promise<string | null> {
  const others = reminders.all().filter(({ id }) => id !== reminder.id);
  const asWanted = { ...reminder, enabled: wanted, awaitingPermission: false };
  const refusal = wanted && refusalOf(asWanted, others, reminderScheduler.pendingLimit);
  if (refusal) return refusal;

  let enabled = false;
  if (wanted) {
    await bestEffort(async () => {
      await reminderScheduler.requestPermissions(reminder.kind);
      enabled = isPermitted(reminder.kind, await checkAccess());
    });
  }
  void reminders.save({ ...reminder, enabled, awaitingPermission: wanted && !enabled });
  return null;
}

export function saveReminder(choices: ReminderChoices, existing?: Reminder) {
  const base = existing ?? {
    id: randomUUID(),
    updatedAt: NEVER_EDITED,
    enabled: true,
    awaitingPermission: false,
    osNotificationId: null,
  };
  return switchReminder({ ...base, ...choices }, isWanted(base));
}

/** Reminders from a backup have never asked this phone for anything. */
export async function requestAccessForWanted() {
  const { proUnlocked } = settings.get();
  const kinds = new Set(
    reminders
      .all()
      .filter(isWanted)
      .map(({ kind }) => kind),
  );
  for (const kind of kinds) {
    if (isLocked({ reminder: kind }, proUnlocked)) continue;
    await bestEffort(() => reminderScheduler.requestPermissions(kind));
  }
  await bestEffort(checkAccess);
}
