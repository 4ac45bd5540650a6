import { createApiClient, expect, getButton, getDate, test } from './support';
import { addPublicHoliday, chooseOption } from './support/allowances';
import { createLeaveTeam, getBalance, selectDates } from './support/leave';

const TAB_LINK = '/open/admin/allowances';
const APPROVED_WEEK = {
  employee: 'maya.okafor',
  startDate: 'mon+1',
  endDate: 'fri+1',
  status: 'approved',
};

test('an edited allowance reaches the employee’s open app', async ({ openApp }) => {
  const { maya, chloe } = await createLeaveTeam();
  const mayaPage = await openApp(maya, { link: '/open/holidays' });
  const page = await openApp(chloe, { link: TAB_LINK });

  await getButton(page, /Maya Okafor/).click();
  await getButton(page, 'Edit allowance').click();
  await page.getByLabel('Allowance in days').fill('27,5');
  await getButton(page, 'Save').click();

  await expect(getBalance(mayaPage)).toHaveAccessibleName('27.5 days left');
});

test('a bulk change updates the list', async ({ openApp }) => {
  const { chloe } = await createLeaveTeam();
  const page = await openApp(chloe, { link: TAB_LINK });

  await getButton(page, 'Set in bulk').click();
  await page.getByLabel('Days for a full year, full time').fill('31');
  await getButton(page, 'Preview changes').click();
  await getButton(page, 'Apply').click();

  await expect(getButton(page, /Maya Okafor/)).toContainText('31 left');
});

test('a second carry-over has nothing to do', async ({ openApp }) => {
  const { chloe } = await createLeaveTeam({}, { company: { carryOverLimitDays: 5 } });
  const page = await openApp(chloe, { link: TAB_LINK });

  await getButton(page, 'Carry over').click();
  await getButton(page, /Carry over for/).click();
  await expect(getButton(page, /Daniel Reid/)).toContainText('+ 5 carried over');
  await getButton(page, 'Carry over').click();

  await expect(page.getByText('Nothing to carry over')).toBeVisible();
});

test('the employee sees who recorded leave, and why', async ({ openApp }) => {
  const { maya, chloe } = await createLeaveTeam();
  const page = await openApp(chloe, { link: TAB_LINK });
  await getButton(page, /Maya Okafor/).click();
  await getButton(page, 'Record holiday').click();
  await selectDates(page, [getDate('mon+1'), getDate('wed+1')]);
  await page.getByLabel('Reason').fill('Agreed by email');
  await getButton(page, 'Record holiday').click();
  await expect(getBalance(page)).toHaveAccessibleName('17 days left');

  const mayaPage = await openApp(maya, { link: '/open/holidays' });
  await getButton(mayaPage, /3 days/).click();

  await expect(mayaPage.getByText('Recorded by Chloe Whitmore')).toBeVisible();
  await expect(mayaPage.getByText('Agreed by email')).toBeVisible();
});

test('a public holiday inside approved leave returns one day', async ({ openApp }) => {
  const { maya, chloe } = await createLeaveTeam({}, { leaveRequests: [APPROVED_WEEK] });
  const page = await openApp(chloe, { link: '/open/public-holidays' });

  await getButton(page, /Default/).click();
  await addPublicHoliday(page, {
    action: 'Add public holiday',
    save: 'Save',
    date: getDate('wed+1'),
  });
  await expect(page.getByText('This changes 1 request')).toBeVisible();
  await getButton(page, 'Confirm').click();
  await expect(getButton(page, /Company day/)).toBeVisible();

  const { balance } = await (await createApiClient(maya)).get('/leave-requests');
  expect(balance.remainingDays).toBe(16);
});

test('a calendar is imported by country and region', async ({ openApp }) => {
  const { chloe } = await createLeaveTeam();
  const page = await openApp(chloe, { link: '/open/public-holidays' });

  await getButton(page, 'Add calendar').click();
  await chooseOption(page, 'Country', 'GB');
  await chooseOption(page, 'Region', 'GB-SCT');
  await getButton(page, 'Add calendar').click();

  await expect(page.getByRole('heading', { name: 'Scotland' })).toBeVisible();
  await expect(getButton(page, /St Andrew/)).toBeVisible();
});
