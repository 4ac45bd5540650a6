// A company from nothing: set-up, the first invite and the checklist. No seed is used.
import { randomUUID } from 'node:crypto';
import {
  createApiClient,
  expect,
  fillField,
  openLink,
  pressButton,
  test,
  waitForMail,
} from './support';
import { acceptInvite, setUpCompany } from './support/admin';

test('gives a new company the time zone and currency of its country', async ({ openApp }) => {
  const founder = await setUpCompany(await openApp(null));

  const api = await createApiClient(founder);
  expect((await api.get('/home')).company).toMatchObject({
    name: 'Harbour Books',
    timeZone: 'Europe/London',
    currencyDefault: 'GBP',
  });
});

test('takes a new company from its checklist to a first employee', async ({ openApp }) => {
  const page = await openApp(null);
  const email = `ben@${randomUUID()}.example`;
  await setUpCompany(page);

  await page.getByRole('button', { name: 'Add your people' }).click();
  await pressButton(page, 'Invite someone');
  await fillField(page, 'Full name', 'Ben Adeyemi');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send invite');
  await expect(page.getByRole('button', { name: /Ben Adeyemi.*Invited/ })).toBeVisible();

  const { links } = await waitForMail(email, /Harbour Books/);
  await acceptInvite(await openApp(null, { link: links[0] }));

  await openLink(page, '/');
  await expect(page.getByText('2 of 4 steps done')).toBeVisible();
});
