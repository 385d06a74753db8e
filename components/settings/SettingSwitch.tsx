import { SwitchRow } from '@/components/ui/SwitchRow';
import { changeSettings, useSetting } from '@/stores/settingsStore';
import type { Settings } from '@/types/settings';

type SwitchName = {
  [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never;
}[keyof Settings];

interface Props {
  name: SwitchName;
  title: string;
  detail: string;
}

export const SettingSwitch = ({ name, ...words }: Props) => (
  <SwitchRow {...words} on={useSetting(name)} onChange={(on) => changeSettings({ [name]: on })} />
);
