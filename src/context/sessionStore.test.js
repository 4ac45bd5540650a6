import { waitFor } from '@testing-library/react-native';

import { TOKENS_KEY } from '../services/tokenStore';
import { buildTokens, EMPLOYEE_ID } from '../testing/builders';
import { createFakePlatform } from '../testing/createFakePlatform';
import { flushUpdates } from '../testing/render';
import { failWithNetworkError, installStubServer, respondWith } from '../testing/stubServer';
import { PAY_CACHE_KEY } from './payPersistence';
import { MAX_STORED_LENGTH, MAX_STORED_PAGE_COUNT, QUERY_CACHE_KEY } from './queryPersistence';
import { createSessionStore } from './sessionStore';

const UNAUTHENTICATED = respondWith(401, { code: 'unauthenticated' });

const launchStore = async ({ stores, routes } = {}) => {
  const platform = createFakePlatform({ stores });
  const server = installStubServer(routes);
  const store = createSessionStore(platform);
  await store.restoreSession();
  return { platform, server, store, stores: platform.controls.stores };
};

const launchSignedIn = async options => {
  const launch = await launchStore(options);
  await launch.store.startSession(buildTokens());
  return launch;
};

const fetchQuery = (store, name, meta, queryFn = () => ({ name, netMinor: 261540 })) =>
  store.getSession().queryClient.fetchQuery({ queryKey: [name], queryFn, meta, staleTime: 0 });

const waitUntilStored = (stores, text) =>
  waitFor(() => expect(stores.storage.get(QUERY_CACHE_KEY)).toContain(text));

const getCachedData = (store, name) => store.getSession().queryClient.getQueryData([name]);

describe('session', () => {
  it('survives a restart', async () => {
    const { stores } = await launchSignedIn();

    const { store } = await launchStore({ stores });

    expect(store.getSession().employeeId).toBe(EMPLOYEE_ID);
  });

  it('does not survive a reinstall that kept the keychain', async () => {
    const { stores } = await launchSignedIn();

    const { store } = await launchStore({ stores: { keychain: stores.keychain } });

    expect(store.getSession().employeeId).toBeNull();
  });

  it('starts signed out when the keychain entry is unreadable', async () => {
    const { stores } = await launchSignedIn();
    stores.keychain.set(TOKENS_KEY, '{');

    const { store } = await launchStore({ stores });

    expect(store.getSession().employeeId).toBeNull();
  });

  it('revokes the refresh token at sign-out', async () => {
    const { server, store } = await launchSignedIn();

    await store.signOut();

    await waitFor(() =>
      expect(server.getRequests('POST /auth/logout')[0].body).toEqual({
        refreshToken: 'refresh-1',
      }),
    );
  });

  it('deletes the tokens at sign-out when the server is unreachable', async () => {
    const { store, stores } = await launchSignedIn({
      routes: { 'POST /auth/logout': failWithNetworkError },
    });

    await store.signOut();

    expect(stores.keychain.has(TOKENS_KEY)).toBe(false);
  });

  it('keeps other stored data, such as drafts, when it expires', async () => {
    const { store, stores } = await launchSignedIn({
      routes: { 'GET /items': UNAUTHENTICATED, 'POST /auth/refresh': UNAUTHENTICATED },
    });
    stores.storage.set('drafts', 'draft');

    await Promise.allSettled([store.getSession().api.get('/items')]);

    await waitFor(() => expect(store.getSession().hasExpired).toBe(true));
    expect(stores.storage.get('drafts')).toBe('draft');
  });

  it('reports a network failure with the employee id', async () => {
    const { platform, store } = await launchSignedIn({
      routes: { 'GET /items': failWithNetworkError },
    });

    await Promise.allSettled([
      fetchQuery(store, 'items', {}, () => store.getSession().api.get('/items')),
    ]);

    expect(platform.controls.state).toMatchObject({
      crashEmployeeId: EMPLOYEE_ID,
      recordedErrors: [{ kind: 'network' }],
    });
  });
});

describe('query persistence', () => {
  it('restores only the queries that opt in', async () => {
    const { store, stores } = await launchSignedIn();
    await fetchQuery(store, 'payslips');
    await fetchQuery(store, 'leave', { persist: true });
    await waitUntilStored(stores, 'leave');

    const { store: restarted } = await launchStore({ stores });

    expect(getCachedData(restarted, 'leave')).toBeDefined();
    expect(getCachedData(restarted, 'payslips')).toBeUndefined();
  });

  it('stores only what the persist function returns', async () => {
    const { store, stores } = await launchSignedIn();

    await fetchQuery(store, 'home', { persist: ({ name }) => ({ name }) });

    await waitUntilStored(stores, 'home');
    expect(stores.storage.get(QUERY_CACHE_KEY)).not.toContain('261540');
  });

  it.each([
    ['keeps', 'a failed refresh', failWithNetworkError, true],
    ['drops', 'a 403', respondWith(403, { code: 'access_denied' }), false],
  ])('%s the stored copy after %s', async (_, __, handler, expected) => {
    const { store, stores } = await launchSignedIn({ routes: { 'GET /items': handler } });
    await fetchQuery(store, 'leave', { persist: true });
    await Promise.allSettled([
      fetchQuery(store, 'leave', { persist: true }, () => store.getSession().api.get('/items')),
    ]);
    await fetchQuery(store, 'marker', { persist: true });

    await waitUntilStored(stores, 'marker');

    expect(stores.storage.get(QUERY_CACHE_KEY).includes('leave')).toBe(expected);
  });

  it('writes no pay to storage while restoring it from the keychain', async () => {
    const { store, stores } = await launchSignedIn();
    await fetchQuery(store, 'home', { persist: true }, () => ({ summary: {} }));
    await waitUntilStored(stores, 'home');
    const pay = { employeeId: EMPLOYEE_ID, lastPay: { netMinor: 261540 } };
    stores.keychain.set(PAY_CACHE_KEY, JSON.stringify(pay));

    const { store: restarted } = await launchStore({ stores });
    await flushUpdates();

    expect(getCachedData(restarted, 'home').summary.payslips).toEqual(pay.lastPay);
    expect(stores.storage.get(QUERY_CACHE_KEY)).not.toContain('261540');
  });

  it('writes nothing for a query that is not stored', async () => {
    const { store, stores } = await launchSignedIn();

    await fetchQuery(store, 'cases');
    await flushUpdates();

    expect(stores.storage.has(QUERY_CACHE_KEY)).toBe(false);
  });

  it('stores only the first pages of a long list', async () => {
    const { store, stores } = await launchSignedIn();
    const pages = Array.from({ length: MAX_STORED_PAGE_COUNT + 1 }, () => ({ items: [] }));
    await fetchQuery(store, 'people', { persist: true }, () => ({
      pages,
      pageParams: [...pages.keys()],
    }));
    await waitUntilStored(stores, 'people');

    const { store: restarted } = await launchStore({ stores });

    expect(getCachedData(restarted, 'people').pages).toHaveLength(MAX_STORED_PAGE_COUNT);
  });

  it('leaves out the largest query when the total is too long', async () => {
    const { store, stores } = await launchSignedIn();
    await fetchQuery(store, 'large', { persist: true }, () => 'x'.repeat(MAX_STORED_LENGTH * 0.7));
    await fetchQuery(store, 'small', { persist: true }, () => 'x'.repeat(MAX_STORED_LENGTH * 0.4));

    await waitUntilStored(stores, 'small');

    expect(stores.storage.get(QUERY_CACHE_KEY).includes('large')).toBe(false);
  });

  it('does not restore the queries of another employee', async () => {
    const { store, stores } = await launchSignedIn();
    await fetchQuery(store, 'leave', { persist: true });
    await waitUntilStored(stores, 'leave');
    stores.keychain.set(
      TOKENS_KEY,
      JSON.stringify(buildTokens({ employeeId: 'another-employee' })),
    );

    const { store: restarted } = await launchStore({ stores });

    expect(getCachedData(restarted, 'leave')).toBeUndefined();
  });

  it('deletes the stored queries at sign-out', async () => {
    const { store, stores } = await launchSignedIn();
    await fetchQuery(store, 'leave', { persist: true });
    await waitUntilStored(stores, 'leave');

    await store.signOut();

    expect(stores.storage.has(QUERY_CACHE_KEY)).toBe(false);
  });
});
