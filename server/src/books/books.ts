import type { Book, BookEdit, NewBook } from '@homework/core';
import type { LearnerTransaction } from '../account/with-learner';
import { limitRate } from '../rate-limits/rate-limits';
import { notFound, Refusal } from '../refusal';
import { recordChange, recordCreation, requireOnceOwned } from '../sync/changes';
import { winningEdits } from '../sync/last-write-wins';
import { requireReadOnlyPagesStay } from './book-pages';
import { findBook, findBookIds } from './find-books';

export async function createBook(tx: LearnerTransaction, book: NewBook): Promise<Book> {
  if (await recordCreation(tx, 'book', book.id)) {
    if ((await findBookIds(tx)).length >= tx.limits.books) {
      throw new Refusal('book_limit', `The free plan has ${tx.limits.books} books.`);
    }
    await limitRate(tx, 'smallRecords');
    await tx.db
      .insertInto('books')
      .values({ ...book, userId: tx.userId, createdAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return findBook(tx, book.id);
}

export async function editBook(
  tx: LearnerTransaction,
  id: string,
  { at, ...fields }: BookEdit,
): Promise<Book> {
  const stored = await tx.db
    .selectFrom('books')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', tx.userId)
    .executeTakeFirstOrThrow(notFound);
  const edits = winningEdits(stored, fields, { at, now: tx.now });
  if (edits) {
    if (edits.pageOrder) requireReadOnlyPagesStay(await findBook(tx, id), edits.pageOrder, tx.limits);
    await tx.db.updateTable('books').set(edits).where('id', '=', id).execute();
    await recordChange(tx, 'book', id);
  }
  return findBook(tx, id);
}

export async function deleteBook(tx: LearnerTransaction, id: string): Promise<void> {
  const deleted = await tx.db
    .deleteFrom('books')
    .where('id', '=', id)
    .where('userId', '=', tx.userId)
    .returning('id')
    .executeTakeFirst();
  if (deleted) await recordChange(tx, 'book', id, { deleted: true });
  else await requireOnceOwned(tx, 'book', id);
}
