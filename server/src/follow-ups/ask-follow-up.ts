import type { FollowUp, NewFollowUp } from '@homework/core';
import type { LearnerTransaction } from '../account/with-learner';
import { findFinishedExplanation } from '../explanations/find-explanation';
import { admitJob } from '../jobs/enqueue';
import { limitRate } from '../rate-limits/rate-limits';
import { notFound, Refusal } from '../refusal';
import { recordChange } from '../sync/changes';
import { findFollowUpsOf, followUpIfAny, toFollowUp } from './find-follow-ups';

export async function askFollowUp(tx: LearnerTransaction, asked: NewFollowUp): Promise<FollowUp> {
  const { id, explanationId } = asked;
  const repeated = await followUpIfAny(tx, id);
  if (repeated) return repeated;

  await findFinishedExplanation(tx, explanationId);
  if ((await findFollowUpsOf(tx, [explanationId])).length >= tx.limits.followUps) {
    throw new Refusal(
      'follow_up_limit',
      `Your plan allows ${tx.limits.followUps} follow-ups on an explanation.`,
    );
  }
  await limitRate(tx, 'followUps');
  const followUp = await tx.db
    .insertInto('followUps')
    .values({ ...asked, userId: tx.userId, status: 'pending', createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  await recordChange(tx, 'thread', explanationId);
  await admitJob(tx, { kind: 'followUp', recordId: id, explanationId });
  return toFollowUp(followUp);
}
