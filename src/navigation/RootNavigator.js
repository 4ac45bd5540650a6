// The app's one stack: the signed-in routes or the signed-out routes.
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';

import { useSession } from '../context/SessionContext';
import { createNavigationTheme, useAppTheme } from '../theme';
import { RouteFrame } from './RouteFrame';
import { signedInRoutes, signedOutRoutes } from './routes';
import { getScreenOptions } from './screenOptions';

const Stack = createNativeStackNavigator();

export const RootNavigator = ({ pendingRoutes, onRouteOpened }) => {
  const { isSignedIn } = useSession();
  const containerRef = useNavigationContainerRef();
  const appTheme = useAppTheme();
  const theme = useMemo(() => createNavigationTheme(appTheme), [appTheme]);
  const [isReady, setIsReady] = useState(false);
  const routes = isSignedIn ? signedInRoutes : signedOutRoutes;
  const routeToOpen = pendingRoutes.find(({ name }) => routes.some(route => route.name === name));

  useEffect(() => {
    if (isReady && routeToOpen) {
      containerRef.navigate(routeToOpen.name, routeToOpen.params);
      onRouteOpened(routeToOpen);
    }
  }, [isReady, routeToOpen, containerRef, onRouteOpened]);

  return (
    <NavigationContainer ref={containerRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator>
        {routes.map(route => (
          <Stack.Screen
            key={route.name}
            name={route.name}
            getComponent={route.getComponent}
            options={getScreenOptions(route, appTheme.isMotionReduced)}
            initialParams={route.initialParams}
            layout={({ children }) => <RouteFrame route={route}>{children}</RouteFrame>}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
