// The admin console against the server: branding, modules, people and the audit log.
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import {
  createApiClient,
  createCompany,
  expect,
  fillField,
  getDate,
  openLink,
  pressButton,
  relaunchApp,
  setOffline,
  test,
} from './support';

const LOGO_PATH = path.join(__dirname, '../server/dev/seed/logo.png');
const GREEN = 'rgb(10, 127, 90)';

const openConsole = async (openApp, tab, seed) => {
  const { employees } = await createCompany(seed);
  const page = await openApp(employees['chloe.whitmore'], { link: `/open/admin/${tab}` });
  return { employees, page };
};

const saveGreenBrand = async openApp => {
  const { employees, page } = await openConsole(openApp, 'branding', {
    company: { primaryColor: '#4F46E5' },
  });
  const employeePage = await openApp(employees['maya.okafor']);
  await fillField(page, 'Primary colour', '#0A7F5A');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'No logo yet' }).click();
  await (await fileChooser).setFiles(LOGO_PATH);
  await page.getByText('Your logo').waitFor();
  await pressButton(page, 'Save branding');
  await page.getByText('Branding saved').waitFor();
  return { page, employeePage };
};

const expectGreenBrand = async page => {
  const header = page.getByRole('heading', { name: /^Good / }).locator('..');
  await expect(header).toHaveCSS('background-color', GREEN);
  await expect(header.locator('img')).toHaveJSProperty('naturalWidth', 256);
};

const openPerson = async (page, name) => {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).click();
};

test('acceptance check 10: branding', async ({ openApp }) => {
  const { page, employeePage } = await saveGreenBrand(openApp);

  for (const phone of [page, employeePage]) {
    await relaunchApp(phone);
    await expectGreenBrand(phone);
  }
});

test('shows the colour and logo after a relaunch without a connection', async ({ openApp }) => {
  const { employeePage } = await saveGreenBrand(openApp);
  await employeePage.waitForFunction(() =>
    localStorage.getItem('app.storage.queryCache')?.includes('data:image/png'),
  );

  await setOffline(employeePage, true);
  await relaunchApp(employeePage);

  await expectGreenBrand(employeePage);
});

test('removes a switched-off module from a Home that is open', async ({ openApp }) => {
  const { employees, page } = await openConsole(openApp, 'modules');
  const employeePage = await openApp(employees['maya.okafor']);
  const tile = employeePage.getByRole('button', { name: /^Holidays/ });
  await tile.waitFor();

  await page.getByRole('switch', { name: 'Holidays' }).click();

  await expect(tile).toBeHidden();
});

test('explains a link to a switched-off module', async ({ openApp }) => {
  const { employees, page } = await openConsole(openApp, 'modules');
  const saved = page.waitForResponse(/company\/modules/);
  await page.getByRole('switch', { name: 'Holidays' }).click();
  await saved;

  const employeePage = await openApp(employees['maya.okafor'], { link: '/open/holidays' });

  await expect(employeePage.getByText('Not available for your company')).toBeVisible();
});

test('shows a change of manager in the audit log', async ({ openApp }) => {
  const { page } = await openConsole(openApp, 'people');
  await openPerson(page, 'Maya');
  await pressButton(page, 'Edit details');
  await page.getByRole('button', { name: 'Manager, Daniel Reid' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Chloe Whitmore' }).click();
  await pressButton(page, 'Save');
  await page.getByText('Details saved').waitFor();

  await openLink(page, '/open/audit-log');

  await expect(
    page.getByText('Chloe Whitmore made Chloe Whitmore the manager of Maya Okafor.'),
  ).toBeVisible();
});

test('signs out an employee who is marked as left', async ({ openApp }) => {
  const { employees, page } = await openConsole(openApp, 'people');
  const employeePage = await openApp(employees['maya.okafor']);
  await employeePage.getByRole('button', { name: 'Profile' }).waitFor();
  await openPerson(page, 'Maya');

  await pressButton(page, 'Mark as left');
  await page.getByText('Access ends now').waitFor();
  await pressButton(page, 'Mark as left');

  await expect(employeePage.getByText('Welcome back')).toBeVisible();
});

test('recounts a holiday after the preview of new working days', async ({ openApp }) => {
  const { employees, page } = await openConsole(openApp, 'people');
  const api = await createApiClient(employees['maya.okafor']);
  const friday = getDate('fri+2');
  const { id } = await api.post('/leave-requests', {
    clientId: randomUUID(),
    startDate: friday,
    endDate: friday,
  });
  await openPerson(page, 'Maya');

  await pressButton(page, 'Change working pattern');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Confirm');
  await page.getByText('Working pattern saved').waitFor();

  expect((await api.get(`/leave-requests/${id}`)).request.days).toBe(0);
});
