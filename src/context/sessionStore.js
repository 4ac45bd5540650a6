// The session's life cycle: restore, sign-in, sign-out and expiry. Each session has its own API
// client and query cache, so nothing of one employee reaches the next.
import { createApiClient, createPublicApiClient } from '../services/apiClient';
import { signOut as revokeSignIn } from '../services/auth.service';
import { createTokenStore } from '../services/tokenStore';
import { createTransport } from '../services/transport';
import { getIsOnline } from './deviceState';
import { createOfflineData } from './offlineData';
import { createPrivacyGuard } from './privacyGuard';
import { createPayPersistence } from './payPersistence';
import { createQueryClient } from './queryClient';
import { createQueryPersistence } from './queryPersistence';
import { startSessionSync } from './sessionSync';

// Being offline and being refused with a 4xx are normal use, not faults.
const isFault = error => error.kind !== 'offline' && !(error.status < 500);

export const createSessionStore = platform => {
  const { config, crashReporter, keychain, storage, uploads } = platform;
  const transport = createTransport({ apiUrl: config.apiUrl, uploads, isOnline: getIsOnline });
  const publicApi = createPublicApiClient(transport);
  const tokenStore = createTokenStore(platform);
  const privacyGuard = createPrivacyGuard(crashReporter);
  const { getIsQuiet } = privacyGuard;
  const listeners = new Set();
  let session = null;
  let persistence = null;
  let payPersistence = null;
  let offlineData = null;
  let stopSync = null;

  const reportError = error => {
    if (isFault(error)) {
      crashReporter.recordError(error);
    }
  };

  const publishSession = nextSession => {
    session = { ...nextSession, key: (session?.key ?? 0) + 1 };
    crashReporter.setEmployeeId(session.employeeId);
    listeners.forEach(listener => listener());
  };

  const publishSignedOut = ({ hasExpired = false } = {}) =>
    publishSession({
      employeeId: null,
      api: null,
      queryClient: createQueryClient(reportError, getIsQuiet),
      hasExpired,
    });

  const clearSessionData = () => {
    stopSync?.();
    return Promise.all([
      tokenStore.clearTokens(),
      persistence?.clear(),
      payPersistence?.clear(),
    ]).catch(reportError);
  };

  const expireSession = async () => {
    await clearSessionData();
    publishSignedOut({ hasExpired: true });
  };

  const openSession = async ({ employeeId }, { isFirstSignIn = false } = {}) => {
    const api = createApiClient({
      transport,
      tokenStore,
      employeeId,
      onSessionExpired: expireSession,
    });
    const queryClient = createQueryClient(reportError, getIsQuiet);
    persistence = createQueryPersistence({ queryClient, storage, employeeId });
    payPersistence = createPayPersistence({
      queryClient,
      keychain,
      employeeId,
      onError: reportError,
    });
    offlineData = createOfflineData({
      platform,
      employeeId,
      api,
      queryClient,
      onError: reportError,
    });
    const { outbox, drafts } = offlineData;
    // Restoring before the first render gives that frame the company's brand and cached content.
    await Promise.all([
      persistence.restore().catch(reportError).then(payPersistence.start),
      offlineData.load().catch(reportError),
    ]);
    // A restored Home lacks the function that omits pay, so restoring pay must not cause a write.
    persistence.start();
    stopSync = startSessionSync({ api, queryClient, outbox, getIsQuiet });
    publishSession({
      employeeId,
      api,
      queryClient,
      outbox,
      drafts,
      isFirstSignIn,
      hasExpired: false,
    });
  };

  const closeSession = async () => {
    const tokens = tokenStore.getTokens();
    if (tokens) {
      // Not awaited: signing out works offline, and the refresh token is deleted either way.
      revokeSignIn(publicApi, tokens).catch(reportError);
      await clearSessionData();
    }
  };

  return {
    publicApi,
    privacyGuard,
    stopSync: () => stopSync?.(),
    /** Returns null until `restoreSession` has finished. */
    getSession: () => session,

    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    restoreSession: async () => {
      const tokens = await tokenStore.loadTokens().catch(reportError);
      return tokens ? openSession(tokens) : publishSignedOut();
    },

    startSession: async (tokens, options) => {
      await closeSession();
      await tokenStore.saveTokens(tokens).catch(reportError);
      await openSession(tokens, options);
    },

    signOut: async () => {
      await closeSession();
      await offlineData?.clear().catch(reportError);
      publishSignedOut();
    },
  };
};
