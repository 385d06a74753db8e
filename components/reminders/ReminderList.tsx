import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { Message } from '@/components/ui/Message';
import { Row, Switch } from '@/components/ui/Row';
import { useLock } from '@/components/unlock/useLock';
import { describeReminder, isWanted } from '@/lib/reminders/rules';
import { showNotice } from '@/stores/noticeStore';
import { reminders, switchReminder, useReminderPermissions } from '@/stores/reminderStore';
import type { Reminder } from '@/types/records';

const IS_BROWSER = Platform.OS === 'web';
const OPEN_SETTINGS = { label: 'Open settings', onPress: () => void Linking.openSettings() };

function ReminderRow({ reminder }: { reminder: Reminder }) {
  const { unlessLocked } = useLock();
  const { title, detail } = describeReminder(reminder);
  const isInactive = isWanted(reminder) && reminder.osNotificationId === null;
  const change = async (on: boolean) => showNotice(await switchReminder(reminder, on));
  return (
    <Row
      icon={reminder.kind === 'time' ? 'clock' : 'map-pin'}
      title={title}
      detail={isInactive ? `Inactive · ${detail}` : detail}
      onPress={() => router.navigate({ pathname: '/reminder', params: { id: reminder.id } })}
      aside={
        <Switch
          label={`Reminder: ${title}`}
          on={reminder.enabled}
          onChange={(on) =>
            on ? unlessLocked({ reminder: reminder.kind }, () => change(on)) : change(on)
          }
        />
      }
    />
  );
}

export function ReminderList() {
  const all = reminders.use((state) => state.records);
  const { granted } = useReminderPermissions();
  const wanted = all.filter(isWanted);
  const lacksNotifications = granted?.notifications === false && wanted.length > 0;
  const lacksLocation =
    granted?.alwaysLocation === false && wanted.some(({ kind }) => kind === 'location');

  return (
    <>
      {IS_BROWSER && (
        <Banner text="Reminders need the phone app. A browser saves them but cannot ring." />
      )}
      {lacksNotifications && (
        <Banner
          problem
          text="Notifications are off, so your reminders are inactive. Allow them in system settings."
          action={OPEN_SETTINGS}
        />
      )}
      {lacksLocation && (
        <Banner
          problem
          text="Location reminders are saved but disabled. They need location access set to “Always”, to notice a place while the app is closed."
          action={IS_BROWSER ? undefined : OPEN_SETTINGS}
        />
      )}
      {all.length === 0 ? (
        <Message icon="bell" title="No reminders yet" text="Tap + to choose a time or a place." />
      ) : (
        <RowGroup title="Reminders">
          {all.map((reminder) => (
            <ReminderRow key={reminder.id} reminder={reminder} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
