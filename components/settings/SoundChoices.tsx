// Shared by Settings and the session's sound panel.
import { Choice } from '@/components/ui/Choice';
import { changeSettings, useSetting } from '@/stores/settingsStore';
import { CUE_SOUNDS } from '@/types/settings';
import { capitalised } from '@/utils/words';

const CUE_OPTIONS = CUE_SOUNDS.map((value) => ({ value, label: capitalised(value) }));

const VOLUMES = [0.25, 0.5, 0.75, 1].map((value) => ({ value, label: `${value * 100}%` }));

interface Props {
  hint?: string;
  className?: string;
}

export const CueChoice = (props: Props) => (
  <Choice
    label="Phase cues"
    options={CUE_OPTIONS}
    value={useSetting('cueSound')}
    onChange={(cueSound) => changeSettings({ cueSound })}
    {...props}
  />
);

export const VolumeChoice = (props: Props) => (
  <Choice
    label="Volume"
    options={VOLUMES}
    value={useSetting('musicVolume')}
    onChange={(musicVolume) => changeSettings({ musicVolume })}
    {...props}
  />
);
