import { useState } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { coordinatesText } from '@/lib/reminders/coordinates';
import { readPlace } from '@/lib/reminders/place';
import { reminderScheduler } from '@/lib/services/reminders';
import { reportFailure } from '@/utils/failures';

interface Props {
  value: string;
  onChange(place: string): void;
  error?: string;
}

export function PlaceField({ value, onChange, error }: Props) {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState('');
  const read = readPlace(value).value;

  async function locate() {
    setBusy(true);
    try {
      const place = await reminderScheduler.currentPlace();
      if (place) onChange(coordinatesText(place));
      setProblem(
        place ? '' : 'Location access is off. Allow it in system settings, or type the place.',
      );
    } catch (error) {
      reportFailure(error);
      setProblem('Your location could not be found. Check that location is on, or type the place.');
    }
    setBusy(false);
  }

  return (
    <View className="gap-2">
      <Field
        label="Place"
        hint={read ? `Read as ${coordinatesText(read)}` : 'Latitude and longitude, or a map link.'}
        placeholder="48.8584, 2.2945"
        autoCorrect={false}
        autoCapitalize="none"
        value={value}
        onChangeText={onChange}
        error={error}
      />
      {Platform.OS !== 'web' && (
        <Button
          variant="outline"
          icon="crosshair"
          label="Use my current location"
          busy={busy}
          disabled={busy}
          onPress={locate}
        />
      )}
      {problem ? <Text variant="error">{problem}</Text> : null}
      {Platform.OS === 'ios' && (
        <Text variant="subtle">
          While the reminder is on, iOS includes this place in the phone’s backup.
        </Text>
      )}
    </View>
  );
}
