import { screen } from '@testing-library/react-native';

import { enterText, pressButton, respondWith } from '../../../testing';
import { buildAllowanceDetail, RAVI, renderAsHrAdmin } from '../../../testing/allowanceBuilders';
import { buildLeaveBalance } from '../../../testing/leaveBuilders';

const SAVE_ROUTE = 'PUT /allowances/employee-ravi';
const FIELD = 'Allowance in days';

const renderForm = (detail, response = respondWith(204)) =>
  renderAsHrAdmin(
    'EditAllowance',
    { id: RAVI.id },
    {
      'GET /allowances/employee-ravi': buildAllowanceDetail(detail),
      [SAVE_ROUTE]: response,
    },
  );

it('saves a half day typed with a comma', async () => {
  const server = await renderForm();

  await enterText(FIELD, '22,5');
  await pressButton('Save');

  expect(server.getRequests(SAVE_ROUTE)).toMatchObject([
    { params: { yearStart: '2027-01-01' }, body: { entitledDays: 22.5, carriedDays: 0 } },
  ]);
});

it('does not send a quarter day', async () => {
  const server = await renderForm();

  await enterText(FIELD, '22.25');
  await pressButton('Save');

  expect(server.getRequests(SAVE_ROUTE)).toEqual([]);
});

it('fills in the pro rata suggestion', async () => {
  await renderForm({
    proRata: { days: 10.5, fullYearDays: 20, startDate: '2027-07-01', endDate: '2027-12-31' },
  });

  await pressButton('Use 10.5');

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('10.5');
});

it('warns when the allowance is below the booked days', async () => {
  await renderForm({ balance: buildLeaveBalance({ bookedDays: 8, remainingDays: 12 }) });

  await enterText(FIELD, '7');

  expect(screen.getByText(/less than is already booked/)).toBeOnTheScreen();
});

it('shows a failed save', async () => {
  await renderForm({}, respondWith(500, { code: 'internal' }));

  await pressButton('Save');

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
});
