// The profile against the server: language, password, email and sign-out.
import { createApiClient, createCompany, expect, relaunchApp, test, waitForMail } from './support';

const openProfile = async openApp => {
  const { employees } = await createCompany();
  const employee = employees['maya.okafor'];
  const page = await openApp(employee);
  await page.getByRole('button', { name: 'Profile' }).click();
  return { employee, page };
};

const fetchOwnEmail = async credentials => {
  const api = await createApiClient(credentials);
  return (await api.get('/home')).employee.email;
};

test('applies the chosen language on another phone', async ({ openApp }) => {
  const { employee, page } = await openProfile(openApp);

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('button', { name: 'Abmelden' }).waitFor();

  const otherPage = await openApp(employee);
  await expect(otherPage.getByText('Resturlaub')).toBeVisible();
});

test('signs in with a changed password', async ({ openApp }) => {
  const { employee, page } = await openProfile(openApp);
  const password = 'a much longer passphrase';

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(employee.password);
  await page.getByLabel('New password').fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByText('Password changed').waitFor();

  expect(await fetchOwnEmail({ ...employee, password })).toBe(employee.email);
});

test('changes the email with the mailed code', async ({ openApp }) => {
  const { employee, page } = await openProfile(openApp);
  const email = `new.${employee.email}`;

  await page.getByText(employee.email).click();
  await page.getByLabel('New email').fill(email);
  await page.getByLabel('Your password').fill(employee.password);
  await page.getByRole('button', { name: 'Send confirmation' }).click();
  const { links } = await waitForMail(email);
  await page.getByLabel('Code from the email').fill(links[0].split('#')[1]);
  await page.getByRole('button', { name: 'Confirm email' }).click();

  await expect(page.getByRole('button', { name: email })).toBeVisible();
});

test('stays signed out after a relaunch', async ({ openApp }) => {
  const { page } = await openProfile(openApp);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('Welcome back').waitFor();
  await relaunchApp(page);

  await expect(page.getByText('Welcome back')).toBeVisible();
});
