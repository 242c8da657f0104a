import { Explanation, ExplanationEdit, IdParams, WaitQuery } from '@homework/core';
import type { Context } from '../context';
import { type Api, NO_CONTENT } from '../http/api';
import { isNewer, longPoll } from '../http/long-poll';
import { deleteExplanation } from './delete-explanation';
import { editExplanation } from './edit-explanation';
import { findExplanation, toExplanation } from './find-explanation';

export function explanationRoutes(api: Api, { notices }: Context): void {
  const response = { 200: Explanation };

  api.get(
    '/explanations/:id',
    { schema: { params: IdParams, querystring: WaitQuery, response } },
    ({ caller, params, query }) =>
      longPoll(notices, {
        ids: [params.id],
        read: async () => toExplanation(await findExplanation(caller, params.id)),
        isNews: (explanation) => explanation.status !== 'pending' || isNewer(explanation, query.after),
      }),
  );

  api.patch(
    '/explanations/:id',
    { schema: { params: IdParams, body: ExplanationEdit, response } },
    async ({ caller, params, body }) =>
      toExplanation(await caller.write((tx) => editExplanation(tx, params.id, body))),
  );

  api.delete(
    '/explanations/:id',
    { schema: { params: IdParams, response: NO_CONTENT } },
    async ({ caller, params }, reply) => {
      await caller.write((tx) => deleteExplanation(tx, params.id));
      return reply.code(204).send();
    },
  );
}
