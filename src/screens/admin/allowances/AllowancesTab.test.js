import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { enterText, pressButton, respondWith } from '../../../testing';
import { buildAllowanceDetail, RAVI, renderAsHrAdmin } from '../../../testing/allowanceBuilders';
import { buildLeaveBalance } from '../../../testing/leaveBuilders';

const listAllowances = ({ params: { yearStart, search } }) => ({
  items: search
    ? []
    : [
        {
          ...RAVI,
          balance: buildLeaveBalance({
            yearStart,
            remainingDays: yearStart === '2028-01-01' ? 20 : 7.5,
          }),
        },
      ],
});

const renderTab = routes =>
  renderAsHrAdmin('Admin', { tab: 'allowances' }, { 'GET /allowances': listAllowances, ...routes });

it('shows the days left in the current leave year', async () => {
  await renderTab();

  expect(await screen.findByRole('button', { name: /Ravi Shah/ })).toHaveTextContent(/7\.5 left/);
});

it('opens an employee in the selected leave year', async () => {
  const server = await renderTab({ 'GET /allowances/employee-ravi': buildAllowanceDetail() });

  fireEvent.press(await screen.findByRole('tab', { name: '2028' }));
  await pressButton(/20 left/);

  expect(server.getRequests('GET /allowances/employee-ravi')[0].params).toEqual({
    yearStart: '2028-01-01',
  });
});

it('replaces the rows when a search matches nobody', async () => {
  await renderTab();
  await screen.findByText('Ravi Shah');

  await enterText(/^Search/, 'zz');

  expect(await screen.findByRole('heading', { name: /No/ })).toBeOnTheScreen();
});

it('keeps the year switch when the list fails to load', async () => {
  await renderTab({ 'GET /allowances': respondWith(500, { code: 'internal' }) });

  await screen.findByText('We couldn’t load the allowances');

  expect(screen.getByRole('tab', { name: '2026' })).toBeOnTheScreen();
});

it('opens the link to the chosen export', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderTab({
    'POST /allowance-exports': ({ params }) => ({ url: `https://files.example/${params.content}` }),
  });

  await pressButton('Export');
  fireEvent.press(screen.getByRole('radio', { name: 'Time off' }));
  await pressButton('Download');

  expect(openUrl).toHaveBeenCalledWith('https://files.example/leave');
});
