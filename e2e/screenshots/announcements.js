import { defineScreenshots, openLink, pressButton } from '../support';
import { captureLoadStates } from '../support/loadStates';

const TITLE = 'North car park closed next week';
const LIST_LINK = '/open/announcements';

defineScreenshots('announcements', async ({ openAs, capture, t }) => {
  const page = await openAs('chloe.whitmore');
  const row = page.getByRole('button', { name: TITLE });
  await row.waitFor();
  await capture(page, 'announcements-home');

  await openLink(page, LIST_LINK);
  await page.getByText(t('announcements:latest')).waitFor();
  await capture(page, 'announcements-list');

  await row.click();
  await capture(page, 'announcements-detail');

  await openLink(page, '/open/admin/announcements');
  await page.getByText(t('announcements:latest')).waitFor();
  await capture(page, 'announcements-admin');

  await row.click();
  await capture(page, 'announcements-admin-editor');
});

defineScreenshots(
  'announcements states',
  async ({ openAs, capture, t }) => {
    const page = await openAs('maya.okafor');
    await captureLoadStates(page, {
      capture,
      name: 'announcements',
      link: LIST_LINK,
      apiPath: '/announcements',
      errorTitle: t('announcements:errorTitle'),
    });

    await page.unrouteAll();
    await pressButton(page, t('actions.retry'));
    await page.getByText(t('announcements:emptyHint')).waitFor();
    await capture(page, 'announcements-empty');
  },
  { announcements: [] },
);
