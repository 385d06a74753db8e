import { router } from 'expo-router';
import { Platform, View } from 'react-native';

import { OPEN_SETTINGS } from '@/components/shell/openSettings';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDevice } from '@/stores/deviceStore';
import { switchHealthSync, useHealth } from '@/stores/healthStore';
import { useSetting } from '@/stores/settingsStore';

import { SettingSwitch } from './SettingSwitch';

const HEALTH_PROBLEMS = {
  denied: 'Allow access in system settings',
  unavailable: 'This phone has no health store that takes mindful minutes.',
};

const HEALTH_DETAIL = Platform.select({
  ios: 'Saves new sessions to Apple Health as mindful minutes.',
  android: 'Saves new sessions to Health Connect as mindful minutes.',
  default: 'Needs the phone app. A browser has no health store to write to.',
});

function HealthSwitch() {
  const on = useSetting('healthSyncOn');
  const { problem } = useHealth();
  return (
    <>
      <SwitchRow title="Health sync" detail={HEALTH_DETAIL} on={on} onChange={switchHealthSync} />
      {problem && (
        <View className="px-4 pb-3">
          <Banner
            problem
            text={HEALTH_PROBLEMS[problem]}
            action={problem === 'denied' ? OPEN_SETTINGS : undefined}
          />
        </View>
      )}
    </>
  );
}

export function Connections() {
  const gameOn = useSetting('gameOn');
  const syncOn = useSetting('cloudSyncOn');
  const online = useDevice((state) => state.online);
  const waiting = syncOn && !online ? 'Unavailable offline; changes are queued. ' : '';
  return (
    <RowGroup title="Connections">
      <HealthSwitch />
      <SettingSwitch
        name="cloudSyncOn"
        title="Cloud sync"
        detail={`${waiting}This version has no cloud service, so nothing is backed up off this device.`}
      />
      <SettingSwitch
        name="gameOn"
        title="Game features"
        detail="Badges, a monthly challenge and a leaderboard."
      />
      {gameOn && (
        <Row icon="award" title="Achievements" onPress={() => router.navigate('/achievements')} />
      )}
    </RowGroup>
  );
}
