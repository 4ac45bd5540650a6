import {
  buildEmployee,
  buildTeam,
  createApiClient,
  createCompany,
  expect,
  fillField,
  openLink,
  pressButton,
  relaunchApp,
  test,
  waitForMail,
} from './support';

const NEW_PASSWORD = 'a brand new password';

const createMaya = async () => (await createCompany()).employees['maya.okafor'];

const createInvitee = async () => {
  const invitee = buildEmployee('Ben Adeyemi', { status: 'invited', password: undefined });
  const { employees } = await createCompany({ employees: [...buildTeam(), invitee] });
  return employees['ben.adeyemi'];
};

const waitForLink = async (email, subjectPattern) => {
  const { links } = await waitForMail(email, subjectPattern);
  return links.find(link => link.includes('/link/'));
};

const getLinkCode = link => new URL(link).hash.slice(1);

const submitPassword = async (page, email, password) => {
  await fillField(page, 'Work email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
};

const requestMagicLink = async (page, email) => {
  await fillField(page, 'Work email', email);
  await pressButton(page, 'Email me a link');
  return waitForLink(email, /sign-in link/);
};

const submitNewPassword = async page => {
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Set password');
};

const expectHome = page => expect(page.getByText(/^Good \w+, Maya$/)).toBeVisible();

test('signs in with a password and stays signed in after a relaunch', async ({ openApp }) => {
  const maya = await createMaya();
  const page = await openApp(null);

  await submitPassword(page, maya.email.toUpperCase(), maya.password);
  await expectHome(page);
  await relaunchApp(page);

  await expectHome(page);
});

test('refuses a wrong password', async ({ openApp }) => {
  const maya = await createMaya();
  const page = await openApp(null);

  await submitPassword(page, maya.email, 'not the password');

  await expect(page.getByRole('alert')).toContainText('don’t match');
});

test('accepts a magic link once, also after a mail scanner requested it', async ({
  openApp,
  request,
}) => {
  const maya = await createMaya();
  const page = await openApp(null);
  const link = await requestMagicLink(page, maya.email);
  expect((await request.get(link)).ok()).toBe(true);

  await openLink(page, link);
  await expectHome(page);
  const secondPage = await openApp(null, { link });

  await expect(secondPage.getByText('This link no longer works')).toBeVisible();
});

test('signs in with the code pasted from the mail', async ({ openApp }) => {
  const maya = await createMaya();
  const page = await openApp(null);
  const link = await requestMagicLink(page, maya.email);

  await fillField(page, 'Code from the email', ` ${getLinkCode(link).toLowerCase()} `);
  await pressButton(page, 'Sign in');

  await expectHome(page);
});

test('sets the first password from an invite link', async ({ openApp }) => {
  const ben = await createInvitee();
  const page = await openApp(null, { link: await waitForLink(ben.email, /invited you/) });

  await submitNewPassword(page);

  await expect(page.getByRole('heading', { name: 'Onboarding' })).toBeVisible();
});

test('sets the first password with a pasted invite code', async ({ openApp }) => {
  const ben = await createInvitee();
  const link = await waitForLink(ben.email, /invited you/);
  const page = await openApp(null);

  await pressButton(page, 'I have an invite code');
  await fillField(page, 'Code from the email', getLinkCode(link));
  await submitNewPassword(page);

  await expect(page.getByRole('heading', { name: 'Onboarding' })).toBeVisible();
});

test('replaces a forgotten password', async ({ openApp }) => {
  const maya = await createMaya();
  const page = await openApp(null);
  await pressButton(page, 'Forgot password?');
  await fillField(page, 'Work email', maya.email);
  await pressButton(page, 'Send reset link');

  await openLink(page, await waitForLink(maya.email, /Reset your password/));
  await submitNewPassword(page);

  await expectHome(page);
  await expect(createApiClient(maya)).rejects.toMatchObject({ code: 'invalid_credentials' });
});

test('confirms a new email address from its link', async ({ openApp }) => {
  const maya = await createMaya();
  const email = `new.${maya.email}`;
  const api = await createApiClient(maya);
  await api.post('/me/email', { email, password: maya.password });

  const page = await openApp(maya, { link: await waitForLink(email, /Confirm your new email/) });

  await expect(page.getByText('Email confirmed')).toBeVisible();
  expect((await api.get('/home')).employee.email).toBe(email);
});

test('leaves nothing of the employee on the phone after sign-out', async ({ openApp }) => {
  const maya = await createMaya();
  const page = await openApp(maya);
  const readDeviceStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readDeviceStorage).toContain(maya.email);

  await pressButton(page, 'Profile');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Welcome back')).toBeVisible();
  expect(await readDeviceStorage()).not.toContain(maya.id);
});
