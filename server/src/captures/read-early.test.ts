import { beforeEach, describe, expect, test, vi } from 'vitest';
import { failNextCall, holdNextCall } from '../../../test/support/held-model-calls';
import { outcomeOf, race } from '../../../test/support/http-client';
import { blankPhoto, pagePhoto } from '../../../test/support/page-images';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();
const [first, second] = await Promise.all(['First page', 'Second page'].map(pagePhoto));

const readEarly = (learner, capture) => learner.post('/readings', { highPrecision: false, ...capture });

test('reading early costs no run', async () => {
  const learner = await signIn(server);
  expect(await readEarly(learner, await learner.upload([first]))).toEqual({ status: 'readable' });
  expect(await learner.runsLeft()).toBe(5);
});

test('a blank photo is known to be unreadable before Submit', async () => {
  const learner = await signIn(server);
  expect(await readEarly(learner, await learner.upload([await blankPhoto()]))).toEqual({
    status: 'unreadable',
  });
});

test('nothing is read early without a run left', async () => {
  const learner = await signIn(server);
  await race(5, () => learner.explain());
  expect(await outcomeOf(readEarly(learner, await learner.upload([first])))).toBe('no_runs_left');
});

test('nothing is read early beyond the plan', async () => {
  const learner = await signIn(server);
  expect(await outcomeOf(readEarly(learner, await learner.upload([first, second])))).toBe('too_many_photos');
});

test('a run joins the early reading that is under way', async () => {
  const learner = await signIn(server);
  const capture = await learner.upload([first]);
  const nextCall = holdNextCall(server.model, 'recognize');
  const early = readEarly(learner, capture);
  const call = await nextCall;
  const { id } = await learner.submit(capture);
  call.finish();
  await early;

  expect(await learner.settled(id)).toMatchObject({ status: 'done' });
  expect(server.model.recognize).toHaveBeenCalledOnce();
});

test('a run reads again what failed to be read early', async () => {
  const learner = await signIn(server);
  const capture = await learner.upload([first]);
  failNextCall(server.model, 'recognize');
  expect(await readEarly(learner, capture)).toEqual({ status: 'failed' });
  expect(await learner.explain(capture)).toMatchObject({ status: 'done' });
});

describe('after two photos were read early', () => {
  let learner, capture, recognize;
  beforeEach(async () => {
    learner = await signIn(server, { premium: true });
    capture = await learner.upload([first, second]);
    await readEarly(learner, capture);
    recognize = vi.spyOn(server.model, 'recognize');
  });

  test('asking again reads nothing', async () => {
    await readEarly(learner, capture);
    expect(recognize).not.toHaveBeenCalled();
  });

  test('the run starts at the explaining', async () => {
    expect(await learner.submit(capture)).toMatchObject({
      step: 'explaining',
      ocrText: expect.stringContaining('Solve'),
    });
  });

  test('a photo that moves to another place is not read again', async () => {
    const moved = await learner.upload([second], capture.captureId);
    await learner.delete(`/captures/${capture.captureId}/photos/1`);
    await learner.explain(moved);
    expect(recognize).not.toHaveBeenCalled();
  });

  test('a replaced photo is read afresh', async () => {
    await learner.upload([await pagePhoto('Retaken')], capture.captureId);
    await learner.explain(capture);
    expect(recognize).toHaveBeenCalledOnce();
  });

  test('a switch to High-Precision reads both with the larger model', async () => {
    await learner.explain({ ...capture, highPrecision: true });
    expect(recognize.mock.calls.map(([, call]) => call.highPrecision)).toEqual([true, true]);
  });
});
