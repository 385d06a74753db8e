import { router } from 'expo-router';

import { GuidanceChoices } from '@/components/guidance/GuidanceChoices';
import { Screen } from '@/components/shell/Screen';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useGoalMinutes, usePro } from '@/stores/settingsStore';

import { Connections } from './Connections';
import { YourData } from './YourData';

export function SettingsScreen() {
  const goalMinutes = useGoalMinutes();
  const pro = usePro();
  return (
    <Screen title="Settings" variant="tab">
      <RowGroup title="Practice">
        <Row
          icon="target"
          title="Goals & reminders"
          detail={`${goalMinutes} min a day`}
          onPress={() => router.navigate('/goals')}
        />
        <Row icon="wind" title="Patterns" onPress={() => router.navigate('/patterns')} />
        <Row icon="grid" title="Widget" onPress={() => router.navigate('/widget')} />
        <Row
          icon={pro ? 'unlock' : 'lock'}
          title="Pro"
          detail={pro ? 'Unlocked' : 'Purchase or restore'}
          onPress={() => router.navigate('/unlock')}
        />
        <Row icon="help-circle" title="How it works" onPress={() => router.navigate('/guide')} />
        <Row icon="shield" title="Safety notice" onPress={() => router.navigate('/safety')} />
      </RowGroup>
      <GuidanceChoices title="During a session" />
      <Connections />
      <YourData />
    </Screen>
  );
}
