// The query hooks for a screen's content. Both take TanStack Query's options, refetch stale data
// when the screen regains focus, and give the offline banner its last-updated time.
import { useFocusEffect } from '@react-navigation/native';
import { hashKey, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useContext, useEffect, useMemo } from 'react';

import { UpdatedAtContext } from '../context/UpdatedAtContext';

const useScreenBinding = (queryKey, { dataUpdatedAt }) => {
  const queryClient = useQueryClient();
  const reportUpdatedAt = useContext(UpdatedAtContext);
  const queryHash = hashKey(queryKey);

  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        { predicate: query => query.queryHash === queryHash, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, queryHash]),
  );

  useEffect(() => {
    reportUpdatedAt(dataUpdatedAt);
  }, [reportUpdatedAt, dataUpdatedAt]);
};

export const useScreenQuery = options => {
  const query = useQuery(options);
  useScreenBinding(options.queryKey, query);
  return query;
};

/**
 * Loads a `{ items, nextCursor }` list. `fetchPage(cursor)` replaces `queryFn`. The result adds
 * `items` (of all loaded pages), `firstPage` (for a list's summary) and `loadMore()`.
 */
export const usePagedQuery = ({ fetchPage, ...options }) => {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  });
  useScreenBinding(options.queryKey, query);

  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };
  return { ...query, items, firstPage: pages?.[0], loadMore };
};
