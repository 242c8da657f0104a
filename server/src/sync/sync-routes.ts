import { SyncPage, SyncQuery } from '@homework/core';
import type { Api } from '../http/api';
import { findSyncPage } from './sync-page';

export function syncRoutes(api: Api): void {
  api.get('/sync', { schema: { querystring: SyncQuery, response: { 200: SyncPage } } }, ({ caller, query }) =>
    findSyncPage(caller, query.after),
  );
}
