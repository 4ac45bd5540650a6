import { screen } from '@testing-library/react-native';

import { describeProblem, PROBLEMS } from '../../../components/payslipBatch/problems';
import { buildHome, enterText, pressButton, renderRoute, respondWith } from '../../../testing';

const DATES = { payDate: '2027-01-29', periodStart: '2027-01-01', periodEnd: '2027-01-31' };
const GRACE = { id: 'grace', fullName: 'Grace Lin', email: 'grace@example.com' };
const ITEM = {
  id: 'f1',
  employee: { id: 'tom', fullName: 'Tom Ellery' },
  file: { id: 'f1', name: 't.ellery.pdf', isOpened: false },
  row: {
    id: 'r1',
    rowNumber: 2,
    label: 'Tom Ellery',
    dates: DATES,
    currency: 'GBP',
    grossMinor: 200000,
    deductionsMinor: 40000,
    netMinor: 150000,
    cellError: { code: 'not_amount', columnName: 'Net', value: 'n/a' },
  },
  suggestions: [],
};

const renderTab = ({ items = [], batch, routes } = {}) => {
  const readyCount = items.filter(item => !item.problem).length;
  const counts = {
    fileCount: 1,
    waitingCount: 0,
    readyCount,
    problemCount: items.length - readyCount,
  };
  return renderRoute('Admin', {
    params: { tab: 'payslips' },
    home: buildHome({ modules: ['payslips'], employee: { role: 'hr_admin' } }),
    routes: {
      'GET /payslip-batch': { batch: { revision: 7, dates: DATES, ...counts, ...batch }, items },
      ...routes,
    },
  });
};

/** Opens an item, and returns a function that lists the bodies sent to `route`. */
const openItem = async (overrides, route = 'GET /unused') => {
  const { server } = await renderTab({
    items: [{ ...ITEM, ...overrides }],
    routes: { [route]: respondWith(204) },
  });
  await pressButton(/Tom Ellery/);
  return () => server.getRequests(route).map(request => request.body);
};

it.each(Object.keys(PROBLEMS))('has a text for the problem %s', problem => {
  const file = { ...ITEM.file, errorCode: problem === 'refused_file' && 'zip_corrupt' };

  const { title, hint } = describeProblem({ ...ITEM, file, problem });

  expect(title + hint).not.toContain(problem);
});

it('shows how many files are still to be read', async () => {
  await renderTab({ batch: { waitingCount: 1200 } });

  expect(screen.getByText(/1,200 to go/)).toBeOnTheScreen();
});

it('publishes the revision that HR saw', async () => {
  const route = 'POST /payslip-batch/publish';
  const { server } = await renderTab({ items: [ITEM], routes: { [route]: { publishedCount: 1 } } });

  await pressButton('Publish 1 payslip');
  await pressButton('Publish now');

  expect(server.getRequests(route)[0].body).toEqual({ revision: 7 });
});

it('says so when the batch changed before Publish', async () => {
  const routes = { 'POST /payslip-batch/publish': respondWith(409, { code: 'batch_changed' }) };
  await renderTab({ items: [ITEM], routes });

  await pressButton('Publish 1 payslip');
  await pressButton('Publish now');

  expect(screen.getByText(/The batch has changed/)).toBeOnTheScreen();
});

it('gives a swapped PDF to the employee whom it names', async () => {
  const listBodies = await openItem(
    { problem: 'wrong_employee', suggestions: [GRACE] },
    'PUT /payslip-batch/files/f1/employee',
  );

  await pressButton(/grace@example.com/);

  expect(listBodies()).toEqual([{ employeeId: 'grace' }]);
});

it('offers no confirmation of a scan that HR has not opened', async () => {
  await openItem({ problem: 'no_text' });

  expect(screen.getByRole('button', { name: 'Open PDF' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm it’s correct' })).toBeNull();
});

it('names the row and column of an unreadable value', async () => {
  await openItem({ problem: 'invalid_row' });

  expect(screen.getByText(/Row 2, column “Net”: “n\/a” isn’t an amount/)).toBeOnTheScreen();
});

it('corrects amounts that do not add up', async () => {
  const listBodies = await openItem({ problem: 'sum_mismatch' }, 'PUT /payslip-batch/rows/r1');

  await pressButton('Correct the figures');
  await enterText('Net pay', '1600');
  await pressButton('Save');

  expect(listBodies()).toMatchObject([{ employeeId: 'tom', netMinor: 160000, dates: DATES }]);
});

it('replaces a payslip that is already published', async () => {
  const listBodies = await openItem(
    { problem: 'already_published' },
    'PUT /payslip-batch/rows/r1/duplicate-action',
  );

  await pressButton('Replace the published one');

  expect(listBodies()).toEqual([{ action: 'replace' }]);
});

it.each([
  ['Remove this file', 'DELETE /payslip-batch/files/f1'],
  ['Remove these figures', 'DELETE /payslip-batch/rows/r1'],
])('sends "%s" only after a confirmation', async (label, route) => {
  const listBodies = await openItem({}, route);

  await pressButton(label);
  expect(listBodies()).toHaveLength(0);
  await pressButton('Remove');

  expect(listBodies()).toHaveLength(1);
});
