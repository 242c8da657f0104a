// Runs, the outbox and sync go on side by side. These are the places where they meet.
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { retryRun } from '../../app/src/runs/retry-run';
import { trustingAdVerifier } from '../../dev/server/ad-verifier';
import { Refusal } from '../../server/src/refusal';
import { spendRuns } from '../screens/given';
import { failNextCall, holdNextCall, startHeldRun } from '../support/held-model-calls';
import { pagePhoto } from '../support/page-images';
import { eventually, serverForFile } from '../support/server-for-file';
import { launchAccount } from '../support/test-account';
import { TestHandset } from '../support/test-handset';
import { signIn } from '../support/test-learner';

const server = await serverForFile();
const PHOTO = await pagePhoto('Solve 3x + 5 = 20');

async function aPhoneOf(learner) {
  const handset = new TestHandset(server.url);
  const account = await launchAccount(handset, learner);
  await account.sync.now();

  async function submit({ imageCount = 0, highPrecision = false } = {}) {
    const [id, captureId] = [randomUUID(), randomUUID()];
    const photos = Array.from({ length: imageCount }, () => ({
      id: randomUUID(),
      uri: handset.addTemporaryFile(PHOTO),
    }));
    const request = { id, captureId, imageCount, highPrecision, typedText: 'Tides', level: 'simple' };
    await account.runs.start(request, 'Tides', photos);
    return id;
  }

  const device = { newId: randomUUID, photoFiles: { keptUri: (id) => `kept:${id}` } };
  return {
    ...account,
    handset,
    submit,
    retry: (id) => retryRun(account, device, id),
    until: (id, progress) =>
      eventually(() => expect(account.runs.progress.getState()[id]).toMatchObject(progress)),
    untilSynced: (id, status) =>
      eventually(() => expect(account.records.getState().explanations.get(id)?.status).toBe(status)),
  };
}

test('a capture that waits for a run goes with the first sync of a new day', async () => {
  const learner = await signIn(server);
  await spendRuns(learner);
  const phone = await aPhoneOf(learner);
  const id = await phone.submit();
  await phone.until(id, { heldBy: 'no_runs_left' });

  server.clock.advance({ days: 1 });
  await phone.sync.now();
  await phone.untilSynced(id, 'done');
});

test('a capture that waits for premium goes with the first sync after the purchase', async () => {
  const learner = await signIn(server);
  const phone = await aPhoneOf(learner);
  const id = await phone.submit({ highPrecision: true });
  await phone.until(id, { heldBy: 'premium_required' });

  await learner.goPremium();
  await phone.sync.now();
  await phone.untilSynced(id, 'done');
});

test('a sync does not resend a capture that still does not fit', async () => {
  const phone = await aPhoneOf(await signIn(server));
  const id = await phone.submit({ highPrecision: true });
  await phone.until(id, { heldBy: 'premium_required' });

  await phone.sync.now();
  expect(phone.runs.progress.getState()[id].stage).toBe('pending');
});

test('a run that is deleted in the middle of a sync does not come back', async () => {
  const learner = await signIn(server);
  const { id } = await startHeldRun(server, learner);
  const phone = await aPhoneOf(learner);
  vi.spyOn(phone.api, 'getQuota').mockImplementationOnce(async () => {
    const quota = await learner.get('/quota');
    phone.handset.setOnline(false);
    await phone.runs.delete(id);
    return quota;
  });

  await phone.sync.now();
  expect(phone.runs.progress.getState()).toEqual({});
});

test('a cancel is refunded while an earlier write still has to wait', async () => {
  const learner = await signIn(server);
  const { id } = await startHeldRun(server, learner);
  const ticket = await learner.post('/ads/tickets', { id: randomUUID() });
  vi.spyOn(trustingAdVerifier, 'wasCompleted').mockRejectedValue(
    new Refusal('busy', 'The ad network is down'),
  );
  const phone = await aPhoneOf(learner);
  await phone.write({ kind: 'redeemAd', ticketId: ticket.id, receipt: 'completed' });

  await phone.runs.cancel(id);
  await phone.sync.now();
  expect(await learner.runsLeft()).toBe(5);
});

test('an unanswered run that failed on the server leaves one explanation after Retry', async () => {
  const learner = await signIn(server);
  const phone = await aPhoneOf(learner);
  failNextCall(server.model, 'explain');
  phone.handset.loses = { replies: /./, requests: /cancel$/ };
  const id = await phone.submit();
  await phone.until(id, { stage: 'failed' });
  await learner.settled(id);

  phone.handset.loses = {};
  await phone.untilSynced(await phone.retry(id), 'done');
  expect((await learner.get('/explanations')).items).toHaveLength(1);
});

test('a second Retry joins the first one while that waits', async () => {
  const learner = await signIn(server);
  failNextCall(server.model, 'explain');
  const failed = await learner.explain();
  await spendRuns(learner);
  const phone = await aPhoneOf(learner);

  expect(await phone.retry(failed.id)).toBe(await phone.retry(failed.id));
});

test('a capture that another device deleted is not sent again and again', async () => {
  const learner = await signIn(server);
  const phone = await aPhoneOf(learner);
  phone.handset.setOnline(false);
  const id = await phone.submit();
  await learner.submit({ id });
  await learner.delete(`/explanations/${id}`);

  phone.handset.setOnline(true);
  await eventually(() => expect(phone.runs.unsent()).toEqual([]));
});

test('a capture that could not be stored is not left behind to be sent later', async () => {
  const phone = await aPhoneOf(await signIn(server));
  phone.handset.storage.capacity = 0;

  await expect(phone.submit()).rejects.toThrow('full');
  expect(phone.runs.unsent()).toEqual([]);
});

test('an unanswered run is cancelled even when the phone has filled up', async () => {
  const phone = await aPhoneOf(await signIn(server));
  phone.handset.loses = { requests: /explain$/ };
  const id = await phone.submit();
  phone.handset.storage.capacity = 0;

  await eventually(() => expect(phone.handset.calls).toContain(`POST /explanations/${id}/cancel`));
});

test('photos go up one at a time, so that each has the whole of a slow connection', async () => {
  const phone = await aPhoneOf(await signIn(server, { premium: true }));
  await phone.untilSynced(await phone.submit({ imageCount: 2 }), 'done');

  const methods = phone.handset.calls
    .filter((call) => /upload-url|photos/.test(call))
    .map((call) => call.split(' ')[0]);
  expect(methods).toEqual(['POST', 'PUT', 'POST', 'PUT']);
});

test('a Retry whose replies were lost can be retried', async () => {
  const learner = await signIn(server);
  failNextCall(server.model, 'explain');
  const failed = await learner.explain();
  const phone = await aPhoneOf(learner);
  void holdNextCall(server.model, 'explain');
  phone.handset.loses = { replies: /explain$/ };
  const id = await phone.retry(failed.id);
  await phone.until(id, { stage: 'failed' });

  phone.handset.loses = {};
  await phone.untilSynced(await phone.retry(id), 'done');
});
