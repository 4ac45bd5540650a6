// Answers the app's HTTP requests from a table of routes, through an axios adapter.
import axios, { AxiosError } from 'axios';

class StubResponse {
  constructor(status, body) {
    Object.assign(this, { status, body });
  }
}

/** A response with a status other than 200. */
export const respondWith = (status, body) => new StubResponse(status, body);

export const failWithNetworkError = () =>
  Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));

export const failWithTimeout = () =>
  Promise.reject(new AxiosError('timeout exceeded', 'ETIMEDOUT'));

export const neverRespond = () => new Promise(() => {});

/**
 * @param {object} routes Maps `'METHOD /path'` to a body, a `respondWith` result, or a function of
 *   `{ body, params, headers }` that returns either. Any other request gets 501.
 */
const createStubServer = (routes = {}) => {
  const handlers = new Map(Object.entries(routes));
  const requests = [];

  const adapter = async config => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      params: config.params ?? {},
      headers: config.headers.toJSON(),
    };
    requests.push(request);

    const handler = handlers.get(request.route) ?? respondWith(501, { code: 'route_not_stubbed' });
    const result = await (typeof handler === 'function' ? handler(request) : handler);
    const { status, body } = result instanceof StubResponse ? result : respondWith(200, result);
    return { status, data: JSON.stringify(body) ?? '', headers: {}, config };
  };

  return {
    adapter,
    setRoute: (route, handler) => handlers.set(route, handler),
    /** Returns the requests to `route`, or all requests. */
    getRequests: route => requests.filter(request => !route || request.route === route),
  };
};

/** Creates a stub server that answers every API client created from now on. */
export const installStubServer = routes => {
  const server = createStubServer(routes);
  axios.defaults.adapter = server.adapter;
  return server;
};
