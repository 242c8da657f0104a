import { Explanation, IdParams, RunRequest } from '@homework/core';
import { toExplanation } from '../explanations/find-explanation';
import type { Api } from '../http/api';
import { cancelRun } from './cancel-run';
import { startRun } from './start-run';

export function runRoutes(api: Api): void {
  const response = { 200: Explanation };

  api.post('/explain', { schema: { body: RunRequest, response } }, async ({ caller, body }) =>
    toExplanation(await caller.write((tx) => startRun(tx, body))),
  );

  api.post(
    '/explanations/:id/cancel',
    { schema: { params: IdParams, response } },
    async ({ caller, params }) => toExplanation(await caller.write((tx) => cancelRun(tx, params.id))),
  );
}
