import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { useState } from 'react';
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
  const isDialog = Platform.OS === 'android';
  const [isOpen, setOpen] = useState(false);
  const date = timeAsDate(value);

  function picked({ type }: DateTimePickerEvent, at?: Date) {
    setOpen(false);
    if (type === 'set' && at) onChange(timeOfDay(at.getHours(), at.getMinutes()));
  }

  return (
    <Labelled label="Time">
      {isDialog && (
        <Button
          look="outline"
          icon="clock"
          label={localTimeText(date)}
          onPress={() => setOpen(true)}
        />
      )}
      {(isOpen || !isDialog) && (
        <DateTimePicker
          mode="time"
          display={isDialog ? 'default' : 'spinner'}
          value={date}
          onChange={picked}
        />
      )}
    </Labelled>
  );
}
