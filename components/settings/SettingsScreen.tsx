import { router } from 'expo-router';

import { Screen } from '@/components/shell/Screen';
import { Choice } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { changeSettings, useGoalMinutes, usePro, useSetting } from '@/stores/settingsStore';

import { Connections } from './Connections';
import { SettingSwitch } from './SettingSwitch';
import { YourData } from './YourData';

const VOLUMES = [0, 0.25, 0.5, 0.75, 1].map((value) => ({
  value,
  label: value === 0 ? 'Off' : `${value * 100}%`,
}));

export function SettingsScreen() {
  const volume = useSetting('musicVolume');
  const cueSound = useSetting('cueSound');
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
        <Row icon="shield" title="Safety notice" onPress={() => router.navigate('/safety')} />
      </RowGroup>
      <RowGroup title="During a session">
        <SettingSwitch
          name="hapticsOn"
          title="Haptics"
          detail="One tap to inhale, two to exhale."
        />
        <SwitchRow
          title="Phase tones"
          detail="A soft tone for each phase, and a chime at the end."
          on={cueSound === 'tones'}
          onChange={(on) => changeSettings({ cueSound: on ? 'tones' : 'none' })}
        />
        <SettingSwitch
          name="settleInOn"
          title="Settle in"
          detail="Three seconds before the first breath, not counted."
        />
        <Choice
          label="Music volume"
          className="p-4"
          options={VOLUMES}
          value={volume}
          onChange={(musicVolume) => changeSettings({ musicVolume })}
        />
      </RowGroup>
      <Connections />
      <YourData />
    </Screen>
  );
}
