import { FollowUp, IdParams, NewFollowUp, Thread, WaitQuery } from '@homework/core';
import type { Context } from '../context';
import { findExplanation } from '../explanations/find-explanation';
import type { Api } from '../http/api';
import { isNewer, longPoll } from '../http/long-poll';
import { askFollowUp } from './ask-follow-up';
import { findFollowUp, findFollowUpsOf } from './find-follow-ups';

export function followUpRoutes(api: Api, { notices }: Context): void {
  const response = { 200: FollowUp };

  api.post('/followup', { schema: { body: NewFollowUp, response } }, ({ caller, body }) =>
    caller.write((tx) => askFollowUp(tx, body)),
  );

  api.get(
    '/followups/:id',
    { schema: { params: IdParams, querystring: WaitQuery, response } },
    ({ caller, params, query }) =>
      longPoll(notices, {
        ids: [params.id],
        read: () => findFollowUp(caller, params.id),
        isNews: (followUp) => followUp.status !== 'pending' || isNewer(followUp, query.after),
      }),
  );

  api.get(
    '/explanations/:id/followups',
    { schema: { params: IdParams, response: { 200: Thread } } },
    async ({ caller, params }) => {
      const { id } = await findExplanation(caller, params.id);
      return { explanationId: id, followUps: await findFollowUpsOf(caller, [id]) };
    },
  );
}
