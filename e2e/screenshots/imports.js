// The upload page, and each step of the staff import.
import { chooseUploadFiles, defineScreenshots, openUploadPage } from '../support';
import { captureLoadStates } from '../support/loadStates';
import { buildCsvFile, buildPeople } from '../support/staffFile';

const HEADER = [
  'Name',
  'Work email',
  'Job title',
  'Department',
  'Manager email',
  'Start date',
  'Allowance',
];
const [EMAIL_INDEX, START_DATE_INDEX, ALLOWANCE_INDEX] = [1, 5, 6];

defineScreenshots('imports', async ({ openAs, capture, company, t }) => {
  const page = await openAs('chloe.whitmore', '/open/staff-import');
  const pressButton = (key, values) =>
    page
      .getByRole('button', { name: t(key, values) })
      .first()
      .click();
  const goBack = () => pressButton('ui:back');
  const rows = buildPeople(40).map(({ fullName, email, managerEmail }) => [
    fullName,
    email,
    'Production operative',
    'Bakery',
    managerEmail,
    '03/04/2021',
    '27,5',
  ]);
  rows.push(['', company.employees['maya.okafor'].email, 'Senior buyer', '', '', '', '30']);

  await pressButton('uploads:mail.title');
  await page.getByText(t('uploads:mailed')).waitFor();
  await capture(page, 'import-start');

  const frame = await openUploadPage(page, t('uploads:here.title'));
  await chooseUploadFiles(frame, buildCsvFile([HEADER], 'Staff January.csv'));
  await frame.locator('.refused').waitFor();
  await capture(page, 'import-upload-page');

  const faultyRows = structuredClone(rows);
  faultyRows[10][EMAIL_INDEX] = 'keira.lowe(at)fernhill';
  faultyRows[10][ALLOWANCE_INDEX] = '27,3';
  faultyRows[21][START_DATE_INDEX] = '31/02/2021';
  await chooseUploadFiles(frame, buildCsvFile([HEADER, ...faultyRows], 'Staff January.csv'));
  await page.getByRole('radio').first().waitFor();
  await capture(page, 'import-date-question');

  await pressButton('imports:columns.title');
  await capture(page, 'import-columns');
  await pressButton('imports:columns.done');

  await page.getByRole('radio').first().click();
  await page.getByText(t('imports:uploadAgain')).scrollIntoViewIfNeeded();
  await capture(page, 'import-problems');

  rows[0][START_DATE_INDEX] = '15/03/2021';
  await chooseUploadFiles(
    await openUploadPage(page, t('uploads:here.title')),
    buildCsvFile([HEADER, ...rows], 'Staff January (2).csv'),
  );
  await page.getByText(t('imports:footer.ready')).waitFor();
  await capture(page, 'import-preview');

  await pressButton('imports:seeAll', { count: 40 });
  await page.getByRole('button', { name: rows[1][0] }).click();
  await capture(page, 'import-rows');
  await goBack();

  await pressButton('imports:confirm', { count: 41 });
  await page.getByText(t('imports:invites.message')).waitFor();
  await capture(page, 'import-invites');
});

defineScreenshots('imports states', async ({ openAs, capture, t }) => {
  await captureLoadStates(await openAs('chloe.whitmore'), {
    capture,
    name: 'import',
    link: '/open/staff-import',
    apiPath: '/staff-import',
    errorTitle: t('imports:errorTitle'),
  });
});
