import { HistoryPage, HistoryQuery } from '@homework/core';
import type { Api } from '../http/api';
import { findHistoryPage } from './history';

export function historyRoutes(api: Api): void {
  api.get(
    '/explanations',
    { schema: { querystring: HistoryQuery, response: { 200: HistoryPage } } },
    ({ caller, query }) => findHistoryPage(caller, query),
  );
}
