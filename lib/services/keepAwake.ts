import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createQueue } from '@/utils/async';
import { bestEffort } from '@/utils/failures';

const TAG = 'session';

const inTurn = createQueue();
let holdsTag = false;

async function setAwake(isAwake: boolean) {
  // Also before keeping awake. On Android a release fails while there is no Activity, and the
  // library keeps no new window awake as long as it holds the old tag.
  if (holdsTag) {
    await deactivateKeepAwake(TAG);
    holdsTag = false;
  }
  if (isAwake) {
    await activateKeepAwakeAsync(TAG);
    holdsTag = true;
  }
}

export function keepScreenAwake(isAwake: boolean): void {
  void bestEffort(() => inTurn(() => setAwake(isAwake)));
}
