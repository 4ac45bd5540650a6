import { randomUUID } from 'node:crypto';

import { createApiClient, expect, getButton, getDate, test, waitForMail } from './support';
import { createLeaveTeam } from './support/leave';

test('a request reaches the open inbox of the manager, and the decision the employee', async ({
  openApp,
}) => {
  const { maya, daniel } = await createLeaveTeam();
  const employeePage = await openApp(maya);
  const managerPage = await openApp(daniel, { link: '/open/notifications' });
  await expect(managerPage.getByText('No notifications yet')).toBeVisible();

  const mayaApi = await createApiClient(maya);
  const date = getDate('mon+1');
  await mayaApi.post('/leave-requests', { clientId: randomUUID(), startDate: date, endDate: date });
  await getButton(managerPage, /^Unread, Maya Okafor requested a holiday/).click();
  await getButton(managerPage, 'Approve').click();

  await getButton(employeePage, 'Notifications, some unread').click();
  await getButton(employeePage, /^Unread, Daniel Reid approved your holiday/).click();
  await expect(employeePage.getByText('Approved by Daniel Reid')).toBeVisible();
  await waitForMail(maya.email, /Daniel Reid approved your holiday/);
});
