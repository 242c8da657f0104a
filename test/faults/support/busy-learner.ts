import { randomUUID } from 'node:crypto';
import { pagePhoto } from '../../support/page-images';
import { aFailedRun } from './scripted-runs';
import { aLearner } from './servers';

export const PHOTO = await pagePhoto();

/** A learner who has one record of every kind. `ids` names them. Two runs of the day are used. */
export async function aBusyLearner() {
  const learner = await aLearner();
  const capture = await learner.upload([PHOTO]);
  const [explanation, unsaved, failed, emptyBook, ticket] = await Promise.all([
    learner.explain(capture),
    learner.explain(),
    aFailedRun(learner),
    learner.createBook(),
    learner.post('/ads/tickets', { id: randomUUID() }),
  ]);
  const [mark, event] = [randomUUID(), randomUUID()];
  const [{ questions }, followUp, book] = await Promise.all([
    learner.quiz(explanation.id),
    learner.followUp(explanation.id),
    learner.addPage(emptyBook.id, explanation.id),
    learner.quiz(unsaved.id),
    learner.mark(explanation.id, { id: mark }),
    learner.post('/events', { id: event, name: 'paywall_shown' }),
  ]);

  const ids = {
    capture: capture.captureId,
    explanation: explanation.id,
    unsavedExplanation: unsaved.id,
    failedExplanation: failed.id,
    followUp: followUp.id,
    writtenQuestion: questions.find(({ kind }) => kind === 'written').id,
    book: book.id,
    page: book.pages[0].id,
    ticket: ticket.id,
    mark,
    event,
  };
  return { ...learner, ids };
}
