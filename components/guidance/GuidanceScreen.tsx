import { Screen } from '@/components/shell/Screen';

import { GuidanceChoices } from './GuidanceChoices';

export const GuidanceScreen = () => (
  <Screen title="During a session">
    <GuidanceChoices />
  </Screen>
);
