import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { PhotoFiles } from '../../../app/src/device/photo-files';
import type { SessionStore } from '../../../app/src/device/session-store';
import type { Storage } from '../../../app/src/device/storage';

/** IndexedDB, since AsyncStorage on the web holds only 5 MB. */
export const browserStorage: Storage = {
  getAllKeys: () => keys<string>(),
  async multiGet(wanted) {
    const values = await getMany<string | undefined>(wanted);
    return wanted.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (unwanted) => delMany(unwanted),
};

export const browserSessionStore: SessionStore = {
  read: async () => (await get<string>('session')) ?? null,
  write: (session) => set('session', session),
  clear: () => del('session'),
};

const keptUri = (id: string): string => `kept:${id}`;
const read = async (uri: string): Promise<ArrayBuffer> =>
  (await get<ArrayBuffer>(uri)) ?? (await fetch(uri)).arrayBuffer();

export const browserPhotoFiles: PhotoFiles = {
  keep: async ({ id, uri }) => set(keptUri(id), await read(uri)),
  keptUri,
  remove: (id) => del(keptUri(id)),
  read,
};
