import {
  defineScreenshots,
  demoSeed,
  failRequests,
  fillField,
  openLink,
  pressButton,
  setOffline,
} from '../support';

defineScreenshots('sign-in', async ({ openAs, capture, company, t }) => {
  const page = await openAs(null);
  await fillField(page, t('auth:fields.email'), company.employees['maya.okafor'].email);
  await fillField(page, t('auth:fields.password'), 'not the password');
  await capture(page, 'auth-sign-in');

  await pressButton(page, t('auth:signIn.submit'));
  await page.getByText(t('auth:errors.invalid_credentials')).waitFor();
  await capture(page, 'auth-sign-in-refused');

  await pressButton(page, t('auth:signIn.emailLink'));
  await page.getByText(t('auth:checkMail.title')).waitFor();
  await capture(page, 'auth-check-mail');

  await pressButton(page, t('ui:back'));
  await pressButton(page, t('auth:signIn.forgotPassword'));
  await page.getByText(t('auth:resetPassword.subtitle')).waitFor();
  await capture(page, 'auth-forgot-password');

  await pressButton(page, t('auth:resetPassword.submit'));
  await pressButton(page, t('auth:setPassword.submit'));
  await page.getByText(t('auth:errors.code_required')).waitFor();
  await capture(page, 'auth-reset-code');
});

defineScreenshots('mail links', async ({ openAs, capture, t }) => {
  const page = await openAs(null, '/link/invite#EXPIRED');
  await page.getByText(t('auth:setPassword.inviteSubtitle')).waitFor();
  await capture(page, 'auth-set-password');

  await openLink(page, '/link/sign-in#EXPIRED');
  await page.getByText(t('auth:link.expiredTitle')).waitFor();
  await capture(page, 'auth-link-expired');

  await openLink(page, '/');
  await pressButton(page, t('auth:signIn.submit'));
  await page.getByText(t('auth:errors.email_required')).waitFor();
  await capture(page, 'auth-sign-in-errors');

  await pressButton(page, t('auth:signIn.inviteCode'));
  await page.getByText(t('auth:setPassword.inviteSubtitle')).waitFor();
  await capture(page, 'auth-invite-code');
});

defineScreenshots('session and guards', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor', '/link/sign-in#EXPIRED');
  await page.getByText(t('auth:link.signedInTitle')).waitFor();
  await capture(page, 'auth-link-signed-in');

  await openLink(page, '/open/approvals');
  await page.getByText(t('ui:accessDenied.title')).waitFor();
  await capture(page, 'auth-access-denied');

  await openLink(page, '/open/unknown');
  await page.getByText(t('states.notFoundTitle')).waitFor();
  await capture(page, 'not-found');

  await setOffline(page, true);
  await openLink(page, '/open/announcements');
  await page.getByText(t('states.offlineHint')).waitFor();
  await capture(page, 'offline-without-copy');
  await setOffline(page, false);

  await failRequests(page, '/home', 401, 'unauthenticated');
  await failRequests(page, '/auth/refresh', 401, 'unauthenticated');
  await openLink(page, '/');
  await page.getByText(t('auth:signIn.sessionExpired')).waitFor();
  await capture(page, 'auth-session-expired');
});

defineScreenshots('too many attempts', async ({ openAs, capture, company, t }) => {
  const page = await openAs(null);
  await page.route('**/api/auth/login', route =>
    route.fulfill({
      status: 429,
      json: { code: 'too_many_attempts', message: 'too_many_attempts', retryAfterSeconds: 900 },
    }),
  );
  await fillField(page, t('auth:fields.email'), company.employees['maya.okafor'].email);
  await fillField(page, t('auth:fields.password'), 'not the password');
  await pressButton(page, t('auth:signIn.submit'));
  await page.getByRole('alert').waitFor();
  await capture(page, 'auth-too-many-attempts');
});

defineScreenshots(
  'module off',
  async ({ openAs, capture, t }) => {
    const page = await openAs('maya.okafor', '/open/holidays');
    await page.getByText(t('ui:moduleOff.title')).waitFor();
    await capture(page, 'module-off');
  },
  { company: { ...demoSeed.company, enabledModules: ['expenses'] } },
);

defineScreenshots('crash', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor');
  // A list whose item is null fails to render.
  await page.route('**/api/announcements*', route => route.fulfill({ json: { items: [null] } }));
  await openLink(page, '/open/announcements');
  await page.getByText(t('crash.title')).waitFor();
  await capture(page, 'crash');
});
