import { createLocalGameNetwork } from '@/lib/services/game/local';
import { badgeSchema } from '@/lib/storage/schemas';

import { createCollection } from './collection';

/** A badge's id is its code, so two devices that earn it hold the same record. */
export const badges = createCollection('badges', badgeSchema);

export const gameNetwork = createLocalGameNetwork(badges.all);
