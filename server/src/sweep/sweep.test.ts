import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { beforeEach, expect, test, vi } from 'vitest';
import { failNextCall, holdNextCall, startHeldRun } from '../../../test/support/held-model-calls';
import { blankPhoto, pagePhoto } from '../../../test/support/page-images';
import { serverForFile } from '../../../test/support/server-for-file';
import { filesOf, tablesHolding } from '../../../test/support/stored-data';
import { signIn } from '../../../test/support/test-learner';
import { keyedHash } from '../auth/keyed-hash';

const server = await serverForFile();
const { mediaDir } = server.config;

let learner;
beforeEach(async () => {
  learner = await signIn(server);
});

function sweepAfter(duration) {
  server.clock.advance(duration);
  return server.sweep();
}

test('a run that is stuck for half an hour fails and is refunded', async () => {
  const { id } = await startHeldRun(server, learner);
  await sweepAfter({ minutes: 31 });
  expect(await learner.get(`/explanations/${id}`)).toMatchObject({ status: 'failed', failureReason: 'busy' });
  expect(await learner.runsLeft()).toBe(5);
});

test('a run that is only slow goes on', async () => {
  const { id, call } = await startHeldRun(server, learner);
  await sweepAfter({ minutes: 28 });
  call.finish();
  expect(await learner.settled(id)).toMatchObject({ status: 'done' });
});

test('a stuck follow-up fails', async () => {
  const nextCall = holdNextCall(server.model, 'followUp');
  const waiting = learner.followUp((await learner.explain()).id);
  await nextCall;
  await sweepAfter({ minutes: 31 });
  expect(await waiting).toMatchObject({ status: 'failed' });
});

test('a stuck quiz fails', async () => {
  vi.spyOn(server.model, 'quiz').mockImplementation((_, { signal }) => setTimeout(60_000, null, { signal }));
  const { explanationId } = await learner.post('/quiz', { explanationId: (await learner.explain()).id });
  await sweepAfter({ minutes: 31 });
  expect(await learner.get(`/explanations/${explanationId}/quiz`)).toMatchObject({ status: 'failed' });
});

test('within an hour, an unused upload is removed and a used one stays', async () => {
  const used = await learner.explain(await learner.upload([await pagePhoto()]));
  await learner.upload([await pagePhoto()]);
  await sweepAfter({ minutes: 55 });
  expect(await filesOf(mediaDir, learner.userId)).toEqual([expect.stringContaining(used.captureId)]);
});

test('a photo that was just uploaded stays', async () => {
  await learner.upload([await pagePhoto()]);
  await sweepAfter({ minutes: 10 });
  expect(await filesOf(mediaDir, learner.userId)).toHaveLength(1);
});

test('after a day, unreadable and cancelled runs go with their photos', async () => {
  await learner.explain(await learner.upload([await blankPhoto()]));
  const { id } = await startHeldRun(server, learner, await learner.upload([await pagePhoto()]));
  await learner.post(`/explanations/${id}/cancel`);
  await sweepAfter({ hours: 25 });
  expect((await learner.get('/sync')).explanations).toEqual([]);
  expect(await filesOf(mediaDir, learner.userId)).toEqual([]);
});

test('a failed run can still be retried after a week', async () => {
  failNextCall(server.model, 'recognize');
  const failed = await learner.explain(await learner.upload([await pagePhoto()]));
  await sweepAfter({ days: 7 });
  expect(await learner.explain({ failedExplanationId: failed.id })).toMatchObject({ status: 'done' });
});

test('a file that a crash left behind is removed', async () => {
  await learner.upload([await pagePhoto()]);
  const [photo] = await filesOf(mediaDir, learner.userId);
  await writeFile(join(mediaDir, `${photo}.4711`), 'Half a photo');
  await server.sweep();
  expect(await filesOf(mediaDir, learner.userId)).toEqual([photo]);
});

test('a folder without an account is removed', async () => {
  const folder = join(mediaDir, 'u', randomUUID());
  await mkdir(folder, { recursive: true });
  await server.sweep();
  expect(existsSync(folder)).toBe(false);
});

test('old codes and rate-limit counts are removed', async () => {
  await learner.post('/auth/code', { email: 'once@example.test' });
  await sweepAfter({ minutes: 61 });
  expect(await tablesHolding(server.db, keyedHash(server.config, 'once@example.test'))).toEqual([]);
});
