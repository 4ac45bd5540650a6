import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PAY_CACHE_KEY } from '../../../context/payPersistence';
import { QUERY_CACHE_KEY } from '../../../context/queryPersistence';
import {
  buildHome,
  createFakePlatform,
  EMPLOYEE_ID,
  failWithNetworkError,
  flushUpdates,
  pressButton,
  renderApp,
  renderRoute,
  respondWith,
} from '../../../testing';

const PAYSLIP = {
  id: 'p1',
  employeeId: EMPLOYEE_ID,
  payDate: '2026-12-31',
  periodStart: '2026-12-01',
  periodEnd: '2026-12-31',
  grossMinor: 345000,
  deductionsMinor: 83460,
  netMinor: 261540,
  currency: 'GBP',
  previous: { periodEnd: '2026-11-30', netMinor: 244790 },
  yearToDate: { payslipCount: 3, grossMinor: 985000, deductionsMinor: 233880, netMinor: 751120 },
};
const OWNER = { id: EMPLOYEE_ID, fullName: 'Maya Okafor' };
const HOME = buildHome({ modules: ['payslips'], summary: { payslips: PAYSLIP } });

const renderList = (items = [PAYSLIP], options) =>
  renderRoute('Payslips', { home: HOME, routes: { 'GET /payslips': { items } }, ...options });

const renderDetail = ({ routes, ...options } = {}) =>
  renderRoute('Payslip', {
    params: { id: 'p1' },
    home: HOME,
    routes: { 'GET /payslips/p1': { payslip: PAYSLIP, employee: OWNER }, ...routes },
    ...options,
  });

const readPayCache = async platform => JSON.parse(await platform.keychain.getItem(PAY_CACHE_KEY));

const waitForStoredHome = ({ storage }) =>
  waitFor(async () => expect(await storage.getItem(QUERY_CACHE_KEY)).toContain('Maya Okafor'), {
    timeout: 5000,
  });

const restartWithoutServer = platform => {
  screen.unmount();
  return {
    platform: createFakePlatform({ stores: platform.controls.stores }),
    routes: { 'GET /home': failWithNetworkError, 'GET /payslips': failWithNetworkError },
  };
};

it('shows the change from the previous month', async () => {
  await renderDetail();

  expect(screen.getByText('£167.50 more than November')).toBeOnTheScreen();
});

it('shows the year to date', async () => {
  await renderDetail();

  expect(screen.getByText('£7,511.20')).toBeOnTheScreen();
});

it('hides every amount and percentage', async () => {
  await renderDetail();

  await pressButton('Hide amounts');

  expect(screen.queryAllByText(/£\d|%/)).toEqual([]);
});

it('shows Access denied for a colleague’s payslip', async () => {
  await renderDetail({
    routes: { 'GET /payslips/p1': respondWith(403, { code: 'access_denied' }) },
  });

  expect(screen.getByText('Access denied')).toBeOnTheScreen();
});

it('lets an HR admin withdraw a payslip after a question', async () => {
  const { server } = await renderDetail({
    home: buildHome({ modules: ['payslips'], employee: { id: 'hr', role: 'hr_admin' } }),
    routes: { 'POST /payslips/p1/withdraw': respondWith(204) },
  });

  await pressButton('Withdraw payslip');
  await pressButton('Withdraw');

  expect(server.getRequests('POST /payslips/p1/withdraw')).toHaveLength(1);
});

it('explains an empty list', async () => {
  await renderList([]);

  expect(screen.getByText('No payslips yet')).toBeOnTheScreen();
});

it('hides the last pay on Home until it is tapped', async () => {
  await renderApp({ home: HOME });
  expect(screen.queryByText('£2,615.40')).toBeNull();

  await pressButton(/Last pay/);

  expect(screen.getByText('£2,615.40')).toBeOnTheScreen();
});

it('secures the window while Home shows the last pay', async () => {
  const { platform } = await renderApp({ home: HOME });
  const setSecure = jest.spyOn(platform.screenPrivacy, 'setSecure');

  await pressButton(/Last pay/);

  expect(setSecure).toHaveBeenLastCalledWith(true);
});

describe('offline copy', () => {
  it('writes no pay amount to AsyncStorage', async () => {
    const { platform } = await renderList();
    await waitForStoredHome(platform);

    const keys = await platform.storage.getAllKeys();
    const values = await Promise.all(keys.map(key => platform.storage.getItem(key)));

    expect(values.join()).not.toMatch(/Minor|261540|345000/);
  });

  it('keeps the latest 24 payslips in the keychain', async () => {
    const items = Array.from({ length: 30 }, (_, index) => ({ ...PAYSLIP, id: `p${index}` }));

    const { platform } = await renderList(items);

    expect((await readPayCache(platform)).payslips).toEqual(items.slice(0, 24));
  });

  it('shows the list after a restart without the server', async () => {
    const { platform } = await renderList();
    await waitForStoredHome(platform);

    await renderList([], restartWithoutServer(platform));

    expect(screen.getByRole('button', { name: /December 2026/ })).toHaveTextContent(/£2,615.40/);
  });

  it('ignores the payslips of another employee', async () => {
    const platform = createFakePlatform();
    const stored = { employeeId: 'other', payslips: [PAYSLIP] };
    await platform.keychain.setItem(PAY_CACHE_KEY, JSON.stringify(stored));

    await renderList([], { platform, routes: { 'GET /payslips': failWithNetworkError } });

    expect(screen.queryByText('December 2026')).toBeNull();
  });

  it('is deleted at sign-out', async () => {
    const { platform } = await renderApp({ home: HOME });
    expect(await readPayCache(platform)).not.toBeNull();

    await pressButton('Profile');
    await pressButton('Sign out');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await flushUpdates();

    expect(await readPayCache(platform)).toBeNull();
  });
});
