// Maps a deep link to a route. `/open/<path>` matches a route's `path`, and `/link/<name>#<code>`
// (from a mail) its `mailLink`. The origin is ignored: the OS only delivers the app's own links.
import { getStateFromPath } from '@react-navigation/native';

const MAIL_LINK_PATTERN = /\/link\/([\w-]+)\/?(?:\?[^#]*)?#([\w-]+)$/;
const SCREEN_LINK_PATTERN = /\/open\/([^#]*)/;

const matchMailLink = (routes, linkName, code) => {
  const route = routes.find(({ mailLink }) => mailLink === linkName);
  return route ? { name: route.name, params: { code } } : null;
};

const matchScreenPath = (routes, path) => {
  const linkedRoutes = routes.filter(route => route.path !== undefined);
  const screens = Object.fromEntries(linkedRoutes.map(route => [route.name, route.path]));
  const route = getStateFromPath(path, { screens })?.routes[0];
  return route && route.name in screens ? { name: route.name, params: route.params } : null;
};

/** Returns `{ name, params }`, or null if `url` names none of `routes`. */
export const parseLink = (url, routes) => {
  const mailLinkMatch = MAIL_LINK_PATTERN.exec(url);
  if (mailLinkMatch) {
    return matchMailLink(routes, mailLinkMatch[1], mailLinkMatch[2]);
  }
  const screenLinkMatch = SCREEN_LINK_PATTERN.exec(url);
  return screenLinkMatch && matchScreenPath(routes, screenLinkMatch[1]);
};
