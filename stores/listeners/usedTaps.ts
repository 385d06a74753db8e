import { storeUsedTaps } from '@/lib/storage/usedTaps';

import { useLink } from '../linkStore';
import { settings } from '../settingsStore';
import { follow } from './follow';

/** A first-launch app stores nothing. After "Delete all data" the taps are stored again. */
export function connectUsedTaps() {
  follow([useLink, settings], async () => {
    const { usedTaps } = useLink.getState();
    const hasAccepted = settings.get().disclaimerAcceptedAt !== null;
    if (hasAccepted && usedTaps.length > 0) await storeUsedTaps(usedTaps);
  });
}
