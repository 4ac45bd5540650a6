// The development server's own features: the demo company and the mail page.
import { createApiClient, createCompany, demoSeed, expect, test, waitForMail } from './support';
import { controlUrl } from './support/settings';

for (const key of demoSeed.demoLogins) {
  test(`opens the app signed in as ${key}`, async ({ openApp }) => {
    const { employees } = await createCompany(demoSeed);

    const page = await openApp(employees[key]);

    await expect(page.getByText(demoSeed.company.name)).toBeVisible();
  });
}

test('shows a sent mail on the mail page', async ({ page }) => {
  const { email } = (await createCompany()).employees['maya.okafor'];
  await (await createApiClient()).post('/auth/magic-link', { email });
  const { links } = await waitForMail(email);

  await page.goto(controlUrl);
  await page.getByRole('link', { name: email }).click();

  await expect(page.frameLocator('iframe').locator(`a[href="${links[0]}"]`).first()).toBeVisible();
});
