import type { Change, Write } from '../api/writes';
import type { Device } from '../device/device';
import type { Collection } from './collection';

export interface OutboxEntry {
  id: string;
  write: Write;
  /** An accepted write stays until a sync has brought its effect, so that the screen never flickers back. */
  isAccepted: boolean;
}

export function inOrderMade(entries: ReadonlyMap<string, OutboxEntry>): OutboxEntry[] {
  return [...entries.values()].sort((a, b) => (a.write.at < b.write.at ? -1 : 1));
}

// The time zone is sent often and a page order names every page, so earlier ones would only fill the storage.
function replaces(change: Change, earlier: Change): boolean {
  if (change.kind === 'setTimeZone') return earlier.kind === 'setTimeZone';
  return change.kind === 'orderPages' && earlier.kind === 'orderPages' && change.bookId === earlier.bookId;
}

/** The learner's changes that the phone's copy does not hold yet. */
export class Outbox {
  private lastTime: number;

  constructor(
    readonly entries: Collection<OutboxEntry>,
    private readonly device: Pick<Device, 'newId' | 'now'>,
  ) {
    const last = this.all().at(-1);
    this.lastTime = last ? Date.parse(last.write.at) : 0;
  }

  all(): OutboxEntry[] {
    return inOrderMade(this.entries.getState());
  }

  unsent(): OutboxEntry[] {
    return this.all().filter((entry) => !entry.isAccepted);
  }

  add(change: Change): Promise<void> {
    // Each write is later than the one before, even within a millisecond or after the clock is set back.
    this.lastTime = Math.max(this.lastTime + 1, this.device.now().getTime());
    const write = { ...change, at: new Date(this.lastTime).toISOString() };
    return this.entries.change({
      put: [{ id: this.device.newId(), write, isAccepted: false }],
      remove: this.idsWhere((entry) => replaces(change, entry.write)),
    });
  }

  markAccepted(entry: OutboxEntry): Promise<void> {
    return this.entries.change({ put: [{ ...entry, isAccepted: true }] });
  }

  dropRefused(entry: OutboxEntry): Promise<void> {
    return this.entries.change({ remove: [entry.id] });
  }

  dropAccepted(): Promise<void> {
    return this.entries.change({ remove: this.idsWhere((entry) => entry.isAccepted) });
  }

  private idsWhere(matches: (entry: OutboxEntry) => boolean): string[] {
    return [...this.entries.getState().values()].filter(matches).map((entry) => entry.id);
  }
}
