import { Banner } from '@/components/ui/Banner';
import { useSetting } from '@/stores/settingsStore';
import { setMuted } from '@/stores/soundStore';

const UNMUTE = { label: 'Unmute', onPress: () => setMuted(false) };

/** For screens that have sounds to choose and no speaker button. */
export function MutedBanner() {
  return useSetting('isMuted') ? <Banner text="Sessions are muted." action={UNMUTE} /> : null;
}
