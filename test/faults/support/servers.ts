// The two API servers and two workers on which every scenario plays.
import assert from 'node:assert';
import { sql } from 'kysely';
import { afterAll, afterEach, expect } from 'vitest';
import { createCluster } from '../../support/cluster';
import { eventually, NOON } from '../../support/server-for-file';
import { rowsHolding } from '../../support/stored-data';
import { learnerAt, signIn } from '../../support/test-learner';

// With pools of this size, the four processes hold 26 connections at most.
export const cluster = await createCluster({ DATABASE_POOL_SIZE: '3' });
afterAll(() => cluster.stop());

cluster.clock.set(NOON);
afterEach(() => cluster.clock.set(NOON));

export const [apis, workers] = await Promise.all([
  Promise.all([cluster.startApi(), cluster.startApi()]),
  Promise.all([cluster.startWorker(), cluster.startWorker()]),
]);

/** A new learner, on the first API server. */
export const aLearner = (options?) => signIn(apis[0], options);

/** The same learner on the first API server for an even `turn`, and on the second for an odd one. */
export const onApi = (turn, learner) => learnerAt(apis[turn % 2].url, learner);

export function workerThatMade(modelCall) {
  const worker = workers.find(({ name }) => name === modelCall.body.model);
  assert(worker, 'That worker was replaced');
  return worker;
}

export async function replaceWorker(worker, settings?) {
  await worker.kill();
  workers[workers.indexOf(worker)] = await cluster.startWorker(settings);
}

export function untilJobsEnd({ userId }) {
  const jobs = sql`select data from pgboss.job where data ->> 'userId' = ${userId}`;
  return eventually(async () => expect((await jobs.execute(cluster.db)).rows).toEqual([]));
}

/** All that the database holds of a learner, once the workers have nothing more to add. */
export async function rowsOf(learner) {
  await untilJobsEnd(learner);
  return rowsHolding(cluster.db, learner.userId);
}
