import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { pagePhoto } from '../../../test/support/page-images';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();
const photo = await pagePhoto();

const owner = await signIn(server);
const capture = await owner.upload([photo]);
const { id } = await owner.explain(capture);
const followUp = await owner.followUp(id);
const [question] = (await owner.quiz(id)).questions;
const book = await owner.addPage((await owner.createBook()).id, id);
const [page] = book.pages;
const ticket = await owner.post('/ads/tickets', { id: randomUUID() });
const mark = { id: randomUUID() };
await owner.mark(id, mark);
const event = { id: randomUUID(), name: 'paywall_shown' };
await owner.post('/events', event);

const other = await signIn(server);
const own = { explanationId: (await other.explain()).id, bookId: (await other.createBook()).id };

const answer = { questionId: question.id, answer: question.modelAnswer, at: '2027-03-10T11:00:00Z' };
const photoPath = `/captures/${capture.captureId}/photos/0`;

test.each([
  ['ask where to upload to a capture', () => other.post('/upload-url', { ...capture, index: 1 })],
  ['replace a photo', () => other.put(photoPath, photo)],
  ['remove a photo', () => other.delete(photoPath)],
  ['read a capture', () => other.post('/readings', { ...capture, highPrecision: false })],
  ['run a capture', () => other.submit(capture)],
  ['submit with the id of a run', () => other.submit({ id })],
  ['get another angle on an explanation', () => other.submit({ parentExplanationId: id })],
  ['edit the text', () => other.submit({ sourceExplanationId: id, editedText: 'Mine' })],
  ['pick another problem', () => other.submit({ sourceExplanationId: id, problemIndex: 1 })],
  ['retry a run', () => other.submit({ failedExplanationId: id })],
  ['open an explanation', () => other.get(`/explanations/${id}`)],
  ['cancel a run', () => other.post(`/explanations/${id}/cancel`)],
  ['bookmark an explanation', () => other.patch(`/explanations/${id}`, { bookmarked: true })],
  ['delete an explanation', () => other.delete(`/explanations/${id}`)],
  ['ask about an explanation', () => other.followUp(id)],
  ['ask with the id of a follow-up', () => other.post('/followup', { ...followUp, ...own })],
  ['open a follow-up', () => other.get(`/followups/${followUp.id}`)],
  ['open a thread', () => other.get(`/explanations/${id}/followups`)],
  ['start a quiz', () => other.quiz(id)],
  ['open a quiz', () => other.get(`/explanations/${id}/quiz`)],
  ['answer a quiz', () => other.post('/grade', { ...answer, explanationId: id })],
  ['open a book', () => other.get(`/books/${book.id}`)],
  ['create with the id of a book', () => other.post('/books', book)],
  ['rename a book', () => other.patch(`/books/${book.id}`, { title: 'Mine' })],
  ['delete a book', () => other.delete(`/books/${book.id}`)],
  ['add to a book', () => other.addPage(book.id, own.explanationId)],
  ['save an explanation', () => other.addPage(own.bookId, id)],
  ['save with the id of a page', () => other.post(`/books/${own.bookId}/pages`, { ...page, ...own })],
  ['remove a page', () => other.delete(`/books/${own.bookId}/pages/${page.id}`)],
  ['mark an explanation', () => other.mark(id)],
  ['mark with the id of a mark', () => other.mark(own.explanationId, mark)],
  ['take an ad ticket', () => other.post('/ads/tickets', ticket)],
  ['redeem an ad ticket', () => other.post(`/ads/tickets/${ticket.id}/redeem`, { receipt: 'completed' })],
  ['report with the id of an event', () => other.post('/events', event)],
])('a learner cannot %s of another', async (_, call) => {
  const before = await owner.get('/sync');
  await expect(call()).rejects.toMatchObject({ status: 404, code: 'not_found' });
  expect(await owner.get('/sync')).toEqual(before);
});
