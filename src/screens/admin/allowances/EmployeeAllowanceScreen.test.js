import { screen } from '@testing-library/react-native';

import { EMPLOYEE_ID, enterText, pressButton, respondWith } from '../../../testing';
import { buildAllowanceDetail, RAVI, renderAsHrAdmin } from '../../../testing/allowanceBuilders';
import { buildLeaveRequest, buildLeaveRequestDetail } from '../../../testing/leaveBuilders';

const CANCEL_ROUTE = 'POST /leave-requests/request-1/cancel-on-behalf';

const renderEmployee = (id, detail, routes) =>
  renderAsHrAdmin(
    'EmployeeAllowance',
    { id },
    { [`GET /allowances/${id}`]: buildAllowanceDetail(detail), ...routes },
  );

it('points out a joiner who has more than the pro rata allowance', async () => {
  await renderEmployee(RAVI.id, { proRata: { days: 10.5 } });

  expect(await screen.findByText(/Pro rata, that’s 10.5 days/)).toBeOnTheScreen();
});

it('does not offer to record the admin’s own leave', async () => {
  await renderEmployee(EMPLOYEE_ID);

  await screen.findByText(/Only another HR admin/);

  expect(screen.queryByRole('button', { name: 'Record holiday' })).toBeNull();
});

it('cancels a request with a reason', async () => {
  const server = await renderEmployee(
    RAVI.id,
    { requests: [buildLeaveRequest()] },
    {
      'GET /leave-requests/request-1': buildLeaveRequestDetail({
        employee: RAVI,
        canCancel: false,
      }),
      [CANCEL_ROUTE]: respondWith(204),
    },
  );

  await pressButton(/27 – 29 January/);
  await pressButton('Cancel for Ravi');
  await enterText('Reason', 'Worked those days');
  await pressButton('Yes, cancel');

  expect(server.getRequests(CANCEL_ROUTE)).toMatchObject([
    { body: { reason: 'Worked those days' } },
  ]);
});
