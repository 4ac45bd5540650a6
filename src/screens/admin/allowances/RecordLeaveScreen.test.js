import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../testing';
import { RAVI, renderAsHrAdmin } from '../../../testing/allowanceBuilders';
import { buildLeavePlanner, buildLeaveRequest } from '../../../testing/leaveBuilders';

const ROUTE = 'POST /allowances/employee-ravi/leave-requests';

const selectPastMonday = async planner => {
  const server = await renderAsHrAdmin(
    'RecordLeave',
    { id: RAVI.id, name: 'Ravi' },
    {
      'GET /allowances/employee-ravi/planner': buildLeavePlanner(planner),
      [ROUTE]: buildLeaveRequest(),
    },
  );
  await pressButton(/^Monday 4 January 2027/);
  return server;
};

it('sends the dates with the reason', async () => {
  const server = await selectPastMonday();

  await enterText('Reason', ' From the old system ');
  await pressButton('Record holiday');

  expect(server.getRequests(ROUTE)).toMatchObject([
    { body: { startDate: '2027-01-04', endDate: '2027-01-04', reason: 'From the old system' } },
  ]);
});

it('requires a reason', async () => {
  await selectPastMonday();

  await pressButton('Record holiday');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

it('names the employee in a refusal', async () => {
  await selectPastMonday({ workingDays: [2, 3, 4] });

  expect(screen.getByText('Ravi works on none of these dates.')).toBeOnTheScreen();
});
