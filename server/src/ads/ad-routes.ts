import { AdCompletion, AdTicket, IdParams, Quota } from '@homework/core';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { redeemTicket, takeTicket } from './ad-tickets';

export function adRoutes(api: Api, context: Context): void {
  api.post('/ads/tickets', { schema: { body: AdTicket, response: { 200: AdTicket } } }, ({ caller, body }) =>
    caller.write((tx) => takeTicket(tx, body)),
  );

  api.post(
    '/ads/tickets/:id/redeem',
    { schema: { params: IdParams, body: AdCompletion, response: { 200: Quota } } },
    ({ caller, params, body }) =>
      redeemTicket(context, { userId: caller.userId, ticketId: params.id, receipt: body.receipt }),
  );
}
