import type { Book, ExplanationSummary, Mark, NewBookPage } from '@homework/core';

/** A book without its pages' titles, which the explanations have, so that a long one stays small. */
export type StoredBook = Omit<Book, 'pages' | 'pageCount'> & { pages: NewBookPage[] };

/** All the marks of the explanation with this id. */
export interface MarkLog {
  id: string;
  marks: Mark[];
}

/** How many quiz questions were once missed on the explanation with this id. */
export interface QuizMisses {
  id: string;
  count: number;
}

/** What lists and the calendar are drawn from, each by id. */
export interface Records {
  explanations: ReadonlyMap<string, ExplanationSummary>;
  books: ReadonlyMap<string, StoredBook>;
  markLogs: ReadonlyMap<string, MarkLog>;
  quizMisses: ReadonlyMap<string, QuizMisses>;
}
