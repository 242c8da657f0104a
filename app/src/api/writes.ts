import type { BookEdit, Mark, NewBook, NewBookPage, QuizAnswer, Settings } from '@homework/core';
import type { Send } from './http';

/** A change that can wait for a connection. The outbox stores these, so their shapes are a stored format. */
export type Change =
  | { kind: 'editSettings'; edit: Partial<Settings> }
  | { kind: 'setTimeZone'; timeZone: string }
  | { kind: 'redeemAd'; ticketId: string; receipt: string }
  | { kind: 'cancelRun'; explanationId: string }
  | { kind: 'bookmark'; explanationId: string; bookmarked: boolean }
  | { kind: 'deleteExplanation'; explanationId: string }
  | { kind: 'mark'; mark: Omit<Mark, 'at'> }
  | { kind: 'answer'; answer: Omit<QuizAnswer, 'at'> }
  | { kind: 'createBook'; book: NewBook }
  | { kind: 'editBook'; bookId: string; edit: Pick<BookEdit, 'title' | 'examDate'> }
  | { kind: 'deleteBook'; bookId: string }
  | { kind: 'addPage'; bookId: string; page: NewBookPage }
  | { kind: 'orderPages'; bookId: string; pageOrder: string[] }
  | { kind: 'removePage'; bookId: string; pageId: string };

/** A change, and when the learner made it. */
export type Write = Change & { at: string };

export function sendWrite(send: Send, write: Write): Promise<unknown> {
  const { at } = write;
  switch (write.kind) {
    case 'editSettings':
      return send('PATCH', '/me', { data: { ...write.edit, at } });
    case 'setTimeZone':
      return send('PATCH', '/me', { data: { timeZone: write.timeZone, at } });
    case 'redeemAd':
      return send('POST', `/ads/tickets/${write.ticketId}/redeem`, { data: { receipt: write.receipt } });
    case 'cancelRun':
      return send('POST', `/explanations/${write.explanationId}/cancel`, { data: {} });
    case 'bookmark':
      return send('PATCH', `/explanations/${write.explanationId}`, {
        data: { bookmarked: write.bookmarked, at },
      });
    case 'deleteExplanation':
      return send('DELETE', `/explanations/${write.explanationId}`);
    case 'mark':
      return send('POST', '/marks', { data: { ...write.mark, at } });
    case 'answer':
      return send('POST', '/grade', { data: { ...write.answer, at } });
    case 'createBook':
      return send('POST', '/books', { data: write.book });
    case 'editBook':
      return send('PATCH', `/books/${write.bookId}`, { data: { ...write.edit, at } });
    case 'deleteBook':
      return send('DELETE', `/books/${write.bookId}`);
    case 'addPage':
      return send('POST', `/books/${write.bookId}/pages`, { data: write.page });
    case 'orderPages':
      return send('PATCH', `/books/${write.bookId}`, { data: { pageOrder: write.pageOrder, at } });
    case 'removePage':
      return send('DELETE', `/books/${write.bookId}/pages/${write.pageId}`);
  }
}
