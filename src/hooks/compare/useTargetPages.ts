import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { targetPage } from '@/services/storage/history/targetPages';
import type { Cursor, ListedTarget } from '@/services/storage/history/targetPages';
import { store } from '@/services/storage/store';
import { STORE_QUERY } from '@/stores/queryClient';
import type { HistoryFilter } from '@/types/history.types';

interface TargetPages {
  /** Undefined until the first page is read. */
  items: ListedTarget[] | undefined;
  loadMore: () => void;
}

export function useTargetPages(filter: HistoryFilter): TargetPages {
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: [STORE_QUERY, 'targetPages', filter],
    queryFn: ({ pageParam }) => targetPage(store(), filter, pageParam),
    initialPageParam: null as Cursor | null,
    getNextPageParam: ({ next }) => next,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  async function loadMore(): Promise<void> {
    // A list asks only once at each length, so a request during a refresh waits for it and is not dropped.
    if (isFetching) await fetchNextPage({ cancelRefetch: false });
    if (hasNextPage) await fetchNextPage({ cancelRefetch: false });
  }
  return { items, loadMore: () => void loadMore() };
}
