import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { outcomeOf } from '../../../test/support/http-client';
import { pagePhoto } from '../../../test/support/page-images';
import { serverForFile } from '../../../test/support/server-for-file';
import { filesOf, tablesHolding } from '../../../test/support/stored-data';
import { signIn } from '../../../test/support/test-learner';
import { createLog } from '../log';

const server = await serverForFile({ log: createLog('silent') });
const { mediaDir } = server.config;
const photo = await pagePhoto();

test('a photo is stored under its learner and capture', async () => {
  const learner = await signIn(server);
  const { captureId } = await learner.upload([photo]);
  expect(await filesOf(mediaDir, captureId)).toEqual([join('u', learner.userId, captureId, '0.jpg')]);
});

test.each([{}, { 'content-type': 'image/png' }, { 'content-type': 'jpeg' }])(
  'a photo is accepted with the headers %j',
  async (headers) => {
    const { token } = await signIn(server);
    const response = await fetch(`${server.url}/captures/${randomUUID()}/photos/0`, {
      method: 'PUT',
      headers: { ...headers, authorization: `Bearer ${token}` },
      body: photo,
    });
    expect(response.status).toBe(204);
  },
);

test.each([
  [12, 'accepted'],
  [31, 'photo_too_large'],
])('a file of %i MB gives: %s', async (megabytes, outcome) => {
  const learner = await signIn(server);
  const padded = Buffer.concat([photo], megabytes * 1024 * 1024);
  expect(await outcomeOf(learner.upload([padded]))).toBe(outcome);
});

test('a run whose photo never arrived is refused without charge', async () => {
  const learner = await signIn(server);
  expect(await outcomeOf(learner.submit({ imageCount: 1 }))).toBe('photo_missing');
  expect(await learner.runsLeft()).toBe(5);
});

test('a removed photo goes at once, with its reading', async () => {
  const learner = await signIn(server);
  const capture = await learner.upload([photo]);
  await learner.post('/readings', { ...capture, highPrecision: false });
  await learner.delete(`/captures/${capture.captureId}/photos/0`);
  expect(await filesOf(mediaDir, capture.captureId)).toEqual([]);
  expect(await tablesHolding(server.db, capture.captureId)).toEqual([]);
});

test('removing a photo that is not there is fine', async () => {
  const learner = await signIn(server);
  expect(await outcomeOf(learner.delete(`/captures/${randomUUID()}/photos/0`))).toBe('accepted');
});

describe('a photo that a run uses', () => {
  let learner, captureId;
  beforeEach(async () => {
    learner = await signIn(server);
    ({ captureId } = await learner.explain(await learner.upload([photo])));
  });

  test('can be uploaded again', async () => {
    expect(await outcomeOf(learner.upload([photo], captureId))).toBe('accepted');
  });

  test('cannot be replaced', async () => {
    expect(await outcomeOf(learner.upload([await pagePhoto('Another page')], captureId))).toBe(
      'photo_in_use',
    );
  });

  test('stays when it is removed', async () => {
    await learner.delete(`/captures/${captureId}/photos/0`);
    expect(await filesOf(mediaDir, captureId)).toHaveLength(1);
  });
});
