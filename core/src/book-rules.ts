import type { TierLimits } from './limits';

/** `ageRank` is 0 for the learner's oldest book: after premium ends, only the oldest ones take pages. */
export function refusalToAddPage(
  book: { ageRank: number; pageCount: number },
  limits: TierLimits,
): 'book_limit' | 'page_limit' | null {
  if (book.ageRank >= limits.books) return 'book_limit';
  return book.pageCount >= limits.pagesPerBook ? 'page_limit' : null;
}

export function isPageReadOnly(position: number, limits: TierLimits): boolean {
  return position >= limits.pagesPerBook;
}

/** Pages that the order does not name, such as one just added on another device, follow the rest. */
export function inPageOrder<Page extends { id: string }>(pages: Page[], pageOrder: string[]): Page[] {
  const positions = new Map(pageOrder.map((id, position) => [id, position]));
  const positionOf = (page: Page): number => positions.get(page.id) ?? pageOrder.length;
  return [...pages].sort((a, b) => positionOf(a) - positionOf(b));
}
