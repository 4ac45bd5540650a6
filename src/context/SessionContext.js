// Provides the current session, its API clients and its query cache.
import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { useDeviceStateSync } from './deviceState';
import { usePlatform } from './PlatformContext';
import { createSessionStore } from './sessionStore';

const SessionContext = createContext(null);

export const SessionProvider = ({ children }) => {
  const platform = usePlatform();
  const [store] = useState(() => createSessionStore(platform));
  const session = useSyncExternalStore(store.subscribe, store.getSession);
  useDeviceStateSync(platform);

  useEffect(() => {
    store.restoreSession();
    return store.stopSync;
  }, [store]);

  const value = useMemo(
    () =>
      session && {
        employeeId: session.employeeId,
        isSignedIn: session.employeeId !== null,
        hasExpired: session.hasExpired,
        isFirstSignIn: session.isFirstSignIn,
        api: session.api,
        outbox: session.outbox,
        drafts: session.drafts,
        publicApi: store.publicApi,
        privacyGuard: store.privacyGuard,
        startSession: store.startSession,
        signOut: store.signOut,
      },
    [session, store],
  );

  if (!session) {
    return null;
  }
  // The key remounts everything below, which discards the previous session's screens and state.
  return (
    <SessionContext key={session.key} value={value}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
};

/** Returns `{ employeeId, isSignedIn, hasExpired, isFirstSignIn, startSession(tokens), signOut() }`. */
export const useSession = () => useContext(SessionContext);

/** Returns the signed-in employee's API client, or null while signed out. */
export const useApi = () => useSession().api;

/** Returns the API client that has no access to tokens. */
export const usePublicApi = () => useSession().publicApi;
