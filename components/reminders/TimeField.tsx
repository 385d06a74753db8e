import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Labelled } from '@/components/ui/Field';
import { timeAsDate } from '@/lib/reminders/time';
import { localTimeText, timeOfDay } from '@/utils/words';

export interface TimeFieldProps {
  value: string;
  onChange(time: string): void;
  error?: string;
}

/** The system's own picker: a wheel in the page on iOS, a dialog on Android. */
export function TimeField({ value, onChange }: TimeFieldProps) {
  const picker = {
    mode: 'time' as const,
    value: timeAsDate(value),
    onChange({ type }: DateTimePickerEvent, at?: Date) {
      if (type === 'set' && at) onChange(timeOfDay(at.getHours(), at.getMinutes()));
    },
  };

  return (
    <Labelled label="Time">
      {Platform.OS === 'android' ? (
        // Opened by a call: as a component, the dialog starts over at every render.
        <Button
          look="outline"
          icon="clock"
          label={localTimeText(picker.value)}
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      ) : (
        <DateTimePicker display="spinner" {...picker} />
      )}
    </Labelled>
  );
}
