import { act, screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderRoute, respondWith } from '../../../testing';
import {
  buildClaim,
  buildClaimPage,
  buildExpensesHome,
  buildRejectedClaim,
} from '../../../testing/expenseBuilders';

const renderList = (claims, { totals, routes } = {}) =>
  renderRoute('Expenses', {
    home: buildExpensesHome(),
    routes: {
      'GET /expenses': buildClaimPage(claims, totals),
      'GET /expenses/claim-1': claims[0],
      ...routes,
    },
  });

it('offers a new claim when there are none', async () => {
  await renderList([]);

  expect(await screen.findByText('No claims yet – create one')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New claim' })).toBeOnTheScreen();
});

it('shows a total for each currency', async () => {
  const totals = [
    { currency: 'GBP', submittedMinor: 8640, approvedMinor: 0, paidMinor: 0 },
    { currency: 'JPY', submittedMinor: 0, approvedMinor: 1500, paidMinor: 0 },
  ];
  await renderList([buildClaim()], { totals });

  expect(await screen.findByText('£86.40')).toBeOnTheScreen();
  expect(screen.getByText('¥1,500')).toBeOnTheScreen();
});

it('shows the reason under a rejected claim', async () => {
  await renderList([buildRejectedClaim()]);

  expect(await screen.findByText('“Wrong date”')).toBeOnTheScreen();
});

it('filters the synced claims while offline', async () => {
  const draft = buildClaim({ id: 'claim-2', status: 'draft', description: 'Thermometer' });
  const { platform } = await renderList([buildClaim(), draft]);
  await screen.findByText('Thermometer');
  act(() => platform.controls.setOnline(false));

  await pressControl('radio', 'Draft');

  expect(screen.getByText('Thermometer')).toBeOnTheScreen();
  expect(screen.queryByText('Taxi from station')).toBeNull();
});

it('explains a withdrawal that came too late', async () => {
  const refusal = respondWith(409, { code: 'claim_not_editable' });
  await renderList([buildClaim()], { routes: { 'POST /expenses/claim-1/withdraw': refusal } });

  await pressButton(/Taxi from station/);
  await pressButton('Withdraw claim');
  await pressButton('Withdraw');

  expect(await screen.findByText(/decided in the meantime/)).toBeOnTheScreen();
});

it('deletes a draft after asking', async () => {
  const routes = { 'DELETE /expenses/claim-1': respondWith(204) };
  const { server } = await renderList([buildClaim({ status: 'draft' })], { routes });

  await pressButton(/Taxi from station/);
  await pressButton('Delete');
  await pressButton('Delete claim');

  expect(server.getRequests('DELETE /expenses/claim-1')).toHaveLength(1);
});
