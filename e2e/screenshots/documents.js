import { defineScreenshots, openLink, pressButton } from '../support';
import { captureLoadStates } from '../support/loadStates';

const POLICY_TITLE = 'IT and data security policy';

defineScreenshots('documents', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor', '/open/documents');
  await page.getByText(POLICY_TITLE).waitFor();
  await capture(page, 'documents-list');

  await page.getByText(POLICY_TITLE).click();
  await page.getByRole('checkbox').click();
  await capture(page, 'documents-acknowledge');

  await pressButton(page, t('documents:acknowledge'));
  await page.getByText(t('documents:youAcknowledged')).waitFor();
  await capture(page, 'documents-acknowledged');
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

defineScreenshots(
  'documents states',
  async ({ openAs, capture, t }) => {
    const page = await openAs('chloe.whitmore');
    await captureLoadStates(page, {
      capture,
      name: 'documents',
      link: '/open/documents',
      apiPath: '/documents',
      errorTitle: t('documents:errorTitle'),
    });

    await page.unrouteAll();
    await pressButton(page, t('actions.retry'));
    await page.getByText(t('documents:emptyHint')).waitFor();
    await capture(page, 'documents-empty');

    await openLink(page, '/open/admin/documents');
    await page.getByText(t('documents:adminEmptyHint')).waitFor();
    await capture(page, 'documents-hr-empty');
  },
  { documents: [] },
);
