import { beforeEach, expect, test, vi } from 'vitest';
import { failNextCall, startHeldRun } from '../../../test/support/held-model-calls';
import { outcomeOf } from '../../../test/support/http-client';
import { blankPhoto } from '../../../test/support/page-images';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();

let learner;
beforeEach(async () => {
  learner = await signIn(server, { premium: true });
});

const history = (query = {}) => learner.get(`/explanations?${new URLSearchParams(query)}`);
const idsIn = async (query) => (await history(query)).items.map(({ id }) => id);

async function explained({ typedText = 'Why?', title = 'A lesson', bodyMarkdown = 'Like so.' }) {
  const lesson = { title, subject: '', bodyMarkdown, answerMarkdown: null, verdict: null };
  vi.spyOn(server.model, 'explain').mockResolvedValueOnce(lesson);
  return (await learner.explain({ typedText })).id;
}

test.each([{}, { q: 'solve' }])('the pages of %j hold each explanation once, newest first', async (query) => {
  const ids = [];
  while (ids.length < 32) ids.unshift((await learner.explain()).id);
  const first = await history(query);
  const second = await history({ ...query, before: first.next });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.next).toBeNull();
});

test('a failed run is listed, and unreadable and cancelled ones are not', async () => {
  failNextCall(server.model, 'explain');
  const failed = await learner.explain();
  await learner.explain(await learner.upload([await blankPhoto()]));
  await learner.post(`/explanations/${(await startHeldRun(server, learner)).id}/cancel`);
  expect(await idsIn()).toEqual([failed.id]);
});

test.each([{}, { q: 'solve' }])('the Bookmarks filter narrows %j', async (query) => {
  const { id } = await learner.explain();
  await learner.explain();
  await learner.patch(`/explanations/${id}`, { bookmarked: true });
  expect(await idsIn({ ...query, bookmarked: true })).toEqual([id]);
});

test.each([
  ['VOLCANO', { title: 'How a volcano forms' }],
  ['revolucion', { typedText: '¿Qué causó la Revolución?' }],
  ['  cell   wall ', { bodyMarkdown: 'Plants have a cell\nwall.' }],
  ['rechnung', { title: 'Bruchrechnung' }],
  ['分数', { bodyMarkdown: 'まず分数を通分します。' }],
  ['酸', { title: '盐酸的性质' }],
  ['방정', { title: '일차방정식 풀기' }],
  ['１７８９', { bodyMarkdown: 'It began in 1789.' }],
  ['%', { typedText: 'What is 15% of 80?' }],
  ['_', { bodyMarkdown: 'Call it $a_n$.' }],
  ['\\frac', { bodyMarkdown: '$\\frac{1}{2}$' }],
])('a search for %j finds %j and nothing else', async (q, lesson) => {
  const id = await explained(lesson);
  await explained({});
  expect(await idsIn({ q })).toEqual([id]);
});

test('a search for two words finds the entries that hold both, in any order and any part', async () => {
  const id = await explained({ title: 'Finding an area', bodyMarkdown: 'Split the triangle in two.' });
  await explained({ title: 'The area of a circle' });
  await explained({ title: 'Angles in a triangle' });
  expect(await idsIn({ q: 'triangle area' })).toEqual([id]);
});

test('a search does not match a word whose pieces lie apart', async () => {
  await explained({ bodyMarkdown: 'A plane and a net.' });
  expect(await idsIn({ q: 'planet' })).toEqual([]);
});

test('a search never finds another learner’s explanation', async () => {
  await (await signIn(server)).explain({ typedText: 'What is a glacier?' });
  expect(await idsIn({ q: 'glacier' })).toEqual([]);
});

test('a cursor that no page gave is refused', async () => {
  expect(await outcomeOf(history({ before: 'yesterday' }))).toBe('invalid_request');
});
