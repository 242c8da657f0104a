import type { Entitlement, Quota } from '@homework/core';
import type { QueryClient } from '@tanstack/react-query';
import type { Device } from '../device/device';
import type { PhoneCopy } from './phone-copy';
import { sendOutbox, type SendParts } from './send-outbox';
import { ME_KEY, QUOTA_KEY } from './small-queries';

interface SyncParts extends SendParts {
  copy: PhoneCopy;
  queries: QueryClient;
  device: Pick<Device, 'now'>;
  onStanding(standing: Standing): void;
}

/** What the server would judge a new run by. */
export type Standing = Pick<Quota & Entitlement, 'runsLeft' | 'isPremium'>;

/** Sends the outbox and brings down what changed. Rejects if any of it must be tried again. */
export async function syncOnce(parts: SyncParts): Promise<void> {
  try {
    await sendOutbox(parts);
  } finally {
    // A write that has to wait must not keep the news from coming down.
    await pull(parts);
    await parts.outbox.dropAccepted();
  }
}

async function pull({ api, copy, queries, device, onStanding }: SyncParts): Promise<void> {
  const [me, quota, firstPage] = await Promise.all([
    api.getMe(),
    api.getQuota(),
    api.getChanges(copy.cursor()),
  ]);
  const updatedAt = device.now().getTime();
  queries.setQueryData(ME_KEY, me, { updatedAt });
  queries.setQueryData(QUOTA_KEY, quota, { updatedAt });
  onStanding({ runsLeft: quota.runsLeft, isPremium: me.isPremium });

  let page = firstPage;
  await copy.apply(page);
  while (page.more) {
    page = await api.getChanges(page.cursor);
    await copy.apply(page);
  }
}
