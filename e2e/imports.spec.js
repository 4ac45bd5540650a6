// The staff import, from the upload page to an invited employee's first holiday.
import { addDays, getMonth, getWeekStart } from '../src/rules/dates';
import {
  chooseUploadFiles,
  createApiClient,
  createCompany,
  expect,
  getButton,
  getDate,
  openUploadPage,
  pressButton,
  test,
  waitForMail,
} from './support';
import { acceptInvite, setUpCompany } from './support/admin';
import { selectDates, sendLeaveRequest } from './support/leave';
import { buildCsvFile, buildPeople } from './support/staffFile';

// Of this month, so it is in the current leave year, and never a bank holiday.
const getSecondWednesday = () => addDays(getWeekStart(`${getMonth(getDate(0))}-12`), 2);

const openImport = async openApp => {
  const admin = (await createCompany()).employees['chloe.whitmore'];
  return { admin, page: await openApp(admin, { link: '/open/staff-import' }) };
};

test('takes a company from nothing to an imported employee’s first holiday', async ({
  openApp,
}) => {
  const adminPage = await openApp(null);
  const people = buildPeople(250);
  await setUpCompany(adminPage);

  await getButton(adminPage, 'Add your people').click();
  await pressButton(adminPage, 'Import');
  await chooseUploadFiles(
    await openUploadPage(adminPage),
    buildCsvFile([
      ['Name', 'Work email', 'Manager email', 'Allowance'],
      ...people.map(({ fullName, email, managerEmail }) => [fullName, email, managerEmail, '27,5']),
    ]),
  );
  await pressButton(adminPage, 'Import 250 people');
  await pressButton(adminPage, 'Send 250 invites');
  await expect(adminPage.getByText('250 invites are on their way')).toBeVisible();

  const { links } = await waitForMail(people[0].email, /Harbour Books/);
  const page = await openApp(null, { link: links[0] });
  await acceptInvite(page);
  await pressButton(page, 'Back to Home');
  await getButton(page, /^Holidays/).click();
  await expect(page.getByLabel(/days? left$/).filter({ visible: true })).toHaveAccessibleName(
    '27.5 days left',
  );
  await getButton(page, 'New request').click();
  await selectDates(page, [getSecondWednesday()]);
  await sendLeaveRequest(page);

  await expect(getButton(page, /1 day/)).toContainText('Pending');
});

test('shows a file in the app after it is uploaded through the mailed link', async ({
  openApp,
  browser,
}) => {
  const { admin, page } = await openImport(openApp);
  const [person] = buildPeople(1);
  await getButton(page, 'Email me the link').click();
  const { links } = await waitForMail(admin.email, /upload link/);
  const computer = await browser.newPage();
  await computer.goto(links[0]);

  await chooseUploadFiles(
    computer,
    buildCsvFile([
      ['Name', 'Email'],
      [person.fullName, person.email],
    ]),
  );

  await expect(computer.getByRole('heading', { name: 'Upload complete' })).toBeVisible();
  await expect(getButton(page, 'Import 1 person')).toBeEnabled();
  await computer.close();
});

test('names the cause of an unreadable file on the upload page', async ({ openApp }) => {
  const { page } = await openImport(openApp);
  const frame = await openUploadPage(page);

  await chooseUploadFiles(
    frame,
    buildCsvFile([
      ['Name', 'Email'],
      ['"Amara', 'amara@example.com'],
    ]),
  );

  await expect(frame.getByText(/Row 2 has a stray or unclosed quotation mark/)).toBeVisible();
});

test('imports with a corrected column and an answered date question', async ({ openApp }) => {
  const { admin, page } = await openImport(openApp);
  const [{ fullName, email }] = buildPeople(1);
  await chooseUploadFiles(
    await openUploadPage(page),
    buildCsvFile([
      ['Name', 'Email', 'With us since'],
      [fullName, email, '03/04/2021'],
    ]),
  );

  await getButton(page, 'Columns').click();
  await getButton(page, 'With us since').click();
  await page.getByRole('combobox').selectOption({ label: 'Start date' });
  await pressButton(page, 'Done');
  await pressButton(page, 'See the preview');
  await page.getByRole('radio', { name: '3 April 2021' }).click();
  await pressButton(page, 'Import 1 person');

  await expect(page.getByText('1 person imported')).toBeVisible();
  const { items } = await (await createApiClient(admin)).get('/employees?status=invited');
  expect(items).toMatchObject([{ email, startDate: '2021-04-03' }]);
});
