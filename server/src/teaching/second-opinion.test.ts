import { expect, test } from 'vitest';
import { aLessonRequest, call, hostedModelOnMock } from '../../../test/support/mock-hosted-model';
import { secondOpinionOn } from './second-opinion';

test.each([
  ['the same number in another form agrees', 'ANSWER: 1/2', { agrees: true, answerMarkdown: '1/2' }],
  ['another number disagrees, and is shown', 'ANSWER: 7', { agrees: false, answerMarkdown: '7' }],
  ['material with no single answer gets no opinion', 'ANSWER: NONE', null],
  ['a failed second solution gives no opinion', { status: 503 }, null],
])('%s', async (_, reply, opinion) => {
  const { model, server } = await hostedModelOnMock();
  server.next('solve', reply);
  expect(await secondOpinionOn(model, aLessonRequest(), '$x = 0.5$', call)).toEqual(opinion);
});

test('the second solution sees neither the first answer nor an earlier lesson', async () => {
  const { model, server } = await hostedModelOnMock();
  await secondOpinionOn(model, aLessonRequest({ alreadyTried: ['It comes to 987.'] }), '987', call);
  expect(server.requestsOf('solve')[0].prompt).not.toContain('987');
});

test('a lesson without a final answer is not solved again', async () => {
  const { model, server } = await hostedModelOnMock();
  await secondOpinionOn(model, aLessonRequest(), null, call);
  expect(server.requests).toEqual([]);
});
