import type { ReadingProgress, ReadingRequest } from '@homework/core';
import type { LearnerTransaction } from '../account/with-learner';
import type { Notices } from '../db/notices';
import type { Caller } from '../http/api';
import { longPoll } from '../http/long-poll';
import { requireRoomInQueue } from '../jobs/enqueue';
import { requireRunLeft } from '../quota/quota';
import { limitRate } from '../rate-limits/rate-limits';
import { requireWithinPlan } from './plan-limits';
import { findPages, type Page, progressOf, readingIdsOf, startReadings, unreadDigestsOf } from './readings';

async function startEarlyReadings(tx: LearnerTransaction, request: ReadingRequest): Promise<Page[]> {
  requireWithinPlan(request, tx.limits);
  const pages = await findPages(tx, request);
  const unread = unreadDigestsOf(pages);
  if (unread.length === 0) return pages;

  await requireRunLeft(tx);
  await limitRate(tx, tx.isPremium ? 'premiumEarlyReadings' : 'freeEarlyReadings');
  await requireRoomInQueue(tx);
  await startReadings(tx, request, unread, 'early');
  return findPages(tx, request);
}

/** Reads the photos while the learner is still choosing a level. Asking again only waits again. */
export async function readEarly(
  notices: Notices,
  caller: Caller,
  request: ReadingRequest,
): Promise<ReadingProgress> {
  const pages = await caller.write((tx) => startEarlyReadings(tx, request));
  return longPoll(notices, {
    ids: readingIdsOf(pages, 'pending'),
    read: async () => ({ status: progressOf(await findPages(caller, request)) }),
    isNews: ({ status }) => status !== 'pending',
  });
}
