import { SwitchRow } from '@/components/ui/SwitchRow';
import { settings } from '@/stores/settingsStore';

interface Props {
  name: 'hapticsOn' | 'phaseTonesOn' | 'settleInOn' | 'cloudSyncOn' | 'gameOn';
  title: string;
  detail: string;
}

export const SettingSwitch = ({ name, ...words }: Props) => (
  <SwitchRow
    {...words}
    on={settings.useValue((each) => each[name])}
    onChange={(on) => settings.change({ [name]: on })}
  />
);
