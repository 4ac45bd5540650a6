// A phone is a browser context with its own keychain, storage and connection.
import { INSTALL_MARKER_KEY, TOKENS_KEY } from '../../src/services/tokenStore';
import { fetchTokens } from './api';
import { previewUrl } from './settings';

const API_PATTERN = `${previewUrl}/api/**`;

/** Returns the preview's localStorage for a phone on which `employee`, if any, has signed in. */
export const buildStorageState = async (employee, settings = {}) => {
  const values = {
    [`app.storage.${INSTALL_MARKER_KEY}`]: 'true',
    ...(employee && {
      [`app.keychain.${TOKENS_KEY}`]: JSON.stringify(await fetchTokens(employee)),
    }),
    ...Object.fromEntries(
      Object.entries(settings).map(([name, value]) => [`preview.${name}`, value]),
    ),
  };
  const entries = Object.entries(values).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: previewUrl, localStorage: entries }] };
};

/** Launches the app from a path ('/open/holidays') or from a link in a mail. */
export const openLink = async (page, link) => {
  const { pathname, search, hash } = new URL(link, previewUrl);
  // A navigation that changes only the fragment would not restart the app.
  await page.goto('about:blank');
  await page.goto(pathname + search + hash);
};

/** Resolves once the app's next websocket is ready. An earlier change would reach no screen live. */
export const waitForLiveUpdates = page =>
  new Promise(resolve => page.on('websocket', socket => socket.once('framereceived', resolve)));

export const relaunchApp = page => openLink(page, '/');

const abortRequest = route => route.abort('internetdisconnected');

/** Cuts off the API only, so that the app can be relaunched offline as an installed one can. */
export const setOffline = async (page, isOffline) => {
  await (isOffline
    ? page.route(API_PATTERN, abortRequest)
    : page.unroute(API_PATTERN, abortRequest));
  await page.evaluate(value => {
    localStorage.setItem('preview.isOffline', value);
    window.dispatchEvent(new window.StorageEvent('storage', { key: 'preview.isOffline' }));
  }, String(isOffline));
};

const routeApi = (page, path, handleRoute) =>
  page.route(({ pathname }) => pathname === `/api${path}`, handleRoute);

/** Leaves requests to an API path unanswered, which keeps a screen in its loading state. */
export const stallRequests = (page, path) => routeApi(page, path, () => {});

/** Answers requests to an API path with an error until `page.unrouteAll()`. */
export const failRequests = (page, path, status = 500, code = 'internal') =>
  routeApi(page, path, route => route.fulfill({ status, json: { code, message: code } }));

/** Lets the first POST to an API path commit and drops its response. Returns a live `postCount`. */
export const dropFirstPostResponse = async (page, path) => {
  const counter = { postCount: 0 };
  await routeApi(page, path, async route => {
    if (route.request().method() === 'POST' && ++counter.postCount === 1) {
      await route.fetch();
      return route.abort();
    }
    return route.fallback();
  });
  return counter;
};
