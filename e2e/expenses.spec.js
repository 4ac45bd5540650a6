import {
  createApiClient,
  createTeam,
  dropFirstPostResponse,
  expect,
  fillField,
  getButton,
  openLink,
  pressButton,
  setOffline,
  test,
} from './support';
import { createSidewaysPhoto, inspectPhoto, pickPhoto } from './support/photos';

const NEW_CLAIM_LINK = '/open/expenses/new';
const TRAIN_CLAIM = {
  employee: 'maya.okafor',
  date: -3,
  category: 'travel',
  amountMinor: 8640,
  description: 'Train to Leeds',
  merchant: 'Pennine Rail',
};

const fillClaim = async (page, amount) => {
  await fillField(page, 'Amount', amount);
  await getButton(page, /^Category/).click();
  await pressButton(page, 'Done');
  await fillField(page, 'Description', 'Taxi to Harrogate');
};

const listClaims = async employee =>
  (await (await createApiClient(employee)).get('/expenses')).items;

const downloadReceipt = async employee => {
  const [{ receiptPath }] = await listClaims(employee);
  const { url } = await (await createApiClient(employee)).get(receiptPath);
  return Buffer.from(await (await fetch(url)).arrayBuffer());
};

const openExpenseApprovals = async (openApp, approver) => {
  const page = await openApp(approver, { link: '/open/approvals' });
  await page.getByRole('tab', { name: /^Expenses/ }).click();
  return page;
};

test('acceptance check 4: manager approval', async ({ openApp }) => {
  const { maya, daniel } = await createTeam({ expenseClaims: [TRAIN_CLAIM] });
  const managerPage = await openExpenseApprovals(openApp, daniel);
  await getButton(managerPage, /Maya Okafor/).click();
  await pressButton(managerPage, 'Reject');
  const confirmButton = getButton(managerPage.getByRole('dialog'), 'Reject');
  await expect(confirmButton).toBeDisabled();
  await managerPage.getByRole('textbox').fill('Receipt is unreadable');
  await confirmButton.click();
  await expect(managerPage.getByText('Maya’s claim rejected')).toBeVisible();

  const employeePage = await openApp(maya, { link: '/open/expenses' });
  await expect(employeePage.getByText('“Receipt is unreadable”')).toBeVisible();
  await pressButton(employeePage, 'Edit');
  await pickPhoto(employeePage, 'Retake');
  await expect(employeePage.getByText(/Attached · \d+\sKB/)).toBeVisible();
  await pressButton(employeePage, 'Resubmit');

  await expect(getButton(employeePage, /Train to Leeds/)).toContainText('Submitted');
  await expect(getButton(managerPage, /Maya Okafor/)).toContainText('Sent again');
});

test('acceptance check 5: receipt rule', async ({ openApp }) => {
  const { maya } = await createTeam();
  const page = await openApp(maya, { link: NEW_CLAIM_LINK });
  await fillClaim(page, '30.00');
  await pressButton(page, 'Submit');
  await expect(page.getByText('Receipt required', { exact: true })).toBeVisible();

  const photo = await createSidewaysPhoto(page);
  expect(photo.buffer.length).toBeGreaterThan(1_000_000);
  await pickPhoto(page, 'Camera', photo);
  await expect(page.getByText(/Attached/)).toBeVisible();
  await pressButton(page, 'Submit');

  await expect(getButton(page, /Taxi to Harrogate/)).toContainText('Submitted');
  const { length: storedBytes } = await downloadReceipt(maya);
  expect(storedBytes).toBeGreaterThan(10_000);
  expect(storedBytes).toBeLessThan(1_000_000);
});

test('stores a photo with EXIF orientation 6 upright at 1200 × 1600', async ({ openApp }) => {
  const { maya } = await createTeam();
  const page = await openApp(maya, { link: NEW_CLAIM_LINK });
  await pickPhoto(page, 'Library', await createSidewaysPhoto(page));
  await expect(page.getByText(/Attached/)).toBeVisible();

  await pressButton(page, 'Save draft');

  await expect(getButton(page, /No description/)).toContainText('Draft');
  expect(await inspectPhoto(page, await downloadReceipt(maya))).toEqual({
    width: 1200,
    height: 1600,
    hasRedTop: true,
  });
});

test('a claim photographed offline reaches the manager once, live', async ({ openApp }) => {
  const { maya, daniel } = await createTeam();
  const managerPage = await openExpenseApprovals(openApp, daniel);
  await expect(managerPage.getByText('You’re all caught up')).toBeVisible();
  const page = await openApp(maya, { link: '/open/expenses' });
  await expect(page.getByText('No claims yet – create one')).toBeVisible();
  await setOffline(page, true);
  await pressButton(page, 'New claim');
  await fillClaim(page, '34.60');
  await pickPhoto(page, 'Camera');
  await expect(page.getByText(/Attached/)).toBeVisible();
  await pressButton(page, 'Submit');
  await expect(getButton(page, /Taxi to Harrogate/)).toContainText('Waiting to send');
  await openLink(page, '/open/expenses');
  await expect(getButton(page, /Taxi to Harrogate/)).toContainText('Waiting to send');

  const counter = await dropFirstPostResponse(page, '/expenses');
  await setOffline(page, false);

  await expect(getButton(managerPage, /Maya Okafor/)).toContainText('Receipt attached');
  await expect.poll(() => counter.postCount).toBe(2);
  await expect(getButton(page, /Taxi to Harrogate/)).toContainText('Submitted');
  expect(await listClaims(maya)).toHaveLength(1);
});

test('a withdrawn claim leaves the manager’s list', async ({ openApp }) => {
  const { maya, daniel } = await createTeam({ expenseClaims: [TRAIN_CLAIM] });
  const managerPage = await openExpenseApprovals(openApp, daniel);
  await expect(getButton(managerPage, /Maya Okafor/)).toBeVisible();
  const page = await openApp(maya, { link: '/open/expenses' });

  await getButton(page, /Train to Leeds/).click();
  await pressButton(page, 'Withdraw claim');
  await pressButton(page, 'Withdraw');

  await expect(getButton(page, 'Edit claim')).toBeVisible();
  await expect(managerPage.getByText('You’re all caught up')).toBeVisible();
});

test('the manager approves two claims at once and finds them under Decided', async ({
  openApp,
}) => {
  const { daniel } = await createTeam({
    expenseClaims: [TRAIN_CLAIM, { ...TRAIN_CLAIM, date: -5 }],
  });
  const page = await openExpenseApprovals(openApp, daniel);

  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Approve 2');

  await expect(page.getByText('2 requests approved')).toBeVisible();
  await page.getByRole('radio', { name: 'Decided' }).click();
  await expect(getButton(page, /Maya Okafor/)).toContainText(['Approved', 'Approved']);
});

test('HR marks a claim as paid and exports it for payroll', async ({ openApp }) => {
  const { maya, chloe } = await createTeam({
    expenseClaims: [{ ...TRAIN_CLAIM, status: 'approved' }],
  });
  const page = await openExpenseApprovals(openApp, chloe);
  await page.getByRole('radio', { name: 'To pay' }).click();

  await page.getByRole('checkbox', { name: /Maya Okafor/ }).click();
  await pressButton(page, 'Mark paid');
  await pressButton(page, 'Mark as paid');
  await expect(page.getByText('Everyone’s been paid')).toBeVisible();
  const exportResponse = page.waitForResponse('**/api/expense-payments/export');
  await pressButton(page, 'Export CSV');

  const { url } = await (await exportResponse).json();
  expect(await (await fetch(url)).text()).toContain('Train to Leeds,86.40,GBP,Daniel Reid,paid');
  expect(await listClaims(maya)).toMatchObject([{ status: 'paid' }]);
});
