import { router } from 'expo-router';

import { Screen } from '@/components/shell/Screen';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useGoalMinutes, usePro } from '@/stores/settingsStore';

import { Connections } from './Connections';
import { SettingSwitch } from './SettingSwitch';
import { CueChoice, VolumeChoice } from './SoundChoices';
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
      <RowGroup title="During a session">
        <SettingSwitch
          name="hapticsOn"
          title="Haptics"
          detail="One tap to inhale, two to exhale."
        />
        <SettingSwitch
          name="settleInOn"
          title="Settle in"
          detail="Three seconds before the first breath, not counted."
        />
        <CueChoice className="p-4" hint="A tone or a word for each phase, for eyes closed." />
        <VolumeChoice className="p-4" hint="For the music and the tones." />
      </RowGroup>
      <Connections />
      <YourData />
    </Screen>
  );
}
