// The two API clients: a public one with no access to tokens, and one bound to an employee.
import { ApiError } from './ApiError';
import { refreshTokens } from './auth.service';

/**
 * Methods resolve to the response body and reject with an ApiError.
 * @typedef {ReturnType<typeof createPublicApiClient>} ApiClient
 */
export const createPublicApiClient = ({ sendRequest, sendUpload, resolveUrl }) => ({
  get: (path, { params } = {}) => sendRequest({ method: 'GET', path, params }),
  post: (path, body, { params, timeoutMs } = {}) =>
    sendRequest({ method: 'POST', path, body, params, timeoutMs }),
  put: (path, body, { params } = {}) => sendRequest({ method: 'PUT', path, body, params }),
  patch: (path, body) => sendRequest({ method: 'PATCH', path, body }),
  delete: (path, { params } = {}) => sendRequest({ method: 'DELETE', path, params }),
  /** `options` is `{ method?, fields?, files: [{ fieldName, uri, type }], onProgress? }`. */
  upload: (path, options) => sendUpload({ ...options, path }),
  resolveUrl,
});

/**
 * Adds the bearer token of `employeeId`, and refreshes it once after a 401. The client stops
 * working when that employee's session ends, so late work is never sent under another account.
 */
export const createApiClient = ({ transport, tokenStore, employeeId, onSessionExpired }) => {
  const publicApi = createPublicApiClient(transport);
  let pendingRefresh = null;

  const getTokens = () => {
    const tokens = tokenStore.getTokens();
    if (tokens?.employeeId !== employeeId) {
      throw new ApiError({ status: 401, code: 'unauthenticated' });
    }
    return tokens;
  };

  // A sign-out or a new sign-in during a request makes the token that it used obsolete.
  const isCurrent = accessToken => tokenStore.getTokens()?.accessToken === accessToken;

  const expireIfRefused = (error, accessToken) => {
    if (error.status === 401 && isCurrent(accessToken)) {
      onSessionExpired();
    }
    throw error;
  };

  const rotateTokens = async tokens => {
    const nextTokens = await refreshTokens(publicApi, tokens).catch(error =>
      expireIfRefused(error, tokens.accessToken),
    );
    if (isCurrent(tokens.accessToken)) {
      await tokenStore.saveTokens(nextTokens);
    }
  };

  /** Resolves to a replacement for `rejectedToken`. Concurrent callers share one request. */
  const refreshAccessToken = async rejectedToken => {
    const tokens = getTokens();
    if (tokens.accessToken === rejectedToken) {
      pendingRefresh ??= rotateTokens(tokens).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return getTokens().accessToken;
  };

  const withAuthorization = send => async request => {
    const sendWithToken = token =>
      send({ ...request, headers: { Authorization: `Bearer ${token}` } });
    const { accessToken } = getTokens();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
    }
    const nextToken = await refreshAccessToken(accessToken);
    return sendWithToken(nextToken).catch(error => expireIfRefused(error, nextToken));
  };

  return {
    ...createPublicApiClient({
      sendRequest: withAuthorization(transport.sendRequest),
      sendUpload: withAuthorization(transport.sendUpload),
      resolveUrl: transport.resolveUrl,
    }),
    getAccessToken: () => getTokens().accessToken,
    refreshAccessToken,
  };
};
