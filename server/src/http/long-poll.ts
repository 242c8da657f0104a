import type { Notices } from '../db/notices';

// Well under the app's time-out of 15 seconds for each request.
const HOLD_MS = 10_000;

interface Poll<State> {
  /** The records whose changes are worth another look. */
  ids: string[];
  read: () => Promise<State>;
  isNews: (state: State) => boolean;
}

/** Resolves as soon as there is news, or with the state as it is when time is up. It holds no connection. */
export async function longPoll<State>(notices: Notices, { ids, read, isNews }: Poll<State>): Promise<State> {
  let wakeUp = Promise.withResolvers<undefined>();
  let timeIsUp = false;
  const unsubscribe = notices.subscribe(ids, () => wakeUp.resolve(undefined));
  const timer = setTimeout(() => {
    timeIsUp = true;
    wakeUp.resolve(undefined);
  }, HOLD_MS);

  try {
    for (;;) {
      const state = await read();
      if (isNews(state) || timeIsUp || notices.isClosed()) return state;
      await wakeUp.promise;
      // Renewed before the read, so that a change during the read is not missed.
      wakeUp = Promise.withResolvers();
    }
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}

/** A caller who names no version does not wait. */
export function isNewer(record: { version: number }, after: number | undefined): boolean {
  return after === undefined || record.version > after;
}
