import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderRoute, respondWith } from '../../../testing';
import { buildLeaveRequest, buildLeaveRequestDetail } from '../../../testing/leaveBuilders';

const CANCEL_ROUTE = 'POST /leave-requests/request-1/cancel';

const renderDetail = (
  detail = buildLeaveRequestDetail(),
  cancelResponse = buildLeaveRequest({ status: 'cancelled' }),
) =>
  renderRoute('LeaveRequest', {
    params: { id: 'request-1' },
    routes: { 'GET /leave-requests/request-1': detail, [CANCEL_ROUTE]: cancelResponse },
  });

const openCancelSheet = async () => {
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel request' }));
  await screen.findByText('Cancel this request?');
};

const confirmCancellation = async () => {
  await openCancelSheet();
  await pressButton('Yes, cancel');
};

it('names the approver of a pending request', async () => {
  await renderDetail();

  expect(await screen.findByText('Waiting for Daniel Reid')).toBeOnTheScreen();
});

it('shows the reason for a rejection', async () => {
  const request = buildLeaveRequest({
    status: 'rejected',
    decidedByName: 'Daniel Reid',
    decidedAt: '2027-01-08T10:00:00Z',
    decisionReason: 'Audit week',
  });
  await renderDetail(buildLeaveRequestDetail({ request, canCancel: false }));

  expect(await screen.findByText(/Audit week/)).toBeOnTheScreen();
});

it('shows who cancelled for the employee, and why', async () => {
  const request = buildLeaveRequest({
    status: 'cancelled',
    cancellationReason: 'Worked those days',
  });

  await renderDetail(buildLeaveRequestDetail({ request, cancelledByName: 'Chloe Whitmore' }));

  expect(await screen.findByText('Cancelled by Chloe Whitmore')).toBeOnTheScreen();
  expect(screen.getByText('Worked those days')).toBeOnTheScreen();
});

it('sends no cancellation before it is confirmed', async () => {
  const { server } = await renderDetail();

  await openCancelSheet();

  expect(server.getRequests(CANCEL_ROUTE)).toHaveLength(0);
});

it('confirms a cancellation with a toast', async () => {
  await renderDetail();

  await confirmCancellation();

  expect(await screen.findByText('Request cancelled')).toBeOnTheScreen();
});

it('explains a refused cancellation', async () => {
  await renderDetail(undefined, respondWith(409, { code: 'not_cancellable' }));

  await confirmCancellation();

  expect(await screen.findByText(/can no longer be cancelled/)).toBeOnTheScreen();
});

it('says that cancelling needs a connection', async () => {
  const { platform } = await renderDetail();
  await screen.findByText('Requested');

  act(() => platform.controls.setOnline(false));

  expect(await screen.findByText('You need a connection to cancel.')).toBeOnTheScreen();
});

it('shows Access denied for a colleague’s request', async () => {
  await renderDetail(respondWith(403, { code: 'access_denied' }));

  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
});
