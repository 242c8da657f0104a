import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { pagePhoto } from '../../support/page-images';
import { eventually } from '../../support/server-for-file';
import { launchAccount } from '../../support/test-account';
import { TestHandset } from '../../support/test-handset';
import { apis, cluster } from './servers';

/** The app's own data layer, in step with the second API server. */
export async function aPhoneOf(learner) {
  const handset = new TestHandset(apis[1].url);
  handset.clock.set(cluster.clock.now());
  const account = await launchAccount(handset, learner);
  await sync(account);
  return { handset, account };
}

export async function sync(account) {
  expect(await account.sync.now()).toBe(true);
}

/** Presses Submit on a photographed page, and resolves to the run's request. */
export async function submitPhoto({ handset, account }) {
  const request = { id: randomUUID(), captureId: randomUUID(), imageCount: 1, level: 'standard' };
  const photo = { id: randomUUID(), uri: handset.addTemporaryFile(await pagePhoto()) };
  await account.runs.start(request, '', [photo]);
  return request;
}

export function untilShownAsDone(account, id) {
  return eventually(() => expect(account.records.getState().explanations.get(id)?.status).toBe('done'));
}
