import { Quota } from '@homework/core';
import { findStanding } from '../account/with-learner';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { findQuota } from './quota';

export function quotaRoutes(api: Api, context: Context): void {
  api.get('/quota', { schema: { response: { 200: Quota } } }, async ({ caller }) =>
    findQuota(await findStanding(context, caller.userId)),
  );
}
