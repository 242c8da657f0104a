import { afterAnswer, inPageOrder, type NewBookPage, type Question, type Settings } from '@homework/core';
import { unionBy } from 'es-toolkit';
import type { Write } from '../api/writes';
import type { Records } from './records';

// Screens show the phone's copy with the outbox laid over it. So a change shows at once, and is undone
// by leaving the outbox. The copy may already hold a write, so each must be harmless to apply twice.

export function recordsWithWrites(copy: Records, writes: Write[]): Records {
  if (writes.length === 0) return copy;
  const explanations = new Map(copy.explanations);
  const books = new Map(copy.books);
  const markLogs = new Map(copy.markLogs);

  const changePages = (bookId: string, change: (pages: NewBookPage[]) => NewBookPage[]): void =>
    update(books, bookId, (book) => ({ pages: change(book.pages) }));

  for (const write of writes) {
    switch (write.kind) {
      case 'cancelRun':
        update(explanations, write.explanationId, ({ status }) => ({
          status: status === 'pending' ? 'cancelled' : status,
        }));
        break;
      case 'bookmark':
        update(explanations, write.explanationId, () => ({ bookmarked: write.bookmarked }));
        break;
      case 'deleteExplanation':
        explanations.delete(write.explanationId);
        markLogs.delete(write.explanationId);
        for (const bookId of books.keys()) {
          changePages(bookId, (pages) => pages.filter((page) => page.explanationId !== write.explanationId));
        }
        break;
      case 'mark': {
        const id = write.mark.explanationId;
        const added = [{ ...write.mark, at: write.at }];
        markLogs.set(id, { id, marks: unionBy(markLogs.get(id)?.marks ?? [], added, (mark) => mark.id) });
        break;
      }
      case 'createBook':
        if (books.has(write.book.id)) break;
        books.set(write.book.id, { ...write.book, examDate: null, pages: [], createdAt: write.at });
        break;
      case 'editBook':
        update(books, write.bookId, () => write.edit);
        break;
      case 'deleteBook':
        books.delete(write.bookId);
        break;
      case 'addPage':
        changePages(write.bookId, (pages) => unionBy(pages, [write.page], (page) => page.explanationId));
        break;
      case 'orderPages':
        changePages(write.bookId, (pages) => inPageOrder(pages, write.pageOrder));
        break;
      case 'removePage':
        changePages(write.bookId, (pages) => pages.filter((page) => page.id !== write.pageId));
        break;
    }
  }
  return { ...copy, explanations, books, markLogs };
}

function update<Item>(
  items: Map<string, Item>,
  id: string,
  edit: (item: Item) => Partial<NoInfer<Item>>,
): void {
  const item = items.get(id);
  if (item) items.set(id, { ...item, ...edit(item) });
}

export function settingsWithWrites(saved: Settings, writes: Write[]): Settings {
  return writes
    .filter((write) => write.kind === 'editSettings')
    .reduce((settings, { edit }) => ({ ...settings, ...edit }), saved);
}

export function questionWithWrites(saved: Question, writes: Write[]): Question {
  return writes
    .filter((write) => write.kind === 'answer')
    .filter(({ answer }) => answer.questionId === saved.id)
    .reduce((question, { answer, at }) => afterAnswer(question, { ...answer, at }), saved);
}
