import { clipToCharacters, foldForSearch, TEXT_LIMITS } from '@homework/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useMemo } from 'react';
import { useAccount } from '../account/use-account';
import { useIsOnline } from '../device/use-device';
import type { HistoryItem } from './history-items';

const TYPING_PAUSE_MS = 250;

interface Search {
  found: HistoryItem[];
  isSearching: boolean;
  isTitlesOnly: boolean;
  loadMore(): void;
}

/** Titles are matched on the phone at once. The server adds matches in questions and explanations. */
export function useSearch(items: HistoryItem[], typed: string, bookmarked: boolean): Search {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const q = clipToCharacters(foldForSearch(typed), TEXT_LIMITS.search);
  const hasQuery = q !== '';

  const server = useInfiniteQuery({
    queryKey: ['search', q, bookmarked],
    enabled: isOnline && hasQuery,
    initialPageParam: undefined as string | undefined,
    async queryFn({ pageParam, signal }) {
      await delay(TYPING_PAUSE_MS, { signal });
      return api.searchHistory({ q, before: pageParam, bookmarked: bookmarked || undefined }, signal);
    },
    getNextPageParam: (page) => page.next,
  });

  const titles = useMemo(
    () => (hasQuery ? items.map((item) => foldForSearch(`${item.title} ${item.subject}`)) : []),
    [items, hasQuery],
  );

  const found = useMemo(() => {
    const words = q.split(' ');
    const serverIds = new Set(server.data?.pages.flatMap((page) => page.items.map((item) => item.id)));
    const matches = (item: HistoryItem, index: number): boolean =>
      q === '' || serverIds.has(item.id) || words.every((word) => titles[index]?.includes(word));
    return items.filter((item, index) => (item.bookmarked || !bookmarked) && matches(item, index));
  }, [items, titles, q, bookmarked, server.data]);

  return {
    found,
    isSearching: server.isFetching,
    isTitlesOnly: hasQuery && (!isOnline || server.isError),
    loadMore() {
      if (server.hasNextPage && !server.isFetching) void server.fetchNextPage();
    },
  };
}
