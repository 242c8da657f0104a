import { groupBy, range, uniq } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountStorage } from './account-storage';

// Android cannot read back a value over 2 MB, and one key for each record would make starting slow.
const SHARDS = 64;

const shardOf = (uuid: string): number => parseInt(uuid.slice(-2), 16) % SHARDS;

/** Small records that are all kept in memory, and stored spread over a fixed set of keys. */
export interface Collection<Item> extends Pick<
  StoreApi<ReadonlyMap<string, Item>>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Shows at once, and resolves when it is stored. */
  change(change: { put?: Item[]; remove?: string[] }): Promise<void>;
}

export async function openCollection<Item extends { id: string }>(
  storage: AccountStorage,
  name: string,
): Promise<Collection<Item>> {
  const keyOf = (shard: number): string => `${name}/${shard}`;
  const stored = await storage.readMany<Item[]>(range(SHARDS).map(keyOf));
  const store = createStore<ReadonlyMap<string, Item>>(
    () => new Map(stored.flat().map((item) => [item.id, item])),
  );

  return {
    ...store,
    async change({ put = [], remove = [] }) {
      const touched = uniq([...put.map((item) => item.id), ...remove].map(shardOf));
      if (touched.length === 0) return;

      const items = new Map(store.getState());
      for (const item of put) items.set(item.id, item);
      for (const id of remove) items.delete(id);

      // The write is queued before listeners hear of it, since they may make a change of their own.
      const shards = groupBy([...items.values()], (item) => shardOf(item.id));
      const written = storage.write(touched.map((shard) => [keyOf(shard), shards[shard] ?? []]));
      store.setState(items, true);
      await written;
    },
  };
}
