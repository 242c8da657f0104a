import { ExplanationSummary, NewBookPage, type Book, type Quiz, type SyncPage } from '@homework/core';
import { groupBy, omit, unionBy } from 'es-toolkit';
import type { AccountStorage } from './account-storage';
import { openCollection } from './collection';
import type { Details } from './details';
import type { MarkLog, QuizMisses, Records, StoredBook } from './records';

/** The phone's copy of what the server holds. Only sync writes to it, so it cannot drift. */
export interface PhoneCopy {
  records(): Records;
  cursor(): number;
  apply(page: SyncPage): Promise<void>;
  subscribe(listener: () => void): void;
}

const CURSOR_KEY = 'cursor';

function storedBookOf(book: Book): StoredBook {
  return { ...omit(book, ['pageCount']), pages: book.pages.map((page) => NewBookPage.parse(page)) };
}

function missesOf(quiz: Quiz): QuizMisses {
  const count = quiz.questions.filter((question) => question.correct === false).length;
  return { id: quiz.explanationId, count };
}

export async function openPhoneCopy(storage: AccountStorage, details: Details): Promise<PhoneCopy> {
  const [explanations, books, markLogs, quizMisses, storedCursor] = await Promise.all([
    openCollection<ExplanationSummary>(storage, 'summaries'),
    openCollection<StoredBook>(storage, 'books'),
    openCollection<MarkLog>(storage, 'marks'),
    openCollection<QuizMisses>(storage, 'quiz-misses'),
    storage.read<number>(CURSOR_KEY),
  ]);
  let cursor = storedCursor ?? 0;

  const grownLogs = (page: SyncPage): MarkLog[] =>
    Object.entries(groupBy(page.marks, (mark) => mark.explanationId)).map(([id, added]) => ({
      id,
      marks: unionBy(markLogs.getState().get(id)?.marks ?? [], added, (mark) => mark.id),
    }));

  return {
    records: () => ({
      explanations: explanations.getState(),
      books: books.getState(),
      markLogs: markLogs.getState(),
      quizMisses: quizMisses.getState(),
    }),

    cursor: () => cursor,

    // The cursor moves last: if the app is killed halfway, the same page is applied again.
    async apply(page) {
      if (page.cursor === cursor) return;
      const remove = page.deletedExplanationIds;
      await details.save(page);
      await Promise.all([
        explanations.change({ put: page.explanations.map((item) => ExplanationSummary.parse(item)), remove }),
        books.change({ put: page.books.map(storedBookOf), remove: page.deletedBookIds }),
        markLogs.change({ put: grownLogs(page), remove }),
        quizMisses.change({ put: page.quizzes.map(missesOf).filter(({ count }) => count > 0), remove }),
        details.remove(remove),
      ]);
      await storage.write([[CURSOR_KEY, page.cursor]]);
      cursor = page.cursor;
    },

    subscribe(listener) {
      for (const collection of [explanations, books, markLogs, quizMisses]) collection.subscribe(listener);
    },
  };
}
