import { defineScreenshots, pressButton, setOffline } from '../support';
import { captureLoadStates } from '../support/loadStates';

defineScreenshots('directory', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor', '/open/directory');
  await page.getByRole('button', { name: /Aisha Khan/ }).waitFor();
  await capture(page, 'directory-list');

  await page.getByRole('searchbox').fill('xyz');
  await page.getByText(t('directory:noMatch.title')).waitFor();
  await capture(page, 'directory-no-match');

  await page.getByRole('searchbox').fill('daniel');
  await page.getByRole('button', { name: /Daniel Reid/ }).click();
  await page.getByRole('button', { name: /Jonas Berg/ }).waitFor();
  await capture(page, 'directory-colleague');
});

defineScreenshots('directory states', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor');
  await captureLoadStates(page, {
    capture,
    name: 'directory',
    link: '/open/directory',
    apiPath: '/directory',
    errorTitle: t('directory:errorTitle'),
  });

  await page.unrouteAll();
  await pressButton(page, t('actions.retry'));
  await page.getByRole('button', { name: /Aisha Khan/ }).waitFor();
  await setOffline(page, true);
  await capture(page, 'directory-offline');
});

defineScreenshots('contact details', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor', '/open/profile');
  const openRow = key => page.getByText(t(`directory:${key}.title`), { exact: true }).click();
  await page.getByText('Chidi Okafor').waitFor();
  await capture(page, 'directory-profile');

  for (const key of ['photo', 'phone', 'emergency']) {
    await openRow(key);
    await capture(page, `directory-${key}`);
    await pressButton(page, t('common:actions.close'));
  }

  await openRow('myData');
  await capture(page, 'directory-my-data');
});

defineScreenshots('emergency contact for HR', async ({ openAs, capture }) => {
  const page = await openAs('chloe.whitmore', '/open/admin/people');
  await page.getByRole('button', { name: /Aisha Khan/ }).click();
  await page.getByText('Samina Khan').scrollIntoViewIfNeeded();
  await capture(page, 'directory-hr-contact');
});
