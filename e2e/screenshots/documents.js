import { defineScreenshots, pressButton } from '../support';

const POLICY_TITLE = 'IT and data security policy';

defineScreenshots('documents', async ({ openAs, capture }) => {
  const page = await openAs('maya.okafor', '/open/documents');
  await page.getByText(POLICY_TITLE).waitFor();
  await capture(page, 'documents-list');

  await page.getByText(POLICY_TITLE).click();
  await page.getByRole('checkbox').click();
  await capture(page, 'documents-acknowledge');
});

defineScreenshots('documents console', async ({ openAs, capture, t }) => {
  const page = await openAs('chloe.whitmore', '/open/admin/documents');
  await page.getByText(POLICY_TITLE).waitFor();
  await capture(page, 'documents-hr-list');

  await pressButton(page, t('documents:form.add'));
  await capture(page, 'documents-hr-add');
  await pressButton(page, t('common:actions.close'));

  await page.getByText(POLICY_TITLE).click();
  await page.getByText('Jonas Berg').waitFor();
  await capture(page, 'documents-hr-readers');

  await pressButton(page, t('documents:form.editOrReplace'));
  await capture(page, 'documents-hr-edit');
});
