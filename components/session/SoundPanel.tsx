import { ScrollView } from 'react-native';

import { SoundChoices } from '@/components/guidance/SoundChoices';

/** Opens above the square while the session goes on. It scrolls only with large text. */
export const SoundPanel = () => (
  <ScrollView
    className="mt-2 w-full max-w-page shrink grow-0 self-center rounded-xl border border-border bg-card"
    contentContainerClassName="gap-2 p-3"
  >
    <SoundChoices isCompact />
  </ScrollView>
);
