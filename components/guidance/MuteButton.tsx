import { Button } from '@/components/ui/Button';
import { useSetting } from '@/stores/settingsStore';
import { setMuted } from '@/stores/soundStore';

export function MuteButton({ testID }: { testID: string }) {
  const isMuted = useSetting('isMuted');
  const sounds = useSetting('cueSound') === 'none' ? 'music' : 'music and cues';
  return (
    <Button
      repeats
      size="icon"
      variant="outline"
      className="h-14 w-14"
      testID={testID}
      icon={isMuted ? 'volume-x' : 'volume-2'}
      label={`Turn ${sounds} ${isMuted ? 'on' : 'off'}`}
      onPress={() => setMuted(!isMuted)}
    />
  );
}
