import type { FollowUp } from '@homework/core';
import type { LearnerTransaction } from '../account/with-learner';
import { findExplanation } from '../explanations/find-explanation';
import { toTaughtLesson } from '../explanations/taught-lesson';
import { createDraftSaver } from '../jobs/draft-saver';
import type { Task } from '../jobs/task';
import { recordChange } from '../sync/changes';
import { findFollowUp, findFollowUpsOf } from './find-follow-ups';

async function endFollowUp(
  tx: LearnerTransaction,
  id: string,
  outcome: Pick<FollowUp, 'status' | 'answerMarkdown'>,
): Promise<void> {
  const ended = await tx.db
    .updateTable('followUps')
    .set(outcome)
    .where((eb) => eb.and({ id, userId: tx.userId, status: 'pending' }))
    .returning('explanationId')
    .executeTakeFirst();
  if (ended) await recordChange(tx, 'thread', ended.explanationId);
}

export const followUpTask: Task = {
  async perform(attempt) {
    const { db, model, job, signal, isStillHeld } = attempt;
    const { id, explanationId, question } = await findFollowUp(attempt, job.recordId);
    const explanation = await findExplanation(attempt, explanationId);
    const thread = (await findFollowUpsOf(attempt, [explanationId]))
      .filter((turn) => turn.status === 'done')
      .map((turn) => ({ question: turn.question, answerMarkdown: turn.answerMarkdown }));

    const saveDraft = createDraftSaver(attempt, (draft: string) =>
      db
        .updateTable('followUps')
        .set({ answerMarkdown: draft })
        .where((eb) => eb.and({ id, status: 'pending' }))
        .where(isStillHeld)
        .execute(),
    );
    const answerMarkdown = await model.followUp(
      { lesson: toTaughtLesson(explanation), thread, question },
      { highPrecision: explanation.highPrecision, signal },
      saveDraft,
    );
    return (tx) => endFollowUp(tx, id, { status: 'done', answerMarkdown });
  },

  fail: (tx, job) => endFollowUp(tx, job.recordId, { status: 'failed', answerMarkdown: '' }),
};
