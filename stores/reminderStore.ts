import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { ReminderChoices } from '@/lib/reminders/form';
import { isPermitted, isWanted, refusalOf, type ReminderPermissions } from '@/lib/reminders/rules';
import { reminderScheduler } from '@/lib/services/reminders';
import { reminderSchema } from '@/lib/storage/schemas';
import type { Reminder } from '@/types/records';
import { bestEffort } from '@/utils/async';

import { createCollection } from './collection';

export const reminders = createCollection('reminders', reminderSchema);

export const useReminderPermissions = create<{ granted: ReminderPermissions | null }>(() => ({
  granted: null,
}));

export async function checkPermissions(): Promise<ReminderPermissions> {
  const granted = await reminderScheduler.permissions();
  useReminderPermissions.setState({ granted });
  return granted;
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
      enabled = isPermitted(reminder.kind, await checkPermissions());
    });
  }
  void reminders.save({ ...reminder, enabled, awaitingPermission: wanted && !enabled });
  return null;
}

export function saveReminder(choices: ReminderChoices, existing?: Reminder) {
  const base = existing ?? {
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    enabled: true,
    awaitingPermission: false,
    osNotificationId: null,
  };
  return switchReminder({ ...base, ...choices }, isWanted(base));
}
