import { sql } from 'kysely';
import type { Scope } from '../account/with-learner';
import { readPhotoFile } from '../captures/photo-files';
import type { ExplanationRow } from '../explanations/find-explanation';
import { chosenProblem } from '../explanations/taught-lesson';
import type { Attempt } from '../jobs/task';
import type { LessonRequest } from '../model/study-model';

/** The bodies of an explanation, its ancestors and the other angles on any of them, oldest first. */
async function findAnglesTried({ db, userId }: Scope, parentId: string): Promise<string[]> {
  const { rows } = await sql<{ bodyMarkdown: string }>`
    with recursive ancestors (id) as (
      select ${parentId}::uuid
      union
      select parent_explanation_id from explanations join ancestors using (id)
    )
    select body_markdown from explanations
    where user_id = ${userId} and status = 'done'
      and (id = any(array(table ancestors)) or parent_explanation_id = any(array(table ancestors)))
    order by serial`.execute(db);
  return rows.map(({ bodyMarkdown }) => bodyMarkdown);
}

export async function lessonRequestFor(attempt: Attempt, run: ExplanationRow): Promise<LessonRequest> {
  const { captureId, figureIndexes, parentExplanationId, mode, level, language } = run;
  const figureSlots = captureId ? figureIndexes.map((index) => ({ captureId, index })) : [];
  return {
    pageText: run.ocrText,
    note: run.typedText,
    problem: chosenProblem(run),
    figures: await Promise.all(figureSlots.map((slot) => readPhotoFile(attempt, slot))),
    alreadyTried: parentExplanationId ? await findAnglesTried(attempt, parentExplanationId) : [],
    mode,
    level,
    language,
  };
}
