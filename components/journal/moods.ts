import { MOODS } from '@/types/records';
import { capitalised } from '@/utils/words';

export const MOOD_OPTIONS = MOODS.map((value) => ({ value, label: capitalised(value) }));
