import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { deleteAllData } from '@/stores/allData';
import { openData } from '@/stores/startup';
import { APP_NAME } from '@/utils/identity';

import { Screen } from './Screen';

const BARRIERS = {
  unreadable: {
    title: 'Your data could not be read',
    text: 'Nothing has been changed or deleted. Try again, or restart the device if this goes on.',
    action: { label: 'Try again', onPress: openData },
  },
  erasing: { title: 'Deleting your data…', text: undefined, action: undefined },
  eraseFailed: {
    title: 'Your data could not be deleted',
    text: 'Some or all of it is still on this device. If storage is full, free a little space. Then try again.',
    action: { label: 'Try again', onPress: deleteAllData },
  },
  newerFormat: {
    title: 'Please update the app',
    text: 'Your data was saved by a newer version. It has been left untouched.',
    action: undefined,
  },
  takenOver: {
    title: 'Open in another tab',
    text: 'This tab has stopped, so that the two cannot overwrite each other.',
    action: { label: 'Use this tab', onPress: () => location.reload() },
  },
};

export function StorageBarrier({ status }: { status: keyof typeof BARRIERS }) {
  const { action, ...words } = BARRIERS[status];
  return (
    <Screen title={APP_NAME} variant="alone" footer={action && <Button size="large" {...action} />}>
      <Message icon="database" {...words} />
    </Screen>
  );
}
