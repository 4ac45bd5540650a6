// The query client's defaults, and invalidation by topic. A query key starts with its topic.
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const HOME_TOPIC = 'home';
export const DIRECTORY_TOPIC = 'directory';
export const NOTIFICATIONS_TOPIC = 'notifications';
const STALE_TIME_MS = 30_000;

/** Refetches the queries of `topics`, and Home and the inbox, which summarise every module. */
export const invalidateTopics = (queryClient, topics) => {
  // Directory events reach the whole company, and Home shows nothing of the directory.
  const isDirectoryOnly = topics.length === 1 && topics[0] === DIRECTORY_TOPIC;
  const staleTopics = isDirectoryOnly ? topics : [HOME_TOPIC, NOTIFICATIONS_TOPIC, ...topics];
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [topic], meta }) =>
      staleTopics.includes(topic) || staleTopics.includes(meta?.extraTopic),
  });
};

/**
 * @param {(error: Error) => void} onError Receives every failed query and mutation.
 * @param {() => boolean} getIsQuiet Suspends automatic refetching; see privacyGuard.js.
 */
export const createQueryClient = (onError, getIsQuiet) => {
  const queryCache = new QueryCache({
    onError: (error, query) => {
      onError(error);
      // The role or the enabled modules have changed since Home was loaded.
      if (error.status === 403 && query.queryKey[0] !== HOME_TOPIC) {
        invalidateTopics(queryClient, []);
      }
    },
  });

  const mutationCache = new MutationCache({
    onError: error => onError(error),
    onSettled: (data, error, variables, onMutateResult, { meta }) => {
      // A 409 means that the cached record is out of date.
      if (meta?.invalidates && (!error || error.status === 409)) {
        invalidateTopics(queryClient, meta.invalidates);
      }
    },
  });

  // With networkMode `always`, an offline call fails at once in the API client and never pauses.
  const queryClient = new QueryClient({
    queryCache,
    mutationCache,
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: () => !getIsQuiet(),
        refetchOnWindowFocus: () => !getIsQuiet(),
        retry: false,
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the offline copy.
        gcTime: Infinity,
      },
      // Variables may hold a password, so a finished mutation is dropped at once.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
};
