import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { eventually } from '../support/server-for-file';
import { learnerAt, signIn } from '../support/test-learner';
import { productionSetup } from './production-setup';

const { model, start, startListening } = await productionSetup();

const [api, secondApi] = await Promise.all([
  startListening({ ROLE: 'api' }),
  startListening({ ROLE: 'api' }),
]);

/** A run on a new worker, for which the model gives this reply. */
async function runInProgress(reply, settings) {
  const worker = start({ ROLE: 'worker', ...settings });
  const learner = await signIn(api);
  const typedText = randomUUID();
  const isThisRun = ({ prompt }) => prompt.includes(typedText);
  model.always((request) => (isThisRun(request) ? reply : {}));
  const { id } = await learner.submit({ typedText });
  await eventually(() => expect(model.requests.some(isThisRun)).toBe(true));
  await worker.printed(/"Ready"/);
  model.always();
  return { worker, learner, id };
}

test('two servers that start at once on an empty database share their learners', async () => {
  const learner = await signIn(api);
  expect(await learnerAt(secondApi.url, learner).get('/me')).toMatchObject({ id: learner.userId });
});

test('on SIGTERM a worker finishes a run that is nearly done', async () => {
  const { worker, learner, id } = await runInProgress({ firstWordMs: 500 }, { SHUTDOWN_GRACE_SECONDS: '30' });
  expect(await worker.kill('SIGTERM')).toBe(0);
  expect(await learner.get(`/explanations/${id}`)).toMatchObject({ status: 'done' });
});

test('on SIGTERM a worker hands a long run back, and the next finishes it for one charge', async () => {
  const { worker, learner, id } = await runInProgress({ end: 'hang' }, { SHUTDOWN_GRACE_SECONDS: '1' });
  expect(await worker.kill('SIGTERM')).toBe(0);
  const next = start({ ROLE: 'worker' });
  onTestFinished(() => next.kill());
  expect(await learner.settled(id)).toMatchObject({ status: 'done' });
  expect(await learner.runsLeft()).toBe(4);
});

test('on SIGTERM an API server answers the phones that wait', async () => {
  const learner = learnerAt(secondApi.url, await signIn(api));
  const { id, version } = await learner.submit();
  const waiting = learner.get(`/explanations/${id}?after=${version}`);
  await secondApi.printed(/"route":"\/explanations\/:id"/);
  expect(await secondApi.kill('SIGTERM')).toBe(0);
  expect(await waiting).toMatchObject({ status: 'pending' });
});
