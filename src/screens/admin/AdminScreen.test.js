import { screen } from '@testing-library/react-native';

import { buildHome, enterText, pressControl, renderRoute, respondWith } from '../../testing';
import {
  buildAdminHome,
  buildCompanySettings,
  buildEmployeeSummary,
} from '../../testing/employeeBuilders';

const BRANDING = { name: 'Fernhill Foods', primaryColor: '#0A7F5A', accentColor: '#F2A33A' };

const renderTab = (tab, routes, home = buildAdminHome()) =>
  renderRoute('Admin', {
    params: { tab },
    home,
    routes: {
      'GET /employees': {
        items: [buildEmployeeSummary()],
        counts: { active: 44, invited: 3, left: 1 },
      },
      'GET /company/branding': BRANDING,
      'GET /company/settings': buildCompanySettings(),
      ...routes,
    },
  });

afterEach(() => jest.restoreAllMocks());

it('denies access to a manager', async () => {
  await renderTab('people', {}, buildHome({ employee: { role: 'manager' } }));

  expect(screen.getByText('Access denied')).toBeOnTheScreen();
});

it('explains a link to the tab of a switched-off module', async () => {
  await renderTab('allowances', {}, buildAdminHome({ modules: [] }));

  expect(screen.getByText('Not available for your company')).toBeOnTheScreen();
});

it('asks before a changed tab is left for another', async () => {
  await renderTab('branding');
  await enterText('Display name', 'Sunhaven');

  await pressControl('tab', 'Modules');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('People', () => {
  it('totals the counts of all statuses', async () => {
    await renderTab('people');

    expect(await screen.findByRole('tab', { name: 'All' })).toHaveTextContent('All48');
  });

  it('names the team of an employee', async () => {
    await renderTab('people');

    expect(await screen.findByText('Daniel’s team')).toBeOnTheScreen();
  });
});

describe('Modules', () => {
  it('keeps a module on when switching it off fails', async () => {
    await renderTab('modules', {
      'PUT /company/modules/leave': respondWith(500, { code: 'internal' }),
    });

    await pressControl('switch', 'Holidays');

    await screen.findByText(/went wrong on our side/);
    expect(screen.getByRole('switch', { name: 'Holidays' })).toBeChecked();
  });
});

describe('Branding', () => {
  it('switches to black text on a light primary colour', async () => {
    await renderTab('branding');

    await enterText('Primary colour', 'ffd45c');

    expect(screen.getByText('Black text on primary')).toBeOnTheScreen();
  });

  it('keeps the last valid colour in the preview while one is half typed', async () => {
    await renderTab('branding');
    await enterText('Primary colour', '#1E3A6E');

    await enterText('Primary colour', '#1E3');

    expect(screen.getByTestId('brand-preview', { includeHiddenElements: true })).toHaveStyle({
      backgroundColor: '#1E3A6E',
    });
  });

  it('refuses to save a three-digit colour', async () => {
    await renderTab('branding');
    await enterText('Accent colour', '#F00');

    await pressControl('button', 'Save branding');

    expect(screen.getByText('Use six digits, like #0A7F5A.')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('replaces cached settings with newer ones', async () => {
    let settings = buildCompanySettings();
    await renderTab('settings', {
      'GET /company/settings': () => settings,
    });
    await screen.findByDisplayValue('25');
    await pressControl('tab', 'Modules');
    settings = buildCompanySettings({ defaultEntitledDays: 30 });
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

    await pressControl('tab', 'Settings');

    expect(await screen.findByDisplayValue('30')).toBeOnTheScreen();
  });

  it('applies a new default allowance from next year unless told otherwise', async () => {
    const { server } = await renderTab('settings', {
      'PUT /company/settings': buildCompanySettings(),
    });
    await enterText('Default allowance, in days a year', '27,5');

    await pressControl('button', 'Save settings');

    expect(server.getRequests('PUT /company/settings')[0].body).toMatchObject({
      defaultEntitledDays: 27.5,
      defaultAppliesFrom: 'next_year',
    });
  });

  it('explains why the leave year is fixed', async () => {
    await renderTab('settings');

    expect(await screen.findByText(/^The holiday year is fixed/)).toBeOnTheScreen();
  });
});
