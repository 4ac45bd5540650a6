import { screen, waitFor } from '@testing-library/react-native';

import { QUERY_CACHE_KEY } from './context/queryPersistence';
import {
  buildHome,
  buildTokens,
  createFakePlatform,
  enterText,
  neverRespond,
  pressButton,
  renderApp,
  renderInApp,
} from './testing';
import { useAppTheme } from './theme';

const storeHome = async home => {
  const { platform } = await renderApp({ home });
  const { stores } = platform.controls;
  await waitFor(() => expect(stores.storage.get(QUERY_CACHE_KEY)).toContain(home.company.name));
  screen.unmount();
  return stores;
};

it('shows the cached brand on the first frame after a relaunch', async () => {
  const stores = await storeHome(buildHome({ company: { primaryColor: '#123456' } }));
  const renderedColors = [];
  const ColorProbe = () => {
    renderedColors.push(useAppTheme().colors.primary);
    return null;
  };

  await renderInApp(<ColorProbe />, {
    platform: createFakePlatform({ stores }),
    routes: { 'GET /home': neverRespond },
  });

  expect(renderedColors[0]).toBe('#123456');
});

it('requests Home once at a relaunch, although the cached copy is recent', async () => {
  const stores = await storeHome(buildHome());

  const { server } = await renderApp({ platform: createFakePlatform({ stores }) });

  expect(server.getRequests('GET /home')).toHaveLength(1);
});

it('keeps the pay summary of Home out of storage', async () => {
  const payslips = { netMinor: 987654321, currency: 'GBP', payDate: '2026-12-31' };
  const stores = await storeHome(buildHome({ summary: { payslips } }));

  expect([...stores.storage.values()].join()).not.toContain('987654321');
});

it("prefers the employee's language to the device's", async () => {
  await renderApp({
    url: 'staffnook://open/unknown',
    home: buildHome({ employee: { locale: 'de' } }),
  });

  expect(await screen.findByText('Nicht gefunden')).toBeOnTheScreen();
});

it('opens a link received while signed out after sign-in', async () => {
  await renderApp({
    url: 'staffnook://open/profile',
    isSignedIn: false,
    routes: { 'POST /auth/login': buildTokens() },
  });

  await enterText('Work email', 'maya@fernhill.example');
  await enterText('Password', 'correct horse');
  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});
