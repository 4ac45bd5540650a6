// Keeps one employee's queries in storage for offline use. A query opts in through `meta.persist`:
// `true` stores its data, and a function stores what it returns for the data.
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

export const QUERY_CACHE_KEY = 'queryCache';
// Increment when a persisted response changes shape incompatibly.
const CACHE_VERSION = 1;
const MAX_AGE_MS = 60 * 24 * 60 * 60 * 1000;

const shouldDehydrateQuery = ({ meta, state }) =>
  Boolean(meta?.persist) &&
  state.data !== undefined &&
  !state.error?.isRefusal &&
  Date.now() - state.dataUpdatedAt < MAX_AGE_MS;

const toStoredQuery = ({ meta: { persist }, state, ...query }) => ({
  ...query,
  meta: { persist: true },
  state: {
    ...state,
    data: persist === true ? state.data : persist(state.data),
    // A failed refresh is not restored, and restored data is refetched on first use.
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

const serialize = ({ clientState, ...client }) =>
  JSON.stringify({ ...client, clientState: { queries: clientState.queries.map(toStoredQuery) } });

export const createQueryPersistence = ({ queryClient, storage, employeeId }) => {
  const persister = createAsyncStoragePersister({ storage, key: QUERY_CACHE_KEY, serialize });
  // A cache with another buster, such as another employee's, is deleted instead of restored.
  const options = { queryClient, persister, buster: `${CACHE_VERSION}:${employeeId}` };
  let unsubscribe;

  return {
    /** Restores the stored queries, then stores every change. Rejects if they were unreadable. */
    start: () =>
      persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).finally(() => {
        unsubscribe = persistQueryClientSubscribe({
          ...options,
          dehydrateOptions: { shouldDehydrateQuery },
        });
      }),

    /** Stops storing changes and deletes the stored queries. */
    clear: () => {
      unsubscribe?.();
      return persister.removeClient();
    },
  };
};
