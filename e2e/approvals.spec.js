import { expect, getButton, getDate, test } from './support';
import { createLeaveTeam, selectDates, sendLeaveRequest } from './support/leave';

const createTeamWithRequest = () =>
  createLeaveTeam(
    {},
    {
      leaveRequests: [
        { employee: 'maya.okafor', startDate: 'mon+1', endDate: 'wed+1', status: 'pending' },
      ],
    },
  );

test('approving from Home takes 3 taps', async ({ openApp }) => {
  const { daniel } = await createTeamWithRequest();
  const page = await openApp(daniel);

  await getButton(page, /^Approvals/).click();
  await getButton(page, /Maya Okafor/).click();
  await getButton(page, 'Approve').click();

  await expect(page.getByText('Maya’s holiday approved')).toBeVisible();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
});

test('a booked holiday shows as approved after the manager approves it', async ({ openApp }) => {
  const { maya, daniel } = await createLeaveTeam();
  const employeePage = await openApp(maya, { link: '/open/holidays/new' });
  await selectDates(employeePage, [getDate('mon+1'), getDate('tue+1')]);
  await sendLeaveRequest(employeePage);
  await expect(getButton(employeePage, /2 days/)).toContainText('Pending');

  const managerPage = await openApp(daniel, { link: '/open/approvals' });
  await getButton(managerPage, /Maya Okafor/).click();
  await getButton(managerPage, 'Approve').click();
  await expect(managerPage.getByText('Maya’s holiday approved')).toBeVisible();

  await getButton(employeePage, /2 days/).click();
  await expect(employeePage.getByText('Approved by Daniel Reid')).toBeVisible();
});

test('the employee sees the reason for a rejection', async ({ openApp }) => {
  const { maya, daniel } = await createTeamWithRequest();
  const managerPage = await openApp(daniel, { link: '/open/approvals' });
  await getButton(managerPage, /Maya Okafor/).click();
  await getButton(managerPage, 'Reject').click();
  await managerPage.getByRole('textbox', { name: 'Reason' }).fill('The audit is that week');
  await managerPage.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(managerPage.getByText('Maya’s holiday rejected')).toBeVisible();

  const employeePage = await openApp(maya, { link: '/open/holidays' });
  await getButton(employeePage, /Rejected/).click();

  await expect(employeePage.getByText('The audit is that week')).toBeVisible();
});

test('an HR admin finds another manager’s request under Whole company', async ({ openApp }) => {
  const { chloe } = await createTeamWithRequest();
  const page = await openApp(chloe, { link: '/open/approvals' });

  await page.getByText('Whole company').click();

  await expect(getButton(page, /Maya Okafor/)).toBeVisible();
});

test('the team calendar opens a pending request', async ({ openApp }) => {
  const { daniel } = await createTeamWithRequest();
  const page = await openApp(daniel, { link: '/open/team-calendar' });

  await selectDates(page, [getDate('tue+1')]);
  await getButton(page, /Maya Okafor/).click();

  await expect(getButton(page, 'Approve')).toBeEnabled();
});
