import { z } from 'zod';
import { Id, learnerText, LocalDate } from './fields';

export const Quota = z.object({
  date: LocalDate,
  /** Free and ad runs together or, on premium, what is left under the fair-use ceiling. */
  runsLeft: z.int(),
  freeRunsUsed: z.int(),
  adRunsEarned: z.int(),
  adRunsUsed: z.int(),
  /** False on premium, and where the server has no ad network. */
  adsOffered: z.boolean(),
});
export type Quota = z.infer<typeof Quota>;

export const AdTicket = z.object({ id: Id });
export type AdTicket = z.infer<typeof AdTicket>;

/** `receipt` is the ad network's proof that the ad was watched to its end. */
export const AdCompletion = z.object({ receipt: learnerText(2000) });
export type AdCompletion = z.infer<typeof AdCompletion>;
