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

const keyOf = (id: string): string => `kept:${id}`;
const read = async (uri: string): Promise<ArrayBuffer> =>
  (await get<ArrayBuffer>(uri)) ?? (await fetch(uri)).arrayBuffer();

// A browser cannot draw from IndexedDB, so a waiting photo is shown from the chosen file until a reload.
const chosenUris = new Map<string, string>();

export const browserPhotoFiles: PhotoFiles = {
  async keep({ id, uri }) {
    await set(keyOf(id), await read(uri));
    chosenUris.set(id, uri);
  },
  keptUri: (id) => chosenUris.get(id) ?? keyOf(id),
  remove: (id) => del(keyOf(id)),
  read,
};
