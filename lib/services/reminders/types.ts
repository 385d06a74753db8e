import type { ReminderAccess } from '@/lib/reminders/access';
import type { Coordinates } from '@/lib/reminders/coordinates';
import type { Reminder } from '@/types/records';

export interface ReminderScheduler {
  /** How many notifications the system keeps scheduled. */
  pendingLimit: number;
  access(): Promise<ReminderAccess>;
  /** Asks for what this kind of reminder needs. */
  requestPermissions(kind: Reminder['kind']): Promise<void>;
  /** Returns the reminder's osNotificationId. Scheduling it again adds nothing. */
  schedule(reminder: Reminder): Promise<string>;
  cancel(osNotificationId: string): Promise<void>;
  /** Every osNotificationId that the system holds. */
  scheduled(): Promise<string[]>;
  /** Gives the link of each tapped notification once, including a tap that launched the app. */
  onTap(listener: (link: string) => void): () => void;
  /** While quiet, a reminder that falls due with the app open is not shown. */
  setQuiet(isQuiet: boolean): void;
  /** Null if the user does not allow it. */
  currentPlace(): Promise<Coordinates | null>;
}
