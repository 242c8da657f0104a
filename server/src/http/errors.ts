import type { RefusalCode } from '@homework/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

// The app sends a write again after 401 and 429, and takes any other status here as final.
const STATUS: Record<RefusalCode, number> = {
  invalid_request: 400,
  wrong_code: 400,
  expired_code: 400,
  ad_not_completed: 400,
  unauthorized: 401,
  account_deleted: 401,
  too_many_tries: 403,
  no_runs_left: 403,
  fair_use_reached: 403,
  text_too_long: 403,
  too_many_photos: 403,
  premium_required: 403,
  ad_limit: 403,
  ads_unavailable: 403,
  purchases_unavailable: 403,
  follow_up_limit: 403,
  book_limit: 403,
  page_limit: 403,
  page_read_only: 403,
  not_found: 404,
  photo_missing: 409,
  photo_in_use: 409,
  not_finished: 409,
  already_in_book: 409,
  photo_too_large: 413,
  photo_format: 415,
  photo_needs_crop: 422,
  rate_limited: 429,
  busy: 429,
};

export function replyToError(
  error: Error & { statusCode?: number },
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { message, statusCode = 500 } = error;
  if (error instanceof Refusal) {
    reply.code(STATUS[error.code]).send({ code: error.code, message });
  } else if (statusCode < 500) {
    reply.code(statusCode).send({ code: 'invalid_request', message });
  } else {
    request.log.error({ err: error }, 'A request failed');
    reply.code(500).send({ code: 'busy', message: 'Something went wrong on the server. Try again shortly.' });
  }
}
