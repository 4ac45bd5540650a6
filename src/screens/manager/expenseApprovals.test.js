import { screen } from '@testing-library/react-native';

import { EMPLOYEE_ID, pressButton, pressControl, renderRoute, TODAY } from '../../testing';
import { buildExpenseApproval, buildExpensesHome } from '../../testing/expenseBuilders';

const APPROVALS = [
  buildExpenseApproval('first', 'Ravi Shah', { isDuplicate: true }),
  buildExpenseApproval('second', 'Lucy Hartley'),
];

const buildPayment = (id, fullName, currency, totalMinor) => ({
  employee: { id, fullName },
  currency,
  totalMinor,
  claimIds: [`claim-${totalMinor}`],
});

const renderApprovals = (role, routes) =>
  renderRoute('Approvals', {
    params: { kind: 'expense' },
    home: buildExpensesHome(role),
    routes: {
      'GET /approvals': { items: APPROVALS, counts: { leave: 0, expense: 2 }, today: TODAY },
      'GET /approvals/first': { approval: APPROVALS[0], canDecide: true, today: TODAY },
      ...routes,
    },
  });

const renderPayments = async () => {
  const items = [
    buildPayment(EMPLOYEE_ID, 'Maya Okafor', 'GBP', 100),
    buildPayment('ravi', 'Ravi Shah', 'GBP', 200),
    buildPayment('ravi', 'Ravi Shah', 'EUR', 400),
  ];
  const result = await renderApprovals('hr_admin', {
    'GET /expense-payments': { items, isAtLimit: false },
    'POST /expense-payments': {},
  });
  await pressControl('radio', 'To pay');
  return result;
};

it('warns the approver of a possible duplicate', async () => {
  await renderApprovals('manager');

  await pressButton(/Ravi Shah/);

  expect(screen.getByText(/Ravi has another claim for this amount/)).toBeOnTheScreen();
});

it('sends the version that the approver saw', async () => {
  const { server } = await renderApprovals('manager', { 'POST /approvals/first/decide': {} });
  await pressButton(/Ravi Shah/);

  await pressButton('Approve');

  expect(server.getRequests('POST /approvals/first/decide')[0].body.version).toBe(3);
});

it('lists the requests that a bulk approval left out', async () => {
  const items = [{ id: 'first' }, { id: 'second', errorCode: 'already_decided' }];
  await renderApprovals('manager', { 'POST /approvals/approve': { items } });
  await pressButton('Select');
  await pressButton('Select all');

  await pressButton('Approve 2');

  expect(screen.getByText('1 of 2 approved')).toBeOnTheScreen();
  expect(screen.getByText(/already been decided/)).toBeOnTheScreen();
});

it('offers To pay only to an HR admin', async () => {
  await renderApprovals('manager');
  await screen.findByText('Ravi Shah');

  expect(screen.queryByRole('radio', { name: 'To pay' })).toBeNull();
});

it('sums the ticked payments for each currency', async () => {
  await renderPayments();

  await pressButton('Select all');

  expect(screen.getByText('2 claims · £2.00 + €4.00')).toBeOnTheScreen();
});

it('leaves the admin’s own claims out of a payment', async () => {
  const { server } = await renderPayments();
  await pressButton('Select all');

  await pressButton('Mark paid');
  await pressButton('Mark as paid');

  expect(server.getRequests('POST /expense-payments')[0].body).toEqual({
    claimIds: ['claim-200', 'claim-400'],
  });
});
