import { expect, test, vi } from 'vitest';
import { startHeldRun } from '../../../test/support/held-model-calls';
import { outcomeOf } from '../../../test/support/http-client';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();

test('another angle is linked to its parent and costs one run', async () => {
  const learner = await signIn(server);
  const { id: parentExplanationId } = await learner.explain();
  expect(await learner.explain({ parentExplanationId })).toMatchObject({
    status: 'done',
    parentExplanationId,
  });
  expect(await learner.runsLeft()).toBe(3);
});

test('the model is told every angle that was tried, oldest first', async () => {
  const learner = await signIn(server);
  const explain = vi.spyOn(server.model, 'explain');
  for (const bodyMarkdown of ['A rule', 'A picture', 'A story', 'A game']) {
    explain.mockResolvedValueOnce({
      title: 'Ratios',
      subject: 'Maths',
      bodyMarkdown,
      answerMarkdown: null,
      verdict: null,
    });
  }
  const rule = await learner.explain();
  const picture = await learner.explain({ parentExplanationId: rule.id });
  await learner.explain({ parentExplanationId: rule.id });
  await learner.explain({ parentExplanationId: picture.id });
  expect(explain.mock.lastCall[0].alreadyTried).toEqual(['A rule', 'A picture', 'A story']);
});

test('there is no other angle on an unfinished explanation', async () => {
  const learner = await signIn(server);
  const { id } = await startHeldRun(server, learner);
  expect(await outcomeOf(learner.submit({ parentExplanationId: id }))).toBe('not_finished');
});
