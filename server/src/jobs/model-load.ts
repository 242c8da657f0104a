// With up to four slots this means none at all. A large server is seldom wholly idle.
const IDLE_BELOW_SHARE = 0.25;

/** Knows whether this worker leaves the model idle. */
export interface ModelLoad {
  occupySlot(work: () => Promise<void>): Promise<void>;
  /** Aborts when the present idle spell ends, and is already aborted outside one. */
  idleSpell(): AbortSignal;
}

export function trackModelLoad(slots: number): ModelLoad {
  let busySlots = 0;
  let spell = new AbortController();
  const isIdle = (): boolean => busySlots < slots * IDLE_BELOW_SHARE;

  return {
    async occupySlot(work) {
      busySlots += 1;
      if (!isIdle()) spell.abort();
      try {
        await work();
      } finally {
        busySlots -= 1;
        if (isIdle() && spell.signal.aborted) spell = new AbortController();
      }
    },
    idleSpell: () => spell.signal,
  };
}
