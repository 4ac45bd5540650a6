// Holds the route of each deep link until it has been opened. It is used above the session,
// so a link received while signed out opens after sign-in.
import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { parseLink } from './parseLink';
import { signedInRoutes, signedOutRoutes } from './routes';

const ALL_ROUTES = [...signedInRoutes, ...signedOutRoutes];

export const useDeepLinks = () => {
  const [pendingRoutes, setPendingRoutes] = useState([]);

  useEffect(() => {
    const handleUrl = url => {
      const route = url && parseLink(url, ALL_ROUTES);
      if (route) {
        setPendingRoutes(routes => [...routes, route]);
      }
    };
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', event => handleUrl(event.url));
    return () => subscription.remove();
  }, []);

  const onRouteOpened = useCallback(
    openedRoute => setPendingRoutes(routes => routes.filter(route => route !== openedRoute)),
    [],
  );
  return { pendingRoutes, onRouteOpened };
};
