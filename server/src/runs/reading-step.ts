import type { ReadingRequest } from '@homework/core';
import type { LearnerTransaction } from '../account/with-learner';
import {
  findPages,
  type Page,
  progressOf,
  readingIdsOf,
  startReadings,
  textsOf,
  unreadDigestsOf,
} from '../captures/readings';
import type { ExplanationRow } from '../explanations/find-explanation';
import { enqueueJob, hurryJob } from '../jobs/enqueue';
import { materialFrom, provisionalTitle } from './material';
import { abandonRun } from './settle-run';
import { findWaitingRuns, type SharedReadings } from './waiting-runs';

async function advanceRun(tx: LearnerTransaction, run: ExplanationRow, pages: Page[]): Promise<void> {
  const progress = progressOf(pages);
  if (progress === 'pending') return;
  if (progress === 'failed') return abandonRun(tx, run.id, 'busy');

  // Even too little text is kept, as the learner may edit it and run that.
  const material = materialFrom(textsOf(pages).join('\n\n---\n\n'), run);
  await tx.db
    .updateTable('explanations')
    .set({
      ...material,
      problems: JSON.stringify(material.problems),
      figureIndexes: pages.filter(({ reading }) => reading?.hasFigure).map(({ index }) => index),
      title: provisionalTitle({ ...run, ...material }),
      step: progress === 'readable' ? 'explaining' : 'ocr',
    })
    .where('id', '=', run.id)
    .execute();

  if (progress === 'unreadable') return abandonRun(tx, run.id, 'unreadable');
  await enqueueJob(tx, { kind: 'explanation', recordId: run.id, explanationId: run.id }, 'awaited');
}

/** Called whenever a reading ends, so that no job ever waits for another. */
export async function advanceWaitingRuns(tx: LearnerTransaction, shared: SharedReadings): Promise<void> {
  for (const run of await findWaitingRuns(tx, shared)) {
    await advanceRun(tx, run, await findPages(tx, { ...shared, imageCount: run.imageCount }));
  }
}

/** Has a new run's photos read, taking over what the early reading has done or begun. */
export async function awaitReadings(tx: LearnerTransaction, request: ReadingRequest): Promise<void> {
  const capture = { userId: tx.userId, captureId: request.captureId };
  // A reading that failed gets a fresh start.
  await tx.db
    .deleteFrom('readings')
    .where((eb) => eb.and({ ...capture, status: 'failed' }))
    .execute();
  const pages = await findPages(tx, request);
  await tx.db
    .updateTable('photos')
    .set({ usedByRun: true })
    .where((eb) => eb.and(capture))
    .where('index', '<', request.imageCount)
    .execute();

  for (const id of readingIdsOf(pages, 'pending')) await hurryJob(tx, id);
  await startReadings(tx, request, unreadDigestsOf(pages), 'awaited');
  if (progressOf(pages) !== 'pending') await advanceWaitingRuns(tx, request);
}
