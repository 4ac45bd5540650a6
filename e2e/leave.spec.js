import { getMonth } from '../src/rules/dates';
import { createApiClient, expect, getButton, getDate, test } from './support';
import { createLeaveTeam, getBalance, selectDates, sendLeaveRequest } from './support/leave';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

test('acceptance check 1: leave counting', async ({ openApp }) => {
  const { maya } = await createLeaveTeam(
    {},
    { publicHolidays: [{ date: 'wed+1', name: 'Founders’ Day' }] },
  );
  const page = await openApp(maya, { link: '/open/holidays' });
  await getButton(page, 'New request').click();

  await selectDates(page, [getDate('mon+1'), getDate('fri+1')]);
  await expect(page.getByText('4 working days')).toBeVisible();
  await sendLeaveRequest(page);

  await expect(getBalance(page)).toHaveAccessibleName('16 days left');
  await expect(getButton(page, /4 days/)).toContainText('Pending');
});

test('acceptance check 2: allowance limit', async ({ openApp }) => {
  const { maya } = await createLeaveTeam({ entitledDays: 2 });
  const page = await openApp(maya, { link: '/open/holidays/new' });

  await selectDates(page, [getDate('mon+1'), getDate('wed+1')]);

  await expect(page.getByText('Not enough allowance')).toBeVisible();
  await expect(getButton(page, 'Send request')).toBeDisabled();
});

test('acceptance check 3: cancelling leave', async ({ openApp }) => {
  const leaveRequests = [
    { employee: 'maya.okafor', startDate: 'mon+1', endDate: 'wed+1', status: 'approved' },
  ];
  const { maya } = await createLeaveTeam({}, { leaveRequests });
  const page = await openApp(maya, { link: '/open/holidays' });
  await expect(getBalance(page)).toHaveAccessibleName('17 days left');

  await getButton(page, /3 days/).click();
  await getButton(page, 'Cancel holiday').click();
  await getButton(page, 'Yes, cancel').click();

  await expect(getBalance(page)).toHaveAccessibleName('20 days left');
  await expect(getButton(page, /3 days/)).toContainText('Cancelled');
});

test('booking from Home takes 5 taps', async ({ openApp }) => {
  const { maya } = await createLeaveTeam({ workingDays: EVERY_DAY });
  const page = await openApp(maya);
  const month = getMonth(getDate(0));

  await getButton(page, /^Holidays/).click();
  await getButton(page, 'New request').click();
  await page.getByTestId(`day-${month}-27`).click();
  await page.getByTestId(`day-${month}-28`).click();
  await sendLeaveRequest(page);

  await expect(getButton(page, /2 days/)).toContainText('Pending');
});

test('7 June booked in Toronto is stored and shown as 7 June in Auckland', async ({ openApp }) => {
  const { maya } = await createLeaveTeam({ workingDays: EVERY_DAY });
  const year = Number(getDate(0).slice(0, 4));
  const date = `${getDate(0) <= `${year}-06-30` ? year : year + 1}-06-07`;
  const toronto = await openApp(maya, {
    link: '/open/holidays/new',
    device: { timezoneId: 'America/Toronto' },
  });

  await selectDates(toronto, [date]);
  await sendLeaveRequest(toronto);
  await expect(getButton(toronto, /7 June/)).toContainText('Pending');

  const auckland = await openApp(maya, {
    link: '/open/holidays',
    device: { timezoneId: 'Pacific/Auckland' },
  });
  await expect(auckland.getByText('7 June', { exact: true })).toBeVisible();
  const { items } = await (await createApiClient(maya)).get('/leave-requests');
  expect(items).toMatchObject([{ startDate: date, endDate: date }]);
});

test('a swipe across the calendar changes the month and selects no day', async ({ openApp }) => {
  const { maya } = await createLeaveTeam();
  const page = await openApp(maya, { link: '/open/holidays/new' });
  const day = page.getByTestId(`day-${getMonth(getDate(0))}-15`);

  await day.hover();
  await page.mouse.down();
  const { x, y } = await day.boundingBox();
  await page.mouse.move(x > 150 ? x - 120 : x + 160, y + 22, { steps: 8 });
  await page.mouse.up();

  await expect(day).toBeHidden();
  await expect(page.getByText('Tap the first day, then the last.')).toBeVisible();
});
