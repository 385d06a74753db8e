import { twMerge } from 'tailwind-merge';

import { Button } from '@/components/ui/Button';
import { useSetting } from '@/stores/settingsStore';
import { setMuted } from '@/stores/soundStore';

export function MuteButton({ testID, className }: { testID: string; className?: string }) {
  const isMuted = useSetting('isMuted');
  const sounds = useSetting('cueSound') === 'none' ? 'music' : 'music and cues';
  return (
    <Button
      repeats
      size="icon"
      variant="outline"
      className={twMerge('h-14 w-14', className)}
      testID={testID}
      icon={isMuted ? 'volume-x' : 'volume-2'}
      label={`Turn ${sounds} ${isMuted ? 'on' : 'off'}`}
      onPress={() => setMuted(!isMuted)}
    />
  );
}
