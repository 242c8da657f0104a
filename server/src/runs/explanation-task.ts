import { clipToCharacters, TEXT_LIMITS } from '@homework/core';
import { type ExplanationRow, findExplanation } from '../explanations/find-explanation';
import { createDraftSaver } from '../jobs/draft-saver';
import type { Attempt, Task } from '../jobs/task';
import type { Lesson, LessonDraft, LessonRequest } from '../model/study-model';
import { notFound } from '../refusal';
import { secondOpinionOn } from '../teaching/second-opinion';
import { lessonRequestFor } from './lesson-request';
import { abandonRun, finishRun } from './settle-run';

function columnsOf({ title, subject, bodyMarkdown }: LessonDraft, run: ExplanationRow): LessonDraft {
  return { title: clipToCharacters(title, TEXT_LIMITS.explanationTitle) || run.title, subject, bodyMarkdown };
}

function streamLesson(attempt: Attempt, run: ExplanationRow, request: LessonRequest): Promise<Lesson> {
  const { db, model, signal, isStillHeld } = attempt;
  const saveDraft = createDraftSaver(attempt, (draft: LessonDraft) =>
    db
      .updateTable('explanations')
      .set(columnsOf(draft, run))
      .where((eb) => eb.and({ id: run.id, status: 'pending' }))
      .where(isStillHeld)
      .execute(),
  );
  return model.explain(request, { highPrecision: run.highPrecision, signal }, (draft) => {
    // Saving a title alone would hold the first word back until the next save.
    if (draft.bodyMarkdown) saveDraft(draft);
  });
}

export const explanationTask: Task = {
  async perform(attempt) {
    const { model, job, signal } = attempt;
    const run = await findExplanation(attempt, job.recordId);
    if (run.status !== 'pending') throw notFound();

    const request = await lessonRequestFor(attempt, run);
    const lesson = await streamLesson(attempt, run, request);
    const { answerMarkdown, verdict } = lesson;
    const isSolvedTwice = run.highPrecision && run.mode === 'explain';
    const secondOpinion = isSolvedTwice
      ? await secondOpinionOn(model, request, answerMarkdown, { highPrecision: true, signal })
      : null;
    return (tx) =>
      finishRun(tx, run.id, { ...columnsOf(lesson, run), answerMarkdown, verdict, secondOpinion });
  },

  fail: (tx, job) => abandonRun(tx, job.recordId, 'busy'),
};
