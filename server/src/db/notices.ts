import assert from 'node:assert';
import { EventEmitter } from 'node:events';
import type { PgBoss } from 'pg-boss';

export const NOTICE_CHANNEL = 'notices';

/** Tells this process when a record or job may have changed in any process. */
export interface Notices {
  /** Returns the function that ends the subscription. */
  subscribe(ids: string[], listener: () => void): () => void;
  isClosed(): boolean;
  /** Wakes every subscriber one last time. */
  close(): Promise<void>;
}

/** All subscribers share one connection. It comes from pg-boss, which checks it and reconnects. */
export async function listenForNotices(boss: PgBoss): Promise<Notices> {
  const subscribers = new EventEmitter().setMaxListeners(0);
  const wakeAll = (): void => subscribers.eventNames().forEach((id) => subscribers.emit(id));
  let closed = false;

  // Notices sent while the connection was down are lost, so everyone looks again once it is back.
  const connection = await boss.getDb().listen?.(NOTICE_CHANNEL, (id) => subscribers.emit(id), wakeAll);
  assert(connection);

  return {
    subscribe(ids, listener) {
      ids.forEach((id) => subscribers.on(id, listener));
      return () => ids.forEach((id) => subscribers.off(id, listener));
    },
    isClosed: () => closed,
    async close() {
      closed = true;
      wakeAll();
      await connection.close();
    },
  };
}
