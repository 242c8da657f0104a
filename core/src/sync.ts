import { z } from 'zod';
import { Book } from './books';
import { Explanation } from './explanations';
import { Id } from './fields';
import { Thread } from './follow-ups';
import { Mark } from './marks';
import { Quiz } from './quizzes';

export const SyncQuery = z.object({ after: z.coerce.number().int().min(0).default(0) });

/**
 * The present state of the records that changed after a cursor, oldest change first.
 * A deleted explanation takes its thread, quiz and marks with it, and they are not listed one by one.
 */
export const SyncPage = z.object({
  cursor: z.int(),
  more: z.boolean(),
  explanations: z.array(Explanation),
  threads: z.array(Thread),
  quizzes: z.array(Quiz),
  books: z.array(Book),
  marks: z.array(Mark),
  deletedExplanationIds: z.array(Id),
  deletedBookIds: z.array(Id),
});
export type SyncPage = z.infer<typeof SyncPage>;
