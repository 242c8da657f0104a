import { z } from 'zod';
import { Id, Instant, LocalDate } from './fields';

export const MarkKind = z.enum(['read', 'memorized']);
export type MarkKind = z.infer<typeof MarkKind>;

/** `localDate` is stored, so that a mark stays on its day when the learner or the clocks move. */
export const Mark = z.object({
  id: Id,
  explanationId: Id,
  kind: MarkKind,
  at: Instant,
  localDate: LocalDate,
});
export type Mark = z.infer<typeof Mark>;

export const ReviewItem = z.object({
  explanationId: Id,
  stage: z.int(),
  nextDueDate: z.iso.date(),
  readCount: z.int(),
  memorizedCount: z.int(),
});
export type ReviewItem = z.infer<typeof ReviewItem>;
