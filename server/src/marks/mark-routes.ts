import { Mark, ReviewItem } from '@homework/core';
import type { Api } from '../http/api';
import { addMark } from './marks';

export function markRoutes(api: Api): void {
  api.post('/marks', { schema: { body: Mark, response: { 200: ReviewItem } } }, ({ caller, body }) =>
    caller.write((tx) => addMark(tx, body)),
  );
}
