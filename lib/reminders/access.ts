import type { Reminder } from '@/types/records';

/** What the system allows the app. */
export interface ReminderAccess {
  notifications: boolean;
  /** Android lets the user block the app's one kind of notification by itself. */
  channelOn: boolean;
  /** Location access at all times, not only while the app is open. */
  alwaysLocation: boolean;
  preciseLocation: boolean;
  /** The phone's own location switch. */
  locationOn: boolean;
}

export type Need = keyof ReminderAccess;

/** In the order in which the user would see to them. */
const NEEDS: Record<Reminder['kind'], Need[]> = {
  time: ['notifications', 'channelOn'],
  location: ['notifications', 'channelOn', 'locationOn', 'alwaysLocation', 'preciseLocation'],
};

export const unmetNeeds = (kind: Reminder['kind'], access: ReminderAccess): Need[] =>
  NEEDS[kind].filter((need) => !access[need]);

export const isPermitted = (kind: Reminder['kind'], access: ReminderAccess) =>
  unmetNeeds(kind, access).length === 0;

/** For each unmet need: a few words beside the reminder, and what to do about it. */
export const NEED_WORDS: Record<Need, { cause: string; advice: string }> = {
  notifications: {
    cause: 'notifications are off',
    advice: 'Notifications are off, so your reminders are inactive. Allow them in system settings.',
  },
  channelOn: {
    cause: '“Reminders” notifications are off',
    advice: 'In system settings, open this app’s Notifications and turn “Reminders” on.',
  },
  locationOn: {
    cause: 'location is switched off',
    advice: 'Location is switched off on this phone. Switch it on, then come back to the app.',
  },
  alwaysLocation: {
    cause: 'needs location “Always”',
    advice:
      'Location reminders are saved but disabled. They need location access set to “Always”, to notice a place while the app is closed.',
  },
  preciseLocation: {
    cause: 'location is only approximate',
    advice: 'A place cannot be noticed with approximate location. Allow precise location.',
  },
};
