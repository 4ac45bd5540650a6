import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildHome,
  failWithTimeout,
  flushUpdates,
  neverRespond,
  renderRoute,
  respondWith,
} from '../../testing';
import { buildApprovalDetail, buildApprovalPage } from '../../testing/leaveBuilders';

const DECIDE_ROUTE = 'POST /approvals/request-1/decide';

const renderDetail = ({ detail = buildApprovalDetail(), response = { id: 'request-1' } } = {}) =>
  renderRoute('Approval', {
    params: { id: 'request-1' },
    home: buildHome({ employee: { role: 'manager' } }),
    routes: {
      'GET /approvals/request-1': detail,
      'GET /approvals': buildApprovalPage([]),
      [DECIDE_ROUTE]: response,
    },
  });

const getSheetRejectButton = () => screen.getAllByRole('button', { name: 'Reject' }).at(-1);

const enterReason = async reason => {
  fireEvent.press(await screen.findByRole('button', { name: 'Reject' }));
  fireEvent.changeText(await screen.findByLabelText('Reason'), reason);
  await flushUpdates();
};

it('confirms an approval with a toast', async () => {
  await renderDetail();

  fireEvent.press(await screen.findByRole('button', { name: 'Approve' }));

  expect(await screen.findByText('Maya’s holiday approved')).toBeOnTheScreen();
});

it('sends one decision for a double tap', async () => {
  const { server } = await renderDetail({ response: neverRespond });
  const approveButton = await screen.findByRole('button', { name: 'Approve' });

  fireEvent.press(approveButton);
  fireEvent.press(approveButton);
  await flushUpdates();

  expect(server.getRequests(DECIDE_ROUTE)).toHaveLength(1);
});

it('disables Reject when the reason is blank', async () => {
  await renderDetail();

  await enterReason('   ');

  expect(getSheetRejectButton()).toBeDisabled();
});

it('sends the trimmed reason with a rejection', async () => {
  const { server } = await renderDetail();
  await enterReason(' Audit week ');

  fireEvent.press(getSheetRejectButton());
  await flushUpdates();

  expect(server.getRequests(DECIDE_ROUTE)[0].body).toEqual({
    decision: 'reject',
    reason: 'Audit week',
  });
});

it('keeps the sheet and the reason when a rejection fails', async () => {
  await renderDetail({ response: failWithTimeout });
  await enterReason('Audit week');

  fireEvent.press(getSheetRejectButton());

  expect(await screen.findByText(/taking longer than usual/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Audit week')).toBeOnTheScreen();
});

it('explains a request that someone else has decided', async () => {
  await renderDetail({ response: respondWith(409, { code: 'already_decided' }) });

  fireEvent.press(await screen.findByRole('button', { name: 'Approve' }));

  expect(await screen.findByText(/already been decided/)).toBeOnTheScreen();
});

it('offers no decision when canDecide is false', async () => {
  await renderDetail({ detail: buildApprovalDetail({ canDecide: false }) });
  await screen.findByText('Maya Okafor');

  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('says that a decision needs a connection', async () => {
  const { platform } = await renderDetail();
  await screen.findByText('Maya Okafor');

  act(() => platform.controls.setOnline(false));

  expect(await screen.findByText('You need a connection to approve or reject.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});
