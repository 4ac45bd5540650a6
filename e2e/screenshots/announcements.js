import { defineScreenshots, openLink } from '../support';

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
  'announcements empty state',
  async ({ openAs, capture, t }) => {
    const page = await openAs('maya.okafor', LIST_LINK);
    await page.getByText(t('announcements:emptyHint')).waitFor();
    await capture(page, 'announcements-empty');
  },
  { announcements: [] },
);
