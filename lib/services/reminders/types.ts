import type { Coordinates } from '@/lib/reminders/coordinates';
import type { ReminderPermissions } from '@/lib/reminders/rules';
import type { Reminder } from '@/types/records';

export interface ReminderScheduler {
  /** How many notifications the system keeps scheduled. */
  pendingLimit: number;
  permissions(): Promise<ReminderPermissions>;
  /** Asks for what this kind of reminder needs. */
  requestPermissions(kind: Reminder['kind']): Promise<void>;
  /** Returns the reminder's osNotificationId. Scheduling it again adds nothing. */
  schedule(reminder: Reminder): Promise<string>;
  cancel(osNotificationId: string): Promise<void>;
  /** Every osNotificationId that the system holds. */
  scheduled(): Promise<string[]>;
  /** Gives the link of each tapped notification once, including a tap that launched the app. */
  onTap(listener: (link: string) => void): () => void;
  /** Null if the user does not allow it. */
  currentPlace(): Promise<Coordinates | null>;
}
