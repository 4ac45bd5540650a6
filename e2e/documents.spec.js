import {
  chooseUploadFiles,
  createCompany,
  expect,
  openUploadPage,
  pressButton,
  test,
} from './support';
import { buildTextPdf } from './support/textPdf';

const uploadPdf = async (page, text) => {
  await chooseUploadFiles(await openUploadPage(page), buildTextPdf('Handbook.pdf', text));
  await page.getByRole('button', { name: 'Replace', exact: true }).waitFor();
};

test('a replaced document asks an employee to acknowledge it again', async ({ openApp }) => {
  test.slow();
  const { employees } = await createCompany();
  const adminPage = await openApp(employees['chloe.whitmore'], { link: '/open/admin/documents' });
  await pressButton(adminPage, 'Add document');
  await uploadPdf(adminPage, 'First edition');
  await adminPage.getByRole('switch', { name: 'Ask everyone to acknowledge it' }).click();
  await pressButton(adminPage, 'Publish to everyone');
  await adminPage.getByRole('button', { name: /^Handbook/ }).click();

  const page = await openApp(employees['maya.okafor'], { link: '/open/documents' });
  await page.getByRole('button', { name: /^Handbook/ }).click();
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Acknowledge');
  await expect(adminPage.getByText('1 of 3')).toBeVisible();

  await pressButton(adminPage, 'Edit or replace');
  await pressButton(adminPage, 'Replace');
  await uploadPdf(adminPage, 'Second edition');
  await pressButton(adminPage, 'Save changes');

  await expect(adminPage.getByText('Maya Okafor')).toBeVisible();
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await page.getByRole('button', { name: /^Open PDF/ }).click();
  await expect(page.frameLocator('iframe').getByText('Second edition')).toBeAttached();
});
