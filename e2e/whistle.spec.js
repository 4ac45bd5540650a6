import {
  buildEmployee,
  buildTeam,
  createApiClient,
  createCompany,
  expect,
  fillField,
  openLink,
  pressButton,
  test,
} from './support';
import { attachPhoto, chooseFirstCategory, submitLookup } from './support/whistle';

const DESCRIPTION = 'The guard on line 2 is removed at night.';
const PIN = '1111222233334444';
const LOOKUP_LABELS = { caseCode: 'Case code', pin: 'Secret PIN', open: 'Open case' };

const createCompanyWithCase = (overrides, company) =>
  createCompany({
    company,
    employees: [...buildTeam(), buildEmployee('Samir Haddad', { role: 'hr_admin' })],
    cases: [
      {
        pin: PIN,
        recipients: ['chloe.whitmore'],
        category: 'safety',
        description: DESCRIPTION,
        ...overrides,
      },
    ],
  });

const sendAnonymousReport = async page => {
  await page.getByRole('button', { name: /^Whistle-blower/ }).click();
  await pressButton(page, 'New report');
  await chooseFirstCategory(page, 'Category', 'Done');
  await fillField(page, 'What happened?', DESCRIPTION);
  await attachPhoto(page, 'Library', 'maya-okafor.png');
  await page.getByRole('button', { name: 'View Photo 1' }).waitFor();
  await pressButton(page, 'Send anonymously');
  const caseCode = await page.getByText(/^[0-9A-Z]{4} [0-9A-Z]{4}$/).innerText();
  const pin = await page.getByText(/^\d{4}( \d{4}){3}$/).innerText();
  await page.getByRole('checkbox', { name: 'I’ve saved my code and PIN' }).click();
  await pressButton(page, 'Done');
  return { caseCode, pin };
};

const followUp = async (page, credentials) => {
  await page.getByRole('button', { name: /^Follow up/ }).click();
  await submitLookup(page, credentials, LOOKUP_LABELS);
};

const sendMessage = async (page, label, text) => {
  await fillField(page, label, text);
  await pressButton(page, 'Send');
  await expect(page.getByLabel(label, { exact: true })).toHaveValue('');
};

const readDeviceStorage = page =>
  page.evaluate(async () => {
    const documents = await (await window.caches.open('documents')).keys();
    return JSON.stringify([
      { ...localStorage },
      { ...window.sessionStorage },
      documents.map(({ url }) => url),
    ]);
  });

test('acceptance check 8: anonymous report', async ({ openApp }) => {
  const { employees } = await createCompany();
  const reporterPage = await openApp(employees['maya.okafor']);
  const credentials = await sendAnonymousReport(reporterPage);

  const hrApi = await createApiClient(employees['chloe.whitmore']);
  const [{ id }] = (await hrApi.get('/whistle/cases?status=received')).items;
  expect(await hrApi.get(`/whistle/cases/${id}`)).not.toHaveProperty('reporterId');

  const hrPage = await openApp(employees['chloe.whitmore'], { link: '/open/admin/cases' });
  await hrPage.getByText(DESCRIPTION).click();
  await expect(hrPage.getByRole('button', { name: 'View Photo 1' }).locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
  await sendMessage(hrPage, 'Write to the reporter', 'Thank you. Which nights?');

  await followUp(reporterPage, credentials);
  await expect(reporterPage.getByText('Thank you. Which nights?')).toBeVisible();
});

test('acceptance check 9: PIN lockout', async ({ openApp }) => {
  const [caseCode] = (await createCompanyWithCase()).caseCodes;
  const page = await openApp(null);
  await pressButton(page, 'Follow up a report');

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await submitLookup(page, { caseCode, pin: String(attempt).repeat(16) }, LOOKUP_LABELS);
    await expect(page.getByText(/don’t match a case/)).toBeVisible();
  }
  await submitLookup(page, { caseCode, pin: PIN }, LOOKUP_LABELS);

  await expect(page.getByText(/Try again in 14:\d\d/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open case' })).toBeDisabled();
});

test('leaves nothing about a report in device storage', async ({ openApp }) => {
  const { employees } = await createCompany();
  const page = await openApp(employees['maya.okafor']);
  const credentials = await sendAnonymousReport(page);
  await followUp(page, credentials);
  await sendMessage(page, 'Write a reply', 'It was on Tuesday.');

  await expect.poll(() => readDeviceStorage(page)).toContain('Fernhill Foods');
  const stored = (await readDeviceStorage(page)).replaceAll(' ', '');
  for (const secret of [
    credentials.caseCode,
    credentials.pin,
    DESCRIPTION,
    'Tuesday',
    'safety',
    'draft:',
    'outbox:',
    '.png',
    'blob:',
  ]) {
    expect(stored).not.toContain(secret.replaceAll(' ', ''));
  }
});

test('sends only tokenless requests while reporting and following up', async ({ openApp }) => {
  const { employees } = await createCompany();
  const page = await openApp(employees['maya.okafor']);
  await page.getByText('Report in confidence').waitFor();
  const requests = [];
  page.on('request', request => request.url().includes('/api/') && requests.push(request));

  await followUp(page, await sendAnonymousReport(page));

  expect(
    requests.map(request => [new URL(request.url()).pathname, request.headers().authorization]),
  ).toEqual([
    ['/api/whistle/cases', undefined],
    ['/api/whistle/lookup', undefined],
  ]);
});

test('follows up from Home while the module is off', async ({ openApp }) => {
  const { employees, caseCodes } = await createCompanyWithCase({}, { enabledModules: ['leave'] });
  const page = await openApp(employees['maya.okafor']);

  await followUp(page, { caseCode: caseCodes[0], pin: PIN });

  await expect(page.getByText(DESCRIPTION)).toBeVisible();
});

test('shows a case to another admin once a recipient adds them', async ({ openApp }) => {
  const { employees } = await createCompanyWithCase();
  const samirPage = await openApp(employees['samir.haddad'], { link: '/open/admin/cases' });
  await expect(samirPage.getByText('No new cases')).toBeVisible();
  const chloePage = await openApp(employees['chloe.whitmore'], { link: '/open/admin/cases' });

  await chloePage.getByText(DESCRIPTION).click();
  await pressButton(chloePage, 'Add a recipient');
  await chloePage.getByRole('radio', { name: 'Samir Haddad' }).click();
  await pressButton(chloePage, 'Add recipient');

  await expect(samirPage.getByText(DESCRIPTION)).toBeVisible();
});

test('closes a case and deletes it', async ({ openApp }) => {
  const { employees, caseCodes } = await createCompanyWithCase();
  const page = await openApp(employees['chloe.whitmore'], { link: '/open/admin/cases' });
  await page.getByText(DESCRIPTION).click();

  for (const name of ['Close case', 'Delete case']) {
    await pressButton(page, name);
    await page.getByRole('dialog').getByRole('button', { name }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await expect(page.getByText('No new cases')).toBeVisible();
  await openLink(page, '/open/follow-up');
  await submitLookup(page, { caseCode: caseCodes[0], pin: PIN }, LOOKUP_LABELS);
  await expect(page.getByText(/don’t match a case/)).toBeVisible();
});
