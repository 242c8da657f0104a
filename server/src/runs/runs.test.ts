import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { failNextCall, holdNextCall, startHeldRun } from '../../../test/support/held-model-calls';
import { race } from '../../../test/support/http-client';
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

test('a run that the model breaks off keeps no text and costs nothing', async () => {
  const { id, call } = await halfWrittenRun();
  call.fail();
  expect(await learner.settled(id)).toMatchObject({
    status: 'failed',
    failureReason: 'busy',
    bodyMarkdown: '',
  });
  expect(await learner.runsLeft()).toBe(5);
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

  test('stops the model', async () => {
    const { id, call } = await startHeldRun(server, learner);
    await cancel(id);
    await eventually(() => expect(call.signal.aborted).toBe(true));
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

  test('that overtakes its submit keeps the submit from being charged', async () => {
    const { id } = await cancel(randomUUID());
    expect(await learner.submit({ id })).toMatchObject({ status: 'cancelled' });
    expect(await learner.runsLeft()).toBe(5);
  });

  test('that races the finish leaves the run either charged and whole, or refunded and empty', async () => {
    const { id, call } = await startHeldRun(server, learner);
    const cancelling = cancel(id);
    call.finish();
    const { status, answerMarkdown } = await cancelling;
    expect([status, answerMarkdown !== null, await learner.runsLeft()]).toBeOneOf([
      ['done', true, 4],
      ['cancelled', false, 5],
    ]);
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
