import { z } from 'zod';

/** Every reason for which the server says no. The app has a translated message for each. */
export const RefusalCode = z.enum([
  'invalid_request',
  'unauthorized',
  'account_deleted',
  'not_found',
  'rate_limited',
  'busy',
  'wrong_code',
  'expired_code',
  'too_many_tries',
  'no_runs_left',
  'fair_use_reached',
  'text_too_long',
  'too_many_photos',
  'premium_required',
  'photo_missing',
  'photo_in_use',
  'photo_too_large',
  'photo_format',
  'photo_needs_crop',
  'not_finished',
  'ad_limit',
  'ad_not_completed',
  'ads_unavailable',
  'purchases_unavailable',
  'follow_up_limit',
  'book_limit',
  'page_limit',
  'page_read_only',
  'already_in_book',
]);
export type RefusalCode = z.infer<typeof RefusalCode>;

export const RefusalBody = z.object({ code: RefusalCode, message: z.string() });
export type RefusalBody = z.infer<typeof RefusalBody>;
