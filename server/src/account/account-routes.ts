import { Me, SettingsEdit } from '@homework/core';
import { type Api, NO_CONTENT } from '../http/api';
import type { Subscriptions } from '../premium/subscriptions';
import { deleteAccount, editSettings, toMe } from './account';
import { findLearner } from './with-learner';

export function accountRoutes(api: Api, subscriptions: Subscriptions): void {
  api.get('/me', { schema: { response: { 200: Me } } }, async ({ caller }) =>
    toMe(await findLearner(caller), await subscriptions.getEntitlement(caller.userId)),
  );

  api.patch('/me', { schema: { body: SettingsEdit, response: { 200: Me } } }, ({ caller, body }) =>
    caller.write((tx) => editSettings(tx, body)),
  );

  api.delete('/me', { schema: { response: NO_CONTENT } }, async ({ caller }, reply) => {
    await caller.write(deleteAccount);
    return reply.code(204).send();
  });
}
