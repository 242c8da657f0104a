import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { outcomeOf } from '../support/http-client';
import { eventually } from '../support/server-for-file';
import { startProcessOnFullDisk } from '../support/server-process';
import { filesOf } from '../support/stored-data';
import { learnerAt } from '../support/test-learner';
import { PHOTO } from './support/busy-learner';
import { aPhoneOf, submitPhoto, untilShownAsDone } from './support/phones';
import { aLearner, cluster } from './support/servers';

describe('when the media disk', () => {
  test('fills up in the middle of a photo, no part of it is kept', async () => {
    const api = await cluster.startApi(startProcessOnFullDisk);
    onTestFinished(() => api.kill());
    const learner = learnerAt(api.url, await aLearner());
    const captureId = randomUUID();

    await expect(learner.upload([PHOTO], captureId)).rejects.toMatchObject({ status: 500 });
    await api.printed(/EFBIG/);
    expect(await filesOf(cluster.mediaDir, learner.userId)).toEqual([]);
    expect(await outcomeOf(learner.submit({ captureId, imageCount: 1 }))).toBe('photo_missing');
  });

  test('refuses a photo, the capture stays pending and goes through once the disk is mended', async () => {
    const learner = await aLearner();
    const folder = join(cluster.mediaDir, 'u', learner.userId);
    await mkdir(dirname(folder), { recursive: true });
    // Unlike a permission, this stops root too.
    await writeFile(folder, 'A file where the folder should be');
    const { handset, account } = await aPhoneOf(learner);
    const { id } = await submitPhoto({ handset, account });

    const held = { stage: 'pending', heldBy: 'busy' };
    await eventually(() => expect(account.runs.progress.getState()[id]).toMatchObject(held));
    expect(await learner.runsLeft()).toBe(5);

    await rm(folder);
    account.runs.resumeAll();
    await untilShownAsDone(account, id);
    expect(await learner.runsLeft()).toBe(4);
  });
});
