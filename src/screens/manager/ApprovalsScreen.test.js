import { fireEvent, screen } from '@testing-library/react-native';

import { buildHome, flushUpdates, neverRespond, renderRoute } from '../../testing';
import {
  buildApprovalPage,
  buildLeaveApproval,
  buildLeaveRequest,
  buildTeamLeave,
} from '../../testing/leaveBuilders';

const renderList = ({ approval = buildLeaveApproval(), role = 'manager' } = {}) =>
  renderRoute('Approvals', {
    home: buildHome({ employee: { role } }),
    routes: {
      'GET /approvals': buildApprovalPage([approval]),
      'GET /approvals/request-1': neverRespond,
      'POST /approvals/request-1/decide': { id: 'request-1', kind: 'leave', status: 'approved' },
    },
  });

it('shows the days left if the request is approved', async () => {
  await renderList();

  expect(await screen.findByText('17 days left if approved')).toBeOnTheScreen();
});

it('names the colleagues whose leave overlaps', async () => {
  const overlaps = [
    buildTeamLeave(),
    buildTeamLeave({
      id: 'request-3',
      employee: { id: 'employee-lucy', fullName: 'Lucy Hartley' },
    }),
  ];
  await renderList({ approval: buildLeaveApproval({ overlaps }) });

  expect(await screen.findByText('Overlaps with Ravi and Lucy')).toBeOnTheScreen();
});

it('labels a request with past dates', async () => {
  await renderList({
    approval: buildLeaveApproval({ request: buildLeaveRequest({ startDate: '2027-01-08' }) }),
  });

  expect(await screen.findByText('Includes dates in the past')).toBeOnTheScreen();
});

it('removes an approved request before the list is refetched', async () => {
  const { server } = await renderList();
  fireEvent.press(await screen.findByRole('button', { name: /Maya Okafor/ }));
  server.setRoute('GET /approvals', neverRespond);

  fireEvent.press(await screen.findByRole('button', { name: 'Approve' }));

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

it.each([
  ['Decided', { state: 'decided', scope: 'mine' }],
  ['Whole company', { state: 'pending', scope: 'company' }],
])('requests the %s view for an HR admin', async (label, expectedParams) => {
  const { server } = await renderList({ role: 'hr_admin' });

  fireEvent.press(await screen.findByText(label));
  await flushUpdates();

  expect(server.getRequests('GET /approvals').at(-1).params).toMatchObject(expectedParams);
});

it('offers a manager no company view', async () => {
  await renderList();
  await screen.findByText('Decided');

  expect(screen.queryByText('Whole company')).toBeNull();
});

it('shows Access denied to an employee', async () => {
  await renderList({ role: 'employee' });

  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
});
