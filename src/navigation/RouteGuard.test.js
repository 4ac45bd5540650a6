import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildHome, failWithTimeout, pressButton, renderInApp } from '../testing';

const renderGuarded = (route, options) => renderInApp(<Text>Content</Text>, { route, ...options });

it('shows the screen to a role that its module allows', async () => {
  await renderGuarded(
    { module: 'approvals' },
    { home: buildHome({ employee: { role: 'manager' } }) },
  );

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});

it('names the company and the module that is switched off', async () => {
  await renderGuarded({ module: 'leave' }, { home: buildHome({ modules: [] }) });

  expect(await screen.findByText('Not available for your company')).toBeOnTheScreen();
  expect(screen.getByText(/Fernhill Foods has switched off Holidays/)).toBeOnTheScreen();
});

it.each([
  { module: 'approvals' },
  { roles: ['hr_admin'] },
  { module: 'leave', roles: ['hr_admin'] },
])('denies an employee the route %j', async route => {
  await renderGuarded(route);

  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
  expect(screen.queryByText('Content')).toBeNull();
});

it('shows the screen once a retry has loaded Home', async () => {
  const { server } = await renderGuarded(
    { module: 'leave' },
    { routes: { 'GET /home': failWithTimeout } },
  );
  server.setRoute('GET /home', buildHome());

  await pressButton('Retry');

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});
