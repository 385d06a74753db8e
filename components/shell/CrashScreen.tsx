import { router, type ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { bestEffort } from '@/utils/failures';
import { APP_NAME } from '@/utils/identity';

import { Screen } from './Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  async function backToHome() {
    await bestEffort(() => router.replace('/'));
    await retry();
  }
  return (
    <Screen
      title={APP_NAME}
      variant="alone"
      footer={<Button size="large" label="Back to Home" onPress={backToHome} />}
    >
      <Message
        icon="alert-circle"
        title="This screen could not be shown"
        text="Your sessions and journal are not affected."
      />
    </Screen>
  );
}
