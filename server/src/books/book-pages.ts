import {
  type Book,
  inPageOrder,
  isPageReadOnly,
  type NewBookPage,
  refusalToAddPage,
  type TierLimits,
} from '@homework/core';
import type { LearnerTransaction } from '../account/with-learner';
import { findFinishedExplanation } from '../explanations/find-explanation';
import { limitRate } from '../rate-limits/rate-limits';
import { notFound, Refusal } from '../refusal';
import { recordChange, recordCreation, requireOnceOwned } from '../sync/changes';
import { findBook, findBookIds } from './find-books';

function pageReadOnly({ pagesPerBook }: TierLimits): Refusal {
  return new Refusal(
    'page_read_only',
    `Without premium, pages after the first ${pagesPerBook} are read-only.`,
  );
}

export function requireReadOnlyPagesStay(book: Book, pageOrder: string[], limits: TierLimits): void {
  const moved = inPageOrder(book.pages, pageOrder).filter((page, position) => page.order !== position);
  if (moved.some((page) => isPageReadOnly(page.order, limits))) throw pageReadOnly(limits);
}

async function requireRoomIn(tx: LearnerTransaction, book: Book): Promise<void> {
  const ageRank = (await findBookIds(tx)).indexOf(book.id);
  const code = refusalToAddPage({ ageRank, pageCount: book.pageCount }, tx.limits);
  if (code)
    throw new Refusal(code, `The free plan has ${tx.limits.books} books of ${tx.limits.pagesPerBook} pages.`);
}

export async function addPage(tx: LearnerTransaction, bookId: string, page: NewBookPage): Promise<Book> {
  const book = await findBook(tx, bookId);
  if (book.pages.some(({ id }) => id === page.id)) return book;
  if (!(await recordCreation(tx, 'page', page.id))) throw notFound();

  const { title } = await findFinishedExplanation(tx, page.explanationId);
  if (book.pages.some(({ explanationId }) => explanationId === page.explanationId)) {
    throw new Refusal('already_in_book', 'This explanation is already in the book.');
  }
  await requireRoomIn(tx, book);
  await limitRate(tx, 'smallRecords');
  await tx.db
    .insertInto('bookPages')
    .values({ ...page, userId: tx.userId, bookId, titleSnapshot: title })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  await recordChange(tx, 'book', bookId);
  return findBook(tx, bookId);
}

export async function removePage(tx: LearnerTransaction, bookId: string, pageId: string): Promise<Book> {
  const book = await findBook(tx, bookId);
  const page = book.pages.find(({ id }) => id === pageId);
  if (!page) {
    await requireOnceOwned(tx, 'page', pageId);
    return book;
  }
  if (isPageReadOnly(page.order, tx.limits)) throw pageReadOnly(tx.limits);
  await tx.db.deleteFrom('bookPages').where('id', '=', pageId).execute();
  await recordChange(tx, 'book', bookId);
  return findBook(tx, bookId);
}
