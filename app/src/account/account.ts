import type { EventName, Session } from '@homework/core';
import type { QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Api } from '../api/api';
import type { ProblemKind } from '../api/api-problem';
import { createSend, type SessionEnd } from '../api/http';
import type { Change } from '../api/writes';
import type { Device } from '../device/device';
import { AccountStorage } from '../offline/account-storage';
import { openCollection } from '../offline/collection';
import { Details } from '../offline/details';
import { Outbox, type OutboxEntry } from '../offline/outbox';
import { openPhoneCopy, type PhoneCopy } from '../offline/phone-copy';
import type { Records } from '../offline/records';
import { openQueries } from '../offline/small-queries';
import { SyncLoop } from '../offline/sync-loop';
import { syncOnce } from '../offline/sync-once';
import { recordsWithWrites } from '../offline/with-writes';
import type { Run } from '../runs/run';
import { Runs } from '../runs/runs';
import { StoredRuns } from '../runs/stored-runs';
import { Uploads } from '../runs/uploads';

/** One signed-in learner's data on this phone, and all that keeps it in step with the server. */
export interface Account {
  api: Api;
  storage: AccountStorage;
  queries: QueryClient;
  records: StoreApi<Records>;
  details: Details;
  outbox: Outbox;
  sync: SyncLoop;
  uploads: Uploads;
  runs: Runs;
  /** Shows a change at once and sends it when it can. */
  write(change: Change): Promise<void>;
  /** Sends a monitoring event, and drops it if that fails. */
  report(name: EventName): void;
  close(): void;
}

interface AccountListeners {
  onSessionEnded(reason: SessionEnd): void;
  onWriteRefused(reason: ProblemKind): void;
  onStorageFailed(): void;
}

export type AccountDevice = Pick<Device, 'server' | 'storage' | 'network' | 'photoFiles' | 'newId' | 'now'>;

/** Needs no network: it opens what the phone has stored. */
export async function openAccount(
  device: AccountDevice,
  { userId, token }: Session,
  listeners: AccountListeners,
): Promise<Account> {
  const api = new Api(createSend(device.server, { token, onEnded: listeners.onSessionEnded }));
  const storage = new AccountStorage(device.storage, userId);
  const queries = await openQueries(storage);
  const details = new Details(storage, queries);
  const [copy, outboxEntries, runEntries] = await Promise.all([
    openPhoneCopy(storage, details),
    openCollection<OutboxEntry>(storage, 'outbox'),
    openCollection<Run>(storage, 'runs'),
  ]);
  const outbox = new Outbox(outboxEntries, device);
  const records = recordsOnScreen(copy, outbox);
  const uploads = new Uploads(api, device.photoFiles);
  const stored = new StoredRuns(runEntries, device.photoFiles);

  const sync = new SyncLoop(async () => {
    const endedIds = runs.endedIds();
    await syncOnce({
      api,
      outbox,
      copy,
      queries,
      device,
      onRefused: listeners.onWriteRefused,
      onStanding: (standing) => runs.resumeWhatFits(standing),
    });
    runs.catchUp(endedIds, records.getState().explanations);
  }, device.network);

  const write = async (change: Change): Promise<void> => {
    await outbox.add(change).catch(listeners.onStorageFailed);
    void sync.now();
  };
  const report = (name: EventName): void => void api.sendEvent({ id: device.newId(), name }).catch(noop);

  const runs: Runs = new Runs({ api, uploads, device, stored, sync, write, report });

  const stopWatchingNetwork = device.network.subscribe(({ isOnline }) => {
    if (!isOnline) return;
    runs.resumeAll();
    void sync.now();
  });

  const close = (): void => {
    stopWatchingNetwork();
    sync.stop();
    runs.stop();
    storage.close();
    queries.clear();
  };

  return { api, storage, queries, records, details, outbox, sync, uploads, runs, write, report, close };
}

function recordsOnScreen(copy: PhoneCopy, outbox: Outbox): StoreApi<Records> {
  const current = (): Records => {
    const writes = outbox.all().map((entry) => entry.write);
    return recordsWithWrites(copy.records(), writes);
  };
  const records = createStore(current);
  const refresh = (): void => records.setState(current());
  copy.subscribe(refresh);
  outbox.entries.subscribe(refresh);
  return records;
}
