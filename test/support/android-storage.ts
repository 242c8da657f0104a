import { sumBy } from 'es-toolkit';
import type { Storage } from '../../app/src/device/storage';

const MB = 1024 * 1024;

/** AsyncStorage in memory, with Android's limits: 200 MB in all, and no reading back a value over 2 MB. */
export class AndroidStorage implements Storage {
  readonly values = new Map<string, Buffer>();
  capacity = 200 * MB;

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: string[]) {
    return keys.map((key): [string, string | null] => {
      const value = this.values.get(key);
      if (value && value.length > 2 * MB) throw new Error('Row too big to fit into CursorWindow');
      return [key, value?.toString() ?? null];
    });
  }

  async multiSet(entries: [string, string][]) {
    const used = sumBy([...this.values.values()], (value) => value.length);
    const added = sumBy(entries, ([, value]) => Buffer.byteLength(value));
    if (used + added > this.capacity) throw new Error('Database or disk is full');
    for (const [key, value] of entries) this.values.set(key, Buffer.from(value));
  }

  async multiRemove(keys: string[]) {
    for (const key of keys) this.values.delete(key);
  }
}
