import { weekdaysFrom } from '@/lib/practice/days';
import { LIMITS } from '@/types/limits';
import type { LocationReminder, Reminder, TimeReminder } from '@/types/records';
import { readForm, readLine, readNumber, type FormReading } from '@/utils/input';

import { coordinatesText } from './coordinates';
import { readPlace } from './place';
import { readTime } from './time';

/** What the user chooses of a reminder; the store adds the rest. */
export type ReminderChoices =
  | Pick<TimeReminder, 'kind' | 'label' | 'time' | 'weekdays'>
  | Pick<LocationReminder, 'kind' | 'label' | 'lat' | 'lng' | 'radiusM' | 'trigger'>;

export function reminderFormOf(reminder: Reminder | undefined) {
  const timed = reminder?.kind === 'time' ? reminder : undefined;
  const placed = reminder?.kind === 'location' ? reminder : undefined;
  return {
    kind: reminder?.kind ?? 'time',
    label: reminder?.label ?? '',
    time: timed?.time ?? '08:00',
    weekdays: timed?.weekdays ?? weekdaysFrom(0),
    place: placed ? coordinatesText(placed) : '',
    radiusM: String(placed?.radiusM ?? 200),
    trigger: placed?.trigger ?? 'enter',
  };
}

type ReminderForm = ReturnType<typeof reminderFormOf>;

export function readReminderForm(
  form: ReminderForm,
): FormReading<ReminderChoices, keyof ReminderForm> {
  const label = readLine(form.label, LIMITS.labelLength);
  if (form.kind === 'time') {
    const { value, errors } = readForm({
      label,
      time: readTime(form.time),
      weekdays:
        form.weekdays.length > 0
          ? { value: [...form.weekdays].sort() }
          : { error: 'Choose at least one day.' },
    });
    return { value: value && { kind: 'time', ...value }, errors };
  }

  const { value, errors } = readForm({
    label,
    place: readPlace(form.place),
    radiusM: readNumber(form.radiusM, LIMITS.radiusM),
  });
  if (!value) return { errors };
  const { place, ...rest } = value;
  return { value: { kind: 'location', trigger: form.trigger, ...place, ...rest }, errors };
}
