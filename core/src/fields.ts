import { z } from 'zod';
import { countCharacters } from './text';

export const Id = z.uuid().toLowerCase();
export const IdParams = z.object({ id: Id });

// PostgreSQL refuses the year 0000, and adding days to 9999 leaves the four-digit form.
const inOurEra = (isoText: string): boolean => isoText >= '1970' && isoText < '3000';
const ERA_MESSAGE = 'The year must be from 1970 to 2999';

export const Instant = z.iso.datetime({ offset: true }).max(40).refine(inOurEra, ERA_MESSAGE);

/** A day on the learner's own calendar, as `YYYY-MM-DD`. Such dates sort as text. */
export const LocalDate = z.iso.date().refine(inOurEra, ERA_MESSAGE);
export type LocalDate = z.infer<typeof LocalDate>;

/** A long poll: the reply waits until the record's version passes `after`. */
export const WaitQuery = z.object({ after: z.coerce.number().int().optional() });

// NUL and lone surrogates, which PostgreSQL cannot store.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

// One character can hold any number of combining marks. The longest emoji has 15 UTF-16 units.
const UNITS_PER_CHARACTER = 16;

/** Text that a learner wrote, trimmed, of at most `limit` characters as a person sees them. */
export function learnerText(limit: number): z.ZodString {
  const tooLong = `At most ${limit} characters`;
  return z
    .string()
    .trim()
    .max(limit * UNITS_PER_CHARACTER, { message: tooLong, abort: true })
    .refine((text) => !UNSTORABLE.test(text), 'Holds a character that is not text')
    .refine((text) => countCharacters(text) <= limit, tooLong);
}
