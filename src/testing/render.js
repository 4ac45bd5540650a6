// Renders the app with its production providers, the fake platform and a stub server.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useState } from 'react';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import App from '../App';
import { AppProviders } from '../AppProviders';
import { RootNavigator } from '../navigation/RootNavigator';
import { RouteFrame } from '../navigation/RouteFrame';
import { INSTALL_MARKER_KEY, TOKENS_KEY } from '../services/tokenStore';
import { buildHome, buildTokens } from './builders';
import { createFakePlatform } from './createFakePlatform';
import { installStubServer } from './stubServer';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const Stack = createNativeStackNavigator();

/** Lets pending stub responses and the query updates that follow them render. */
export const flushUpdates = async () => {
  for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
    await act(() => new Promise(resolve => setTimeout(resolve)));
  }
};

const renderWithStubs = async (
  createElement,
  { platform = createFakePlatform(), isSignedIn = true, home = buildHome(), routes } = {},
) => {
  if (isSignedIn) {
    const tokens = buildTokens({ employeeId: home.employee.id });
    await platform.storage.setItem(INSTALL_MARKER_KEY, 'true');
    await platform.keychain.setItem(TOKENS_KEY, JSON.stringify(tokens));
  }
  const server = installStubServer({ 'GET /home': home, ...routes });
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      {createElement(platform)}
    </SafeAreaProvider>,
  );
  await flushUpdates();
  return { platform, server };
};

/**
 * Launches the app, from the deep link `url` if given. Every helper here takes the options
 * `{ platform, isSignedIn, home, routes }` and resolves to `{ platform, server }`.
 */
export const renderApp = ({ url = null, ...options } = {}) => {
  Linking.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(url);
  return renderWithStubs(platform => <App platform={platform} />, options);
};

/** Delivers a deep link to the app that `renderApp` launched. */
export const openLink = async url => {
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
  await flushUpdates();
};

const AppAtRoute = ({ platform, route }) => {
  const [pendingRoutes, setPendingRoutes] = useState([route]);
  return (
    <AppProviders platform={platform}>
      <RootNavigator pendingRoutes={pendingRoutes} onRouteOpened={() => setPendingRoutes([])} />
    </AppProviders>
  );
};

/** Opens the route `name` above the initial screen. */
export const renderRoute = (name, { params, ...options } = {}) =>
  renderWithStubs(platform => <AppAtRoute platform={platform} route={{ name, params }} />, options);

/** Renders `element` as the only screen. `route` may hold the guards `module` and `roles`. */
export const renderInApp = (element, { route = {}, ...options } = {}) =>
  renderWithStubs(
    platform => (
      <AppProviders platform={platform}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">
              {() => <RouteFrame route={route}>{element}</RouteFrame>}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    ),
    options,
  );
