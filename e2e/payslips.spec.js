import {
  createApiClient,
  createCompany,
  expect,
  fillField,
  getButton,
  pressButton,
  test,
} from './support';
import { buildCsv, printPdf, uploadFiles } from './support/payslips';

const TAB_LINK = '/open/admin/payslips';
const MAYA_HTML = '<h1>Maya Okafor</h1><p>Net pay £2,615.40</p>';
const DANIEL_HTML = '<h1>Daniel Reid</h1><p>Net pay £3,100.00</p>';
const FIGURES = buildCsv(
  'Name;Gross;Deductions;Net\nMaya Okafor;3450,00;834,60;2615,40\nDaniel Reid;4200,00;1100,00;3100,00',
);
// The job runs every 2 seconds, and its first PDF starts PDFium.
const PROCESSING = { timeout: 45_000 };

const uploadBatch = async (page, htmlByName) => {
  await pressButton(page, 'Start a batch');
  await pressButton(page, 'Continue');
  const files = [FIGURES];
  for (const [name, html] of Object.entries(htmlByName)) {
    files.push(await printPdf(page, name, html));
  }
  await uploadFiles(page, files);
};

test('acceptance check 7: payslip privacy', async ({ openApp }) => {
  const { employees } = await createCompany({
    payslips: [{ employee: 'maya.okafor', grossMinor: [345000], deductionsMinor: [83460] }],
  });
  const { items } = await (await createApiClient(employees['maya.okafor'])).get('/payslips');

  const page = await openApp(employees['daniel.reid'], { link: `/open/payslips/${items[0].id}` });

  await expect(page.getByText('Access denied')).toBeVisible();
});

test('an uploaded batch is published, and its owner opens the PDF', async ({ openApp }) => {
  const { employees } = await createCompany();
  const admin = await openApp(employees['chloe.whitmore'], { link: TAB_LINK });
  await uploadBatch(admin, { 'maya-okafor.pdf': MAYA_HTML, 'daniel-reid.pdf': DANIEL_HTML });
  await getButton(admin, 'Publish 2 payslips').click(PROCESSING);
  await pressButton(admin, 'Publish now');
  await expect(admin.getByText('2 payslips published')).toBeVisible();

  const page = await openApp(employees['maya.okafor'], { link: '/open/payslips' });
  await getButton(page, /Paid.*£2,615.40/).click();
  await pressButton(page, 'Open PDF');

  const viewer = page.frameLocator('iframe');
  await expect(viewer.getByAltText('Page 1 of 1')).toHaveJSProperty('naturalHeight', 2000);
  await viewer.getByText('Read as text').click();
  await expect(viewer.getByText('Maya Okafor')).toBeVisible();
});

test('two swapped PDFs are caught before publishing', async ({ openApp }) => {
  const { employees } = await createCompany();
  const page = await openApp(employees['chloe.whitmore'], { link: TAB_LINK });

  await uploadBatch(page, { 'maya-okafor.pdf': DANIEL_HTML, 'daniel-reid.pdf': MAYA_HTML });

  await expect(page.getByText('The PDF names Daniel Reid')).toBeVisible(PROCESSING);
  await expect(page.getByText('The PDF names Maya Okafor')).toBeVisible();
  await expect(getButton(page, /^Publish \d/)).toBeHidden();
});

test('a typed payslip with a scan is ready once HR has confirmed it', async ({ openApp }) => {
  const { employees } = await createCompany();
  const page = await openApp(employees['chloe.whitmore'], { link: TAB_LINK });
  await getButton(page, 'Add one payslip').click();
  await getButton(page, /^Employee,/).click();
  await getButton(page, 'Maya Okafor').click();
  await fillField(page, 'Gross pay', '3450');
  await fillField(page, 'Deductions', '834.60');
  await fillField(page, 'Net pay', '2615.40');
  await pressButton(page, 'Save');
  await uploadFiles(page, [await printPdf(page, 'maya-okafor.pdf', '<hr>')]);

  await getButton(page, 'A scan that we can’t check').click(PROCESSING);
  await pressButton(page, 'Open PDF');
  await page.frameLocator('iframe').getByAltText('Page 1 of 1').waitFor();
  await getButton(page, 'Back').click();
  await pressButton(page, 'Confirm it’s correct');

  await expect(getButton(page, 'Publish 1 payslip')).toBeVisible();
});
