import { buildTokens, EMPLOYEE_ID } from '../testing/builders';
import { createFakePlatform } from '../testing/createFakePlatform';
import {
  failWithNetworkError,
  failWithTimeout,
  installStubServer,
  neverRespond,
  respondWith,
} from '../testing/stubServer';
import { createApiClient, createPublicApiClient } from './apiClient';
import { createTokenStore, TOKENS_KEY } from './tokenStore';
import { createTransport, REQUEST_TIMEOUT_MS } from './transport';

const UNAUTHENTICATED = respondWith(401, { code: 'unauthenticated' });
const ROTATED_TOKENS = buildTokens({ accessToken: 'access-2', refreshToken: 'refresh-2' });

const requireRotatedToken = ({ headers }) =>
  headers.Authorization === 'Bearer access-2' ? { isOk: true } : UNAUTHENTICATED;

const setUpClient = async routes => {
  const platform = createFakePlatform();
  const server = installStubServer({
    'GET /items': requireRotatedToken,
    'POST /auth/refresh': ROTATED_TOKENS,
    ...routes,
  });
  const tokenStore = createTokenStore(platform);
  await tokenStore.saveTokens(buildTokens());
  const transport = createTransport({
    apiUrl: platform.config.apiUrl,
    uploads: platform.uploads,
    isOnline: () => platform.controls.state.isOnline,
  });
  const onSessionExpired = jest.fn();
  const api = createApiClient({ transport, tokenStore, employeeId: EMPLOYEE_ID, onSessionExpired });
  return { api, onSessionExpired, platform, server, tokenStore, transport };
};

describe('errors', () => {
  it('carries the status, code, fields and params of a refusal', async () => {
    const body = { code: 'validation_failed', fields: { note: 'too_long' }, params: { max: '5' } };
    const { api } = await setUpClient({ 'POST /items': respondWith(422, body) });

    await expect(api.post('/items', {})).rejects.toMatchObject({ status: 422, ...body });
  });

  it('reports a 5xx without an error body as service_unavailable', async () => {
    const { api } = await setUpClient({ 'GET /items': respondWith(502) });

    await expect(api.get('/items')).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  it.each([
    ['network', failWithNetworkError],
    ['timeout', failWithTimeout],
  ])('reports a missing response as kind %s', async (kind, handler) => {
    const { api } = await setUpClient({ 'GET /items': handler });

    await expect(api.get('/items')).rejects.toMatchObject({ kind, isConnectionError: true });
  });

  it('fails without a request while offline', async () => {
    const { api, platform, server } = await setUpClient();
    platform.controls.setOnline(false);

    await expect(api.post('/items', {})).rejects.toMatchObject({ code: 'offline' });
    expect(server.getRequests()).toEqual([]);
  });
});

describe('token refresh', () => {
  it('answers five concurrent 401s with one refresh and five successes', async () => {
    const { api, server } = await setUpClient();

    const results = await Promise.all(Array.from({ length: 5 }, () => api.get('/items')));

    expect(results).toEqual(Array(5).fill({ isOk: true }));
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('does not refresh again for a token that was already replaced', async () => {
    const { api, server } = await setUpClient();
    await api.get('/items');

    await expect(api.refreshAccessToken('access-1')).resolves.toBe('access-2');
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('stores the rotated tokens in the keychain', async () => {
    const { api, platform } = await setUpClient();

    await api.get('/items');

    expect(JSON.parse(await platform.keychain.getItem(TOKENS_KEY))).toEqual(ROTATED_TOKENS);
  });

  it('retries a request only once', async () => {
    const { api, server } = await setUpClient({ 'GET /items': UNAUTHENTICATED });

    await expect(api.get('/items')).rejects.toMatchObject({ status: 401 });
    expect(server.getRequests('GET /items')).toHaveLength(2);
  });

  it('expires the session when the refreshed token is refused too', async () => {
    const { api, onSessionExpired } = await setUpClient({ 'GET /items': UNAUTHENTICATED });

    await Promise.allSettled([api.get('/items')]);

    expect(onSessionExpired).toHaveBeenCalledTimes(1);
  });

  it('expires the session when the refresh token is refused', async () => {
    const { api, onSessionExpired } = await setUpClient({ 'POST /auth/refresh': UNAUTHENTICATED });

    await Promise.allSettled([api.get('/items'), api.get('/items')]);

    expect(onSessionExpired).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['times out', failWithTimeout],
    ['gets 503', respondWith(503)],
  ])('keeps the session when the refresh %s', async (_, handler) => {
    const { api, onSessionExpired, server } = await setUpClient({ 'POST /auth/refresh': handler });
    await Promise.allSettled([api.get('/items')]);
    server.setRoute('POST /auth/refresh', ROTATED_TOKENS);

    await expect(api.get('/items')).resolves.toEqual({ isOk: true });
    expect(onSessionExpired).not.toHaveBeenCalled();
  });

  it('discards a refresh that finishes after sign-out', async () => {
    const { api, server, tokenStore } = await setUpClient();
    server.setRoute('POST /auth/refresh', () =>
      tokenStore.clearTokens().then(() => ROTATED_TOKENS),
    );

    await expect(api.get('/items')).rejects.toMatchObject({ status: 401 });
    expect(tokenStore.getTokens()).toBeNull();
  });
});

it('sends nothing once another employee has signed in', async () => {
  const { api, server, tokenStore } = await setUpClient();
  await tokenStore.saveTokens(buildTokens({ employeeId: 'another-employee' }));

  await expect(api.post('/items', {})).rejects.toMatchObject({ status: 401 });
  expect(server.getRequests()).toEqual([]);
});

it('sends no Authorization header from the public client', async () => {
  const { server, transport } = await setUpClient({ 'POST /items': {} });

  await createPublicApiClient(transport).post('/items', {});

  expect(server.getRequests()[0].headers).not.toHaveProperty('Authorization');
});

describe('upload', () => {
  afterEach(() => jest.useRealTimers());

  it('refreshes the token after a 401', async () => {
    const { api, platform } = await setUpClient();
    platform.controls.queueUploadResponse(UNAUTHENTICATED);
    platform.controls.queueUploadResponse(({ headers }) => ({ body: headers }));

    await expect(api.upload('/files', { files: [] })).resolves.toEqual({
      Authorization: 'Bearer access-2',
    });
  });

  it('treats a 200 that is not JSON as a network error', async () => {
    const { api, platform } = await setUpClient();
    platform.controls.queueUploadResponse({ body: '<html>Hotel Wi-Fi</html>' });

    await expect(api.upload('/files', { files: [] })).rejects.toMatchObject({ kind: 'network' });
  });

  it('times out without progress', async () => {
    jest.useFakeTimers();
    const { api, platform } = await setUpClient();
    platform.controls.queueUploadResponse(neverRespond);

    const result = api.upload('/files', { files: [] }).catch(error => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await result).toMatchObject({ kind: 'timeout' });
  });

  it('outlasts the timeout while it makes progress', async () => {
    jest.useFakeTimers();
    const { api, platform } = await setUpClient();
    platform.controls.queueUploadResponse(async ({ onProgress }) => {
      for (const sentBytes of [1, 2, 3]) {
        await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
        onProgress(sentBytes, 3);
      }
      return { body: { id: 'file-1' } };
    });

    await expect(api.upload('/files', { files: [] })).resolves.toEqual({ id: 'file-1' });
  });
});
