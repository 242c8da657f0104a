import { z } from 'zod';
import { Id, Instant, learnerText, LocalDate } from './fields';
import { TEXT_LIMITS } from './limits';

export const BookTitle = learnerText(TEXT_LIMITS.bookTitle).min(1);

export const NewBook = z.object({ id: Id, title: BookTitle });
export type NewBook = z.infer<typeof NewBook>;

export const NewBookPage = z.object({ id: Id, explanationId: Id });
export type NewBookPage = z.infer<typeof NewBookPage>;

export const BookPageParams = z.object({ id: Id, pageId: Id });

export const BookPage = NewBookPage.extend({ order: z.int(), titleSnapshot: z.string() });
export type BookPage = z.infer<typeof BookPage>;

export const Book = z.object({
  id: Id,
  title: z.string(),
  examDate: LocalDate.nullable(),
  pageCount: z.int(),
  /** In reading order. */
  pages: z.array(BookPage),
  createdAt: Instant,
});
export type Book = z.infer<typeof Book>;

export const BookEdit = z
  .object({ title: BookTitle, examDate: LocalDate.nullable(), pageOrder: z.array(Id), at: Instant })
  .partial();
export type BookEdit = z.infer<typeof BookEdit>;

/** Oldest first. */
export const BookList = z.object({ items: z.array(Book) });
export type BookList = z.infer<typeof BookList>;
