import { createCompany, expect, fillField, pressButton, test } from './support';
import { pickPhoto } from './support/photos';

test('a colleague sees a new phone number and photo without reloading', async ({ openApp }) => {
  const { employees } = await createCompany();
  const managerPage = await openApp(employees['daniel.reid'], { link: '/open/directory' });
  const otherRow = managerPage.getByRole('button', { name: /Chloe Whitmore/ });
  await otherRow.waitFor();
  await managerPage.getByRole('searchbox').fill('oka');
  await expect(otherRow).toBeHidden();
  await managerPage.getByRole('button', { name: /Maya Okafor/ }).click();

  const page = await openApp(employees['maya.okafor'], { link: '/open/profile' });
  await page.getByRole('button', { name: /^Phone/ }).click();
  await fillField(page, 'Phone number', '07700 900123');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /^Photo/ }).click();
  await pickPhoto(page, 'Library');
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await pressButton(page, 'Save');

  await expect(managerPage.getByText('07700 900123')).toBeVisible();
  await expect(managerPage.getByTestId('person-photo').last().locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('My data downloads a ZIP', async ({ openApp }) => {
  const { employees } = await createCompany();
  const page = await openApp(employees['maya.okafor'], { link: '/open/profile' });
  await page.getByRole('button', { name: /^My data/ }).click();

  const linkResponse = page.waitForResponse(/me\/data-export/);
  await pressButton(page, 'Download');
  const archive = await page.request.get((await (await linkResponse).json()).url);

  expect((await archive.body()).includes('my-data.html')).toBe(true);
  await expect(page.getByText('Download your data')).toBeHidden();
});
