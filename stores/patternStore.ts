import { randomUUID } from 'expo-crypto';

import { CLASSIC } from '@/lib/breathing/patterns';
import { startablePattern } from '@/lib/practice/unlock';
import { patternSchema } from '@/lib/storage/schemas';
import type { Pattern } from '@/types/records';

import { createCollection } from './collection';
import { settings, usePro } from './settingsStore';

export const patterns = createCollection('patterns', patternSchema);

export function defaultPattern(): Pattern {
  const { defaultPatternId, proUnlocked } = settings.get();
  return startablePattern(patterns.all(), defaultPatternId, proUnlocked);
}

export function useDefaultPattern(): Pattern {
  return startablePattern(
    patterns.use((state) => state.records),
    settings.useValue((each) => each.defaultPatternId),
    usePro(),
  );
}

/** A pattern of the user's own, not yet saved. */
export const newPattern = (name: string, from: Pattern = CLASSIC): Pattern => ({
  ...from,
  id: randomUUID(),
  name,
  isBuiltIn: false,
  createdAt: new Date().toISOString(),
});
