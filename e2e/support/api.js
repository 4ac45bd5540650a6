// Calls the API directly, to arrange a test or to check what the server stored.
import { apiUrl } from './settings';

const sendRequest = async (method, path, body, accessToken) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(apiUrl + path, {
    method,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const hasJson = response.headers.get('Content-Type')?.includes('json');
  const responseBody = await (hasJson ? response.json() : response.text());
  if (!response.ok) {
    const message = `${method} ${path} returned ${response.status}: ${JSON.stringify(responseBody)}`;
    throw Object.assign(new Error(message), { status: response.status, code: responseBody.code });
  }
  return responseBody;
};

export const fetchTokens = ({ email, password }) =>
  sendRequest('POST', '/auth/login', { email, password });

/** Each method resolves to the response body, or rejects with an error that has status and code. */
export const createApiClient = async employee => {
  const accessToken = employee && (await fetchTokens(employee)).accessToken;
  const bindMethod = method => (path, body) => sendRequest(method, path, body, accessToken);
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
};
