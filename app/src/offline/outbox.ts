import { partition } from 'es-toolkit';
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
  constructor(
    readonly entries: Collection<OutboxEntry>,
    private readonly device: Pick<Device, 'newId' | 'now'>,
  ) {}

  all(): OutboxEntry[] {
    return inOrderMade(this.entries.getState());
  }

  unsent(): OutboxEntry[] {
    return this.all().filter((entry) => !entry.isAccepted);
  }

  add(change: Change): Promise<void> {
    const [replaced, waiting] = partition(this.all(), (entry) => replaces(change, entry.write));
    // A write is later than those that wait before it, even within a millisecond or after the clock is set back.
    const last = waiting.at(-1);
    const time = Math.max(this.device.now().getTime(), last ? Date.parse(last.write.at) + 1 : 0);
    const write = { ...change, at: new Date(time).toISOString() };
    return this.entries.change({
      put: [{ id: this.device.newId(), write, isAccepted: false }],
      remove: replaced.map((entry) => entry.id),
    });
  }

  markAccepted(entry: OutboxEntry): Promise<void> {
    return this.entries.change({ put: [{ ...entry, isAccepted: true }] });
  }

  dropRefused(entry: OutboxEntry): Promise<void> {
    return this.entries.change({ remove: [entry.id] });
  }

  dropAccepted(): Promise<void> {
    const accepted = this.all().filter((entry) => entry.isAccepted);
    return this.entries.change({ remove: accepted.map((entry) => entry.id) });
  }
}
