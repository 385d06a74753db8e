import type { Phase } from '@/types/records';

/** 'closing' takes the place of the last phase's own. */
export type Feeling = Phase | 'closing';
