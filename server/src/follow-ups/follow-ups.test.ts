import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { failNextCall, holdNextCall } from '../../../test/support/held-model-calls';
import { outcomeOf, race } from '../../../test/support/http-client';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();

let learner, explanation;
beforeEach(async () => {
  learner = await signIn(server);
  explanation = await learner.explain();
});

const ask = (question) => learner.followUp(explanation.id, question);

test('a follow-up costs no run', async () => {
  expect(await ask()).toMatchObject({ status: 'done' });
  expect(await learner.runsLeft()).toBe(4);
});

test('a waiting phone gets the answer as it is written', async () => {
  const nextCall = holdNextCall(server.model, 'followUp');
  const { id, version } = await learner.post('/followup', {
    id: randomUUID(),
    explanationId: explanation.id,
    question: 'Why?',
  });
  (await nextCall).write('Because both');
  expect(await learner.get(`/followups/${id}?after=${version}`)).toMatchObject({
    status: 'pending',
    answerMarkdown: 'Because both',
  });
});

test('the model knows the explanation and the thread', async () => {
  const { question, answerMarkdown } = await ask('Why subtract?');
  const followUp = vi.spyOn(server.model, 'followUp');
  await ask('And then?');
  expect(followUp.mock.lastCall[0]).toMatchObject({
    lesson: { material: explanation.typedText, bodyMarkdown: explanation.bodyMarkdown },
    thread: [{ question, answerMarkdown }],
    question: 'And then?',
  });
});

test('premium allows twenty', async () => {
  await learner.goPremium();
  expect(await race(21, () => ask())).toEqual({ accepted: 20, follow_up_limit: 1 });
});

test('repeating the third is not refused', async () => {
  await race(2, () => ask());
  const third = await ask();
  expect(await learner.post('/followup', third)).toEqual(third);
});

test('a failed follow-up gives its slot back', async () => {
  failNextCall(server.model, 'followUp');
  expect(await ask()).toMatchObject({ status: 'failed', answerMarkdown: '' });
  expect(await race(3, () => ask())).toEqual({ accepted: 3 });
});

test('the thread is oldest first, without failed follow-ups', async () => {
  const first = await ask('One?');
  failNextCall(server.model, 'followUp');
  await ask('Two?');
  const third = await ask('Three?');
  expect((await learner.get(`/explanations/${explanation.id}/followups`)).followUps).toEqual([first, third]);
});

test('each angle has its own follow-ups', async () => {
  await race(3, () => ask());
  const angle = await learner.explain({ parentExplanationId: explanation.id });
  expect(await outcomeOf(learner.followUp(angle.id))).toBe('accepted');
});
