// Keeps one employee's queries in storage for offline use. A query opts in through `meta.persist`:
// `true` stores its data, and a function stores what it returns for the data.
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

export const QUERY_CACHE_KEY = 'queryCache';
// Increment when a persisted response changes shape incompatibly.
const CACHE_VERSION = 1;
const MAX_AGE_MS = 60 * 24 * 60 * 60 * 1000;
export const MAX_STORED_PAGE_COUNT = 10;
// Android cannot read a row above 2 MB, and a character takes up to 3 bytes.
export const MAX_STORED_LENGTH = 600_000;

const shouldDehydrateQuery = ({ meta, state }) =>
  Boolean(meta?.persist) &&
  state.data !== undefined &&
  !state.error?.isRefusal &&
  Date.now() - state.dataUpdatedAt < MAX_AGE_MS;

const limitPages = data =>
  data?.pages
    ? {
        pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
      }
    : data;

const toStoredQuery = ({ meta: { persist }, state, ...query }) => ({
  ...query,
  meta: { persist: true },
  state: {
    ...state,
    data: limitPages(persist === true ? state.data : persist(state.data)),
    // A failed refresh is not restored, and restored data is refetched on first use.
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

// The largest queries are left out first, so that Home and the preferences always remain.
const limitTotalLength = queries => {
  let totalLength = 0;
  return queries
    .map(query => ({ query, length: JSON.stringify(query).length }))
    .sort((first, second) => first.length - second.length)
    .filter(({ length }) => (totalLength += length) <= MAX_STORED_LENGTH)
    .map(({ query }) => query);
};

const serialize = ({ clientState, ...client }) =>
  JSON.stringify({
    ...client,
    clientState: { queries: limitTotalLength(clientState.queries.map(toStoredQuery)) },
  });

// The cache also reports each start of a fetch, each invalidation, and queries that are not stored.
const changesStoredData = ({ query, action }) =>
  Boolean(query.meta?.persist) && (action?.type === 'success' || Boolean(action?.error?.isRefusal));

export const createQueryPersistence = ({ queryClient, storage, employeeId }) => {
  const persister = createAsyncStoragePersister({ storage, key: QUERY_CACHE_KEY, serialize });
  // A cache with another buster, such as another employee's, is deleted instead of restored.
  const options = { queryClient, persister, buster: `${CACHE_VERSION}:${employeeId}` };
  let unsubscribe;

  return {
    /** Restores the stored queries. Rejects if they were unreadable. */
    restore: () => persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }),

    /** Stores every later change, at most once a second. */
    start: () => {
      unsubscribe = queryClient.getQueryCache().subscribe(event => {
        if (changesStoredData(event)) {
          persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery } });
        }
      });
    },

    /** Stops storing changes and deletes the stored queries. */
    clear: () => {
      unsubscribe?.();
      return persister.removeClient();
    },
  };
};
