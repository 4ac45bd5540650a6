import { defineScreenshots, failRequests, openLink } from '../support';
import { captureLoadStates } from '../support/loadStates';

const INBOX_LINK = '/open/notifications';

defineScreenshots('notifications', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor');
  const bell = page.getByRole('button', { name: t('notifications:bellUnread') });
  await bell.waitFor();
  await capture(page, 'notifications-home');

  await bell.click();
  await page.getByText(t('notifications:groups.earlier')).waitFor();
  await capture(page, 'notifications-inbox');

  await page.getByRole('button', { name: t('notifications:mail.title') }).click();
  await page.getByRole('switch', { name: t('notifications:mail.categories.surveys') }).click();
  await capture(page, 'notifications-mail');

  const managerPage = await openAs('daniel.reid');
  await captureLoadStates(managerPage, {
    capture,
    name: 'notifications',
    link: INBOX_LINK,
    apiPath: '/notifications',
    errorTitle: t('notifications:errorTitle'),
  });

  await failRequests(managerPage, '/me/mail-settings');
  await managerPage.getByRole('button', { name: t('notifications:mail.title') }).click();
  await managerPage.getByText(t('notifications:mail.errorTitle')).waitFor();
  await capture(managerPage, 'notifications-mail-error');

  await managerPage.unrouteAll({ behavior: 'ignoreErrors' });
  await openLink(managerPage, INBOX_LINK);
  await managerPage.getByText(t('notifications:groups.earlier')).waitFor();
  await capture(managerPage, 'notifications-manager');

  await managerPage.route('**/api/notifications', route => route.fulfill({ json: { items: [] } }));
  await managerPage.getByRole('button', { name: t('notifications:markAllRead') }).click();
  await managerPage.getByText(t('notifications:empty.title')).waitFor();
  await capture(managerPage, 'notifications-empty');
});
