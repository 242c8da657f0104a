import { Entitlement, Offers, Purchase } from '@homework/core';
import type { Api } from '../http/api';
import type { Subscriptions } from './subscriptions';

export function subscriptionRoutes(api: Api, subscriptions: Subscriptions): void {
  const response = { 200: Entitlement };

  api.get('/subscription/offers', { schema: { response: { 200: Offers } } }, async () => ({
    offers: await subscriptions.offers(),
  }));

  api.post('/subscription/purchase', { schema: { body: Purchase, response } }, ({ caller, body }) =>
    subscriptions.purchase(caller.userId, body.plan),
  );

  api.post('/subscription/restore', { schema: { response } }, ({ caller }) =>
    subscriptions.restore(caller.userId),
  );
}
