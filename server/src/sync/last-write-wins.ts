import type { EditTimes } from '../db/tables';

/**
 * The columns to write for an edit: the fields on which it is the last write, and their new times.
 * Null if it wins on none, as with a repeated or an overtaken edit.
 */
export function winningEdits<Fields extends object>(
  record: NoInfer<Fields> & { editTimes: EditTimes },
  fields: Fields,
  { at, now }: { at: string | undefined; now: Date },
): (Partial<Fields> & { editTimes: EditTimes }) | null {
  // A phone whose clock is ahead must not win over every later edit.
  const time = Math.min(at === undefined ? Infinity : Date.parse(at), now.getTime());
  const winners: Partial<Fields> = {};
  const editTimes = { ...record.editTimes };

  for (const field in fields) {
    const lastTime = record.editTimes[field] ?? -Infinity;
    // A tie goes to the greater value, so that the order of arrival never matters.
    const winsTie = time === lastTime && JSON.stringify(fields[field]) > JSON.stringify(record[field]);
    if (time > lastTime || winsTie) {
      winners[field] = fields[field];
      editTimes[field] = time;
    }
  }
  return Object.keys(winners).length > 0 ? { ...winners, editTimes } : null;
}
