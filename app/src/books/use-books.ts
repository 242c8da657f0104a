import { useMemo } from 'react';
import { useRecords } from '../account/use-account';
import { useLimits } from '../account/use-me';
import { useStack, type Routes } from '../navigation/routes';
import type { StoredBook } from '../offline/records';

/** Oldest first, since the oldest are the ones that the free plan keeps open. */
export function useBooks(): StoredBook[] {
  const { books } = useRecords();
  return useMemo(() => [...books.values()].sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1)), [books]);
}

export function useBook(bookId: string): StoredBook | undefined {
  return useRecords().books.get(bookId);
}

/** Opens the screen that names a new book, or the upgrade prompt when the plan has no room for one. */
export function useStartBook(): (params?: Routes['NewBook']) => void {
  const navigation = useStack();
  const hasRoom = useBooks().length < useLimits().books;
  return (params) =>
    hasRoom ? navigation.navigate('NewBook', params) : navigation.navigate('Upgrade', { reason: 'books' });
}
