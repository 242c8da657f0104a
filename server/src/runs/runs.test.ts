import { beforeEach, describe, expect, test, vi } from 'vitest';
import { failNextCall, holdNextCall, startHeldRun } from '../../../test/support/held-model-calls';
import { outcomeOf, race } from '../../../test/support/http-client';
import { pagePhoto } from '../../../test/support/page-images';
import { eventually, serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();
const draft = { title: 'Balancing', subject: 'Algebra', bodyMarkdown: 'First take' };

let learner;
beforeEach(async () => {
  learner = await signIn(server);
});

const cancel = (id) => learner.post(`/explanations/${id}/cancel`);

async function halfWrittenRun() {
  const { id, version, call } = await startHeldRun(server, learner);
  const news = learner.get(`/explanations/${id}?after=${version}`);
  call.write(draft);
  return { ...(await news), call };
}

test('a waiting phone gets the method as it is written, and no answer yet', async () => {
  expect(await halfWrittenRun()).toMatchObject({ ...draft, status: 'pending', answerMarkdown: null });
});

test('later text reaches the phone while the model is still writing', async () => {
  const { id, version, call } = await halfWrittenRun();
  call.write({ ...draft, bodyMarkdown: 'First take five' });
  expect(await learner.get(`/explanations/${id}?after=${version}`)).toMatchObject({
    bodyMarkdown: 'First take five',
  });
});

test('a finished run has its answer', async () => {
  expect(await learner.explain()).toMatchObject({
    status: 'done',
    answerMarkdown: expect.stringContaining('x ='),
  });
});

test('a pending run is named after its question', async () => {
  const { title } = await startHeldRun(server, learner, {
    typedText: `Why is\nthe sky ${'very '.repeat(30)}blue?`,
  });
  expect(title).toMatch(/^Why is the sky very.{61}$/);
});

test('a run is in the interface language', async () => {
  await learner.patch('/me', { displayLanguage: 'fr' });
  const { call } = await startHeldRun(server, learner);
  expect(call.request.language).toBe('fr');
});

test('submits that repeat while a slow model works rejoin the one job', async () => {
  const { id, call } = await startHeldRun(server, learner);
  await race(2, () => learner.submit({ id }));
  call.finish();
  await learner.settled(id);
  expect(server.model.explain).toHaveBeenCalledOnce();
  expect(await learner.runsLeft()).toBe(4);
});

describe('an edited typed question', () => {
  test('reaches the model without the question that it replaces', async () => {
    const { id } = await learner.explain({ typedText: 'What is 6 × 7?' });
    const explain = vi.spyOn(server.model, 'explain');
    await learner.explain({ sourceExplanationId: id, editedText: 'What is 6 × 9?' });
    expect(explain.mock.lastCall[0]).toMatchObject({ pageText: '', note: 'What is 6 × 9?' });
  });

  test('must fit the plan’s limit on typed text', async () => {
    const edit = { sourceExplanationId: (await learner.explain()).id, editedText: 'a'.repeat(301) };
    expect(await outcomeOf(learner.submit(edit))).toBe('text_too_long');
  });
});

describe('cancel', () => {
  test('wipes the text', async () => {
    const { id } = await halfWrittenRun();
    expect(await cancel(id)).toMatchObject({ status: 'cancelled', bodyMarkdown: '', answerMarkdown: null });
  });

  test('refunds once, however often it arrives', async () => {
    const { id } = await startHeldRun(server, learner);
    await race(5, () => cancel(id));
    expect(await learner.runsLeft()).toBe(5);
  });

  test('stops the reading of a photo', async () => {
    const nextCall = holdNextCall(server.model, 'recognize');
    const { id } = await learner.submit(await learner.upload([await pagePhoto()]));
    const call = await nextCall;
    await cancel(id);
    await eventually(() => expect(call.signal.aborted).toBe(true));
  });

  test('leaves a finished run readable and charged', async () => {
    const finished = await learner.explain();
    expect(await cancel(finished.id)).toEqual(finished);
    expect(await learner.runsLeft()).toBe(4);
  });
});

describe('High-Precision', () => {
  beforeEach(() => learner.goPremium());

  test('shows a second answer that disagrees', async () => {
    vi.spyOn(server.model, 'solve').mockResolvedValue('$x = 99$');
    const { secondOpinion } = await learner.explain({ highPrecision: true });
    expect(secondOpinion).toEqual({ agrees: false, answerMarkdown: '$x = 99$' });
  });

  test('is still done when only the second solve fails', async () => {
    failNextCall(server.model, 'solve');
    expect(await learner.explain({ highPrecision: true })).toMatchObject({
      status: 'done',
      secondOpinion: null,
    });
  });

  test.each([{ highPrecision: false }, { highPrecision: true, mode: 'check' }])(
    'gives no second opinion on a run with %j',
    async (fields) => {
      expect(await learner.explain(fields)).toMatchObject({ status: 'done', secondOpinion: null });
    },
  );
});
