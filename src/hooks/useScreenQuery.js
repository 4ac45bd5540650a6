// The query hooks for a screen's content. Both take TanStack Query's options, refetch stale data
// when the screen regains focus, and report to the banner under the header.
import { useFocusEffect } from '@react-navigation/native';
import { hashKey, noop, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
} from 'react';

import { HOME_TOPIC } from '../context/queryClient';
import { ScreenStatusContext } from '../context/ScreenStatusContext';
import { useSession } from '../context/SessionContext';

const useScreenBinding = (queryKey, { dataUpdatedAt, error, isRefetchError, refetch }) => {
  const queryClient = useQueryClient();
  const reportStatus = useContext(ScreenStatusContext);
  const { getIsQuiet } = useSession().privacyGuard;
  const isHome = queryKey[0] === HOME_TOPIC;
  const queryHash = hashKey(queryKey);
  const hasRefreshFailed = isRefetchError && !error.isRefusal && error.kind !== 'offline';

  useFocusEffect(
    useCallback(() => {
      // A reporter returns to Home moments after their anonymous request.
      if (isHome && getIsQuiet()) {
        return;
      }
      queryClient.refetchQueries(
        { predicate: query => query.queryHash === queryHash, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, queryHash, isHome, getIsQuiet]),
  );

  useEffect(() => {
    reportStatus({ updatedAt: dataUpdatedAt, hasRefreshFailed, refetch });
  }, [reportStatus, dataUpdatedAt, hasRefreshFailed, refetch]);
};

export const useScreenQuery = options => {
  const query = useQuery(options);
  useScreenBinding(options.queryKey, query);
  return query;
};

// A refetch requests every cached page in sequence, but a list that opens at its top needs only
// the first. A layout effect runs before the observer's own refetch, which then joins this one.
const useFirstPageRefetch = options => {
  const queryClient = useQueryClient();
  const queryHash = hashKey(options.queryKey);
  const refetchFirstPage = useEffectEvent(() => {
    const query = queryClient.getQueryCache().find({ queryKey: options.queryKey });
    if (query?.state.data?.pages.length > 1 && !query.isActive()) {
      queryClient.infiniteQuery({ ...options, pages: 1 }).catch(noop);
    }
  });
  useLayoutEffect(() => refetchFirstPage(), [queryHash]);
};

/**
 * Loads a `{ items, nextCursor }` list. `fetchPage(cursor)` replaces `queryFn`. The result adds
 * `items` (of all loaded pages) and `firstPage` (for a list's summary).
 */
export const usePagedQuery = ({ fetchPage, ...options }) => {
  const pagedOptions = {
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  };
  const query = useInfiniteQuery(pagedOptions);
  useFirstPageRefetch(pagedOptions);
  useScreenBinding(options.queryKey, query);

  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
  return { ...query, items, firstPage: pages?.[0] };
};
