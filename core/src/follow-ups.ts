import { z } from 'zod';
import { Id, Instant, learnerText } from './fields';
import { TEXT_LIMITS } from './limits';

export const NewFollowUp = z.object({
  id: Id,
  explanationId: Id,
  question: learnerText(TEXT_LIMITS.followUpQuestion).min(1),
});
export type NewFollowUp = z.infer<typeof NewFollowUp>;

export const FollowUp = z.object({
  id: Id,
  explanationId: Id,
  question: z.string(),
  answerMarkdown: z.string(),
  /** A failed follow-up does not count towards the limit. */
  status: z.enum(['pending', 'done', 'failed']),
  version: z.int(),
  createdAt: Instant,
});
export type FollowUp = z.infer<typeof FollowUp>;

/** An explanation's pending and answered follow-ups, oldest first. */
export const Thread = z.object({ explanationId: Id, followUps: z.array(FollowUp) });
export type Thread = z.infer<typeof Thread>;
