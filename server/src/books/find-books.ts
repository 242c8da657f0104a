import { type Book, inPageOrder } from '@homework/core';
import type { Scope } from '../account/with-learner';
import type { Row } from '../db/tables';
import { notFound } from '../refusal';

function toBook(book: Row<'books'>, pagesAsAdded: Row<'bookPages'>[]): Book {
  const pages = inPageOrder(pagesAsAdded, book.pageOrder).map((page, order) => ({ ...page, order }));
  return { ...book, pages, pageCount: pages.length, createdAt: book.createdAt.toISOString() };
}

/** Oldest first. */
export async function findBookIds({ db, userId }: Scope): Promise<string[]> {
  const books = await db
    .selectFrom('books')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('serial')
    .execute();
  return books.map(({ id }) => id);
}

export async function findBooks({ db, userId }: Scope, ids: string[]): Promise<Book[]> {
  const books = await db
    .selectFrom('books')
    .selectAll()
    .where('userId', '=', userId)
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(ids))))
    .orderBy('serial')
    .execute();
  const pages = await db
    .selectFrom('bookPages')
    .selectAll()
    .where('userId', '=', userId)
    .where((eb) => eb('bookId', '=', eb.fn.any(eb.val(ids))))
    .orderBy('serial')
    .execute();
  const pagesByBook = Map.groupBy(pages, (page) => page.bookId);
  return books.map((book) => toBook(book, pagesByBook.get(book.id) ?? []));
}

export async function findBook(scope: Scope, id: string): Promise<Book> {
  const [book] = await findBooks(scope, [id]);
  if (!book) throw notFound();
  return book;
}
