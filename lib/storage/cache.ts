import type { Schema } from '@/types/fields';
import { withinMs } from '@/utils/async';

import { decode, encode } from './format';
import { putKey, readKey, WRITE_PATIENCE_MS } from './keys';

/**
 * One key of data that the app can do without, for tasks that run without the stores.
 * Damaged records are left out. A newer release's value is not overwritten.
 */
export function createCache<T extends object>(key: string, schema: Schema<T>) {
  async function open() {
    const text = await readKey(key);
    return { text, ...decode(text ?? encode([]), { schema }) };
  }

  return {
    read: async () => (await open()).records,

    async write(records: readonly T[]) {
      const stored = await open();
      const text = records.length > 0 ? encode(records) : null;
      if (stored.state === 'newer' || text === stored.text) return;
      await withinMs(WRITE_PATIENCE_MS, putKey(key, text));
    },
  };
}
