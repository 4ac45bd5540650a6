// The profile with its sheets and forms.
import { defineScreenshots, openLink } from '../support';

defineScreenshots('profile', async ({ openAs, capture, company, t }) => {
  const { email, password } = company.employees['maya.okafor'];
  const page = await openAs('maya.okafor', '/open/profile');
  const pressButton = key => page.getByRole('button', { name: t(`profile:${key}`) }).click();
  const fillField = (key, text) => page.getByLabel(t(`profile:${key}`), { exact: true }).fill(text);

  await page.getByText(email).waitFor();
  await capture(page, 'profile');

  await page.getByRole('button', { name: t('profile:signOut.action') }).scrollIntoViewIfNeeded();
  await capture(page, 'profile-account');

  await pressButton('language.title');
  await capture(page, 'profile-language');
  await page.getByRole('button', { name: t('ui:close') }).click();

  await pressButton('signOut.action');
  await capture(page, 'profile-sign-out');
  await pressButton('signOut.cancel');

  await pressButton('account.password');
  await fillField('changePassword.current', password);
  await fillField('changePassword.new', 'short');
  await pressButton('changePassword.submit');
  await capture(page, 'profile-change-password');

  await openLink(page, '/open/profile');
  await page.getByText(email).click();
  await fillField('changeEmail.email', `new.${email}`);
  await fillField('changeEmail.password', password);
  await capture(page, 'profile-change-email');

  await pressButton('changeEmail.submit');
  await page.getByText(t('profile:changeEmail.sentTitle')).waitFor();
  await capture(page, 'profile-confirm-email');
});
