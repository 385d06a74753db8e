// AsyncStorage, with a limit on how long a call may take.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { withinMs } from '@/utils/async';
import { reportAndUse } from '@/utils/failures';

import { ERASING_KEY, isOurKey } from './format';

const READ_PATIENCE_MS = 15_000;
export const WRITE_PATIENCE_MS = 3000;

export async function listKeys(): Promise<string[]> {
  return (await withinMs(READ_PATIENCE_MS, AsyncStorage.getAllKeys())).filter(isOurKey);
}

export const readKey = (key: string) => withinMs(READ_PATIENCE_MS, AsyncStorage.getItem(key));

/** Each key's text, or undefined where its read failed. It rejects only if they take too long. */
export function readKeys(keys: readonly string[]): Promise<(string | undefined)[]> {
  const textOf = async (key: string) => (await AsyncStorage.getItem(key)) ?? '';
  const reads = keys.map((key) => textOf(key).catch(reportAndUse(undefined)));
  return withinMs(READ_PATIENCE_MS, Promise.all(reads));
}

/** Null removes the key. The caller sets the time limit, as a late answer may matter to it. */
export const putKey = (key: string, text: string | null) =>
  text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text);

/** iOS removes keys one by one, so a mark tells the next launch to finish what a kill cut short. */
export async function eraseKeys() {
  const present = await listKeys();
  if (!present.includes(ERASING_KEY)) await withinMs(WRITE_PATIENCE_MS, putKey(ERASING_KEY, '{}'));
  const keys = present.filter((key) => key !== ERASING_KEY);
  if (keys.length > 0) await withinMs(READ_PATIENCE_MS, AsyncStorage.multiRemove(keys));
  await withinMs(WRITE_PATIENCE_MS, putKey(ERASING_KEY, null));
}
