import AsyncStorage from '@react-native-async-storage/async-storage';

import { putKey } from './disk';
import { decode, encode } from './format';
import type { Schema } from './schemas';

/**
 * One key of data that the app can work out again, for tasks that run without the stores.
 * Damaged records are left out. A newer release's value is not overwritten.
 */
export function createCache<T extends object>(key: string, schema: Schema<T>) {
  async function open() {
    const text = await AsyncStorage.getItem(key);
    return { text, ...decode(text ?? encode([]), schema) };
  }

  return {
    read: async () => (await open()).records,

    async write(records: readonly T[]) {
      const stored = await open();
      const text = records.length > 0 ? encode(records) : null;
      if (stored.state !== 'newer' && text !== stored.text) await putKey(key, text);
    },
  };
}
