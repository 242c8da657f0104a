import { beforeEach, expect, test } from 'vitest';
import { startHeldRun } from '../../../test/support/held-model-calls';
import { race } from '../../../test/support/http-client';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();

let learner;
beforeEach(async () => {
  learner = await signIn(server);
});

async function changesFrom(write) {
  const { cursor } = await learner.get('/sync');
  await write();
  return learner.get(`/sync?after=${cursor}`);
}

test('a new device gets every record whole', async () => {
  const explanation = await learner.explain();
  const followUp = await learner.followUp(explanation.id);
  const quiz = await learner.quiz(explanation.id);
  const book = await learner.addPage((await learner.createBook()).id, explanation.id);
  await learner.mark(explanation.id);

  const tablet = await signIn(server, { email: learner.email });
  expect(await tablet.get('/sync')).toMatchObject({
    more: false,
    explanations: [explanation],
    threads: [{ followUps: [followUp] }],
    quizzes: [quiz],
    books: [book],
    marks: [{ explanationId: explanation.id }],
  });
});

test('a sync brings only what changed', async () => {
  const { id } = await learner.explain();
  await learner.explain();
  await learner.createBook();
  const page = await changesFrom(() => learner.patch(`/explanations/${id}`, { bookmarked: true }));
  expect(page).toMatchObject({ explanations: [{ id, bookmarked: true }], books: [] });
});

test('streaming text is no change', async () => {
  const { id, version, call } = await startHeldRun(server, learner);
  const page = await changesFrom(() => {
    call.write({ title: '', subject: '', bodyMarkdown: 'First' });
    return learner.get(`/explanations/${id}?after=${version}`);
  });
  expect(page.explanations).toEqual([]);
});

test('deleting an explanation also changes its books and its other angles', async () => {
  const { id } = await learner.explain();
  const angle = await learner.explain({ parentExplanationId: id });
  await learner.addPage((await learner.createBook()).id, id);
  expect(await changesFrom(() => learner.delete(`/explanations/${id}`))).toMatchObject({
    deletedExplanationIds: [id],
    books: [{ pages: [] }],
    explanations: [{ id: angle.id, parentExplanationId: null }],
  });
});

test('a deleted explanation’s thread, quiz and marks are not listed', async () => {
  const { id } = await learner.explain();
  await Promise.all([learner.followUp(id), learner.quiz(id), learner.mark(id)]);
  await learner.delete(`/explanations/${id}`);
  expect(await learner.get('/sync')).toMatchObject({ explanations: [], threads: [], quizzes: [], marks: [] });
});

test('a deleted book is listed as deleted', async () => {
  const { id } = await learner.createBook();
  expect(await changesFrom(() => learner.delete(`/books/${id}`))).toMatchObject({
    books: [],
    deletedBookIds: [id],
  });
});

test('a long history comes in pages that miss nothing', async () => {
  await learner.goPremium();
  await race(120, () => learner.createBook());
  const first = await learner.get('/sync');
  const second = await learner.get(`/sync?after=${first.cursor}`);
  expect([first.more, second.more]).toEqual([true, false]);
  expect([...first.books, ...second.books]).toEqual((await learner.get('/books')).items);
});
