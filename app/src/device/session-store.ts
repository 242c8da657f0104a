import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Holds one secret: the signed-in session, as JSON. */
export interface SessionStore {
  read(): Promise<string | null>;
  write(session: string): Promise<void>;
  clear(): Promise<void>;
}

const KEY = 'session';

export const secureSessionStore: SessionStore = {
  read: () => getItemAsync(KEY),
  write: (session) => setItemAsync(KEY, session),
  clear: () => deleteItemAsync(KEY),
};
