import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

/** Holds one secret: the signed-in session, as JSON. */
export interface SessionStore {
  read(): Promise<string | null>;
  write(session: string): Promise<void>;
  clear(): Promise<void>;
}

const KEY = 'session';

export const secureSessionStore: SessionStore = {
  // A damaged Android keystore fails every read. Signing in again mends that, and loses no work.
  read: () => getItemAsync(KEY).catch(() => null),
  // By default, an iPhone's backup would carry the token to another phone.
  write: (session) => setItemAsync(KEY, session, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  clear: () => deleteItemAsync(KEY),
};
