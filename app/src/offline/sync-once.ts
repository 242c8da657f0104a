import type { QueryClient } from '@tanstack/react-query';
import type { Api } from '../api/api';
import { isPassing, problemKindOf, type ProblemKind } from '../api/api-problem';
import type { Write } from '../api/writes';
import type { Outbox } from './outbox';
import type { PhoneCopy } from './phone-copy';
import { ME_KEY, QUOTA_KEY } from './small-queries';

export interface SyncParts {
  api: Api;
  outbox: Outbox;
  copy: PhoneCopy;
  queries: QueryClient;
  /** Told once a sync for each reason for which writes were undone. */
  onRefused(reason: ProblemKind): void;
}

/** Sends the outbox and brings down what changed. Rejects if any of it must be tried again. */
export async function syncOnce(parts: SyncParts): Promise<void> {
  try {
    await push(parts);
  } finally {
    // A write that has to wait must not keep the news from coming down.
    await pull(parts);
    await parts.outbox.dropAccepted();
  }
}

async function push({ api, outbox, onRefused }: SyncParts): Promise<void> {
  const told = new Set<ProblemKind>();
  for (const entry of outbox.unsent()) {
    try {
      await api.write(entry.write);
      await outbox.markAccepted(entry);
    } catch (error) {
      const reason = problemKindOf(error);
      if (isPassing(reason)) throw error;
      await outbox.dropRefused(entry);
      if (told.has(reason) || wasAlreadyGone(entry.write, reason)) continue;
      told.add(reason);
      onRefused(reason);
    }
  }
}

const REMOVALS: Write['kind'][] = ['cancelRun', 'deleteExplanation', 'deleteBook', 'removePage'];

function wasAlreadyGone(write: Write, reason: ProblemKind): boolean {
  return reason === 'not_found' && REMOVALS.includes(write.kind);
}

async function pull({ api, copy, queries }: SyncParts): Promise<void> {
  const [me, quota, firstPage] = await Promise.all([
    api.getMe(),
    api.getQuota(),
    api.getChanges(copy.cursor()),
  ]);
  queries.setQueryData(ME_KEY, me);
  queries.setQueryData(QUOTA_KEY, quota);

  let page = firstPage;
  await copy.apply(page);
  while (page.more) {
    page = await api.getChanges(page.cursor);
    await copy.apply(page);
  }
}
