import type { AdTicket, Quota } from '@homework/core';
import { findStanding, type LearnerTransaction, type Scope, withLearner } from '../account/with-learner';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { addToQuota, findQuota } from '../quota/quota';
import { limitRate } from '../rate-limits/rate-limits';
import { notFound, Refusal } from '../refusal';

function ticketIfAny({ db, userId }: Scope, id: string): Promise<Row<'adTickets'> | undefined> {
  return db
    .selectFrom('adTickets')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

async function requireAdLeft(tx: LearnerTransaction): Promise<Quota> {
  const quota = await findQuota(tx);
  if (!quota.adsOffered) throw new Refusal('ads_unavailable', 'No ads are offered.');
  if (quota.adRunsEarned >= tx.limits.adRunsPerDay) {
    throw new Refusal('ad_limit', `Ads earn at most ${tx.limits.adRunsPerDay} runs a day.`);
  }
  return quota;
}

/** Only redeemed tickets count towards the day's limit, so a skipped ad uses nothing up. */
export async function takeTicket(tx: LearnerTransaction, { id }: AdTicket): Promise<AdTicket> {
  if (await ticketIfAny(tx, id)) return { id };
  const ticket = await tx.db
    .insertInto('adTickets')
    .values({ id, userId: tx.userId, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  await requireAdLeft(tx);
  await limitRate(tx, 'smallRecords');
  return ticket;
}

async function grantAdRun(tx: LearnerTransaction, ticketId: string): Promise<Quota> {
  const justRedeemed = await tx.db
    .updateTable('adTickets')
    .set({ redeemed: true })
    .where((eb) => eb.and({ id: ticketId, userId: tx.userId, redeemed: false }))
    .returning('id')
    .executeTakeFirst();
  if (justRedeemed) {
    const { date } = await requireAdLeft(tx);
    await addToQuota(tx, date, 'adRunsEarned', 1);
  }
  return findQuota(tx);
}

export async function redeemTicket(
  context: Context,
  claim: { userId: string; ticketId: string; receipt: string },
): Promise<Quota> {
  const standing = await findStanding(context, claim.userId);
  const ticket = await ticketIfAny(standing, claim.ticketId);
  if (!context.adVerifier) throw new Refusal('ads_unavailable', 'No ads are offered.');
  if (!ticket) throw notFound();
  if (ticket.redeemed) return findQuota(standing);

  // The ad network is asked before the learner's lock is taken, as it may be slow.
  if (!(await context.adVerifier.wasCompleted(claim))) {
    throw new Refusal('ad_not_completed', 'The ad was not watched to its end.');
  }
  return withLearner(context, claim.userId, (tx) => grantAdRun(tx, ticket.id));
}
