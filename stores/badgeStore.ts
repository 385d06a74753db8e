import { createLocalGameNetwork } from '@/lib/services/game/local';
import { TABLES } from '@/lib/storage/tables';

import { createCollection, hookFor } from './collection';

/** A badge's id is its code, so two devices that earn it hold the same record. */
export const badges = createCollection(TABLES.badges);
export const useBadges = hookFor(badges);

export const gameNetwork = createLocalGameNetwork(badges.all);
