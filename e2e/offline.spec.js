import {
  createApiClient,
  dropFirstPostResponse,
  expect,
  getButton,
  getDate,
  relaunchApp,
  setOffline,
  test,
} from './support';
import { createLeaveTeam, selectDates, sendLeaveRequest } from './support/leave';

/** Resolves once the phone has stored the planner, which the form needs offline. */
const openHolidays = async (openApp, employee) => {
  const page = await openApp(employee);
  await getButton(page, /^Holidays/).click();
  await page.waitForFunction(() =>
    localStorage.getItem('app.storage.queryCache')?.includes('colleaguesAway'),
  );
  await expect(page.getByLabel(/days left$/)).toBeVisible();
  return page;
};

const requestDay = async (page, date) => {
  await getButton(page, 'New request').click();
  await selectDates(page, [getDate(date)]);
  await sendLeaveRequest(page);
};

test('acceptance check 6: offline queue', async ({ openApp }) => {
  const { maya } = await createLeaveTeam();
  const page = await openHolidays(openApp, maya);
  await setOffline(page, true);

  await requestDay(page, 'mon+1');
  await expect(getButton(page, /1 day/)).toContainText('Waiting to send');
  await setOffline(page, false);

  await expect(getButton(page, /1 day/)).toContainText('Pending', { timeout: 30_000 });
});

test('the list and the leave preview work offline after a restart', async ({ openApp }) => {
  const { maya } = await createLeaveTeam();
  const page = await openHolidays(openApp, maya);
  await setOffline(page, true);

  await relaunchApp(page);
  await getButton(page, /^Holidays/).click();
  await getButton(page, 'New request').click();
  await selectDates(page, [getDate('mon+1'), getDate('tue+1')]);

  await expect(page.getByText('18 left after this')).toBeVisible();
  await expect(page.getByText(/Last updated/).last()).toBeVisible();
});

test('a request whose response was lost is stored once, and the next one is sent', async ({
  openApp,
}) => {
  const { maya } = await createLeaveTeam();
  const page = await openHolidays(openApp, maya);
  await setOffline(page, true);
  await requestDay(page, 'mon+1');
  await requestDay(page, 'wed+1');
  await expect(page.getByText('Waiting to send', { exact: true })).toHaveCount(2);
  await dropFirstPostResponse(page, '/leave-requests');

  await setOffline(page, false);

  await page.waitForFunction(() => !Object.keys(localStorage).some(key => key.includes('outbox:')));
  const { items } = await (await createApiClient(maya)).get(`/leave-requests`);
  expect(items.map(item => item.startDate)).toEqual([getDate('wed+1'), getDate('mon+1')]);
});

test("a manager's decision appears on the employee's open screen", async ({ openApp }) => {
  const leaveRequests = [
    { employee: 'maya.okafor', startDate: 'mon+1', endDate: 'wed+1', status: 'pending' },
  ];
  const { maya, daniel } = await createLeaveTeam({}, { leaveRequests });
  const page = await openApp(maya);
  await getButton(page, /^Holidays/).click();
  await expect(getButton(page, /3 days/)).toContainText('Pending');
  const manager = await createApiClient(daniel);
  const { items } = await manager.get('/approvals');

  await manager.post(`/approvals/${items[0].id}/decide`, { decision: 'approve' });

  await expect(getButton(page, /3 days/)).toContainText('Approved');
});
