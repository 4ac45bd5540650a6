import { defineScreenshots, openLink, pressButton } from '../support';
import { captureLoadStates } from '../support/loadStates';
import { pickPhoto } from '../support/photos';

const CHECKLIST_LINK = '/open/onboarding';
const TAB_LINK = '/open/admin/onboarding';

const openRow = (page, text) => page.getByRole('button').filter({ hasText: text }).first().click();

defineScreenshots('onboarding checklist', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor', CHECKLIST_LINK);
  await page.getByText('Read the allergen handbook').waitFor();
  await capture(page, 'onboarding-checklist');

  await openRow(page, 'Read the allergen handbook');
  await page.getByText(t('pdf:open')).waitFor();
  await capture(page, 'onboarding-read');

  await openLink(page, CHECKLIST_LINK);
  await openRow(page, 'Upload hygiene certificate');
  await pickPhoto(page, t('photo:camera'));
  await page.getByText(t('onboarding:task.photoName', { number: 1 })).waitFor();
  await capture(page, 'onboarding-upload');

  await openLink(page, CHECKLIST_LINK);
  await openRow(page, 'Acknowledge the travel policy');
  await page.getByRole('checkbox').click();
  await capture(page, 'onboarding-acknowledge');

  await openLink(page, CHECKLIST_LINK);
  await openRow(page, 'Upload proof of right to work');
  await page.getByText(t('onboarding:task.private')).waitFor();
  await capture(page, 'onboarding-photos');
});

defineScreenshots('onboarding states', async ({ openAs, capture, t }) => {
  const page = await openAs('daniel.reid', '/open/home');
  await captureLoadStates(page, {
    capture,
    name: 'onboarding',
    link: CHECKLIST_LINK,
    apiPath: '/onboarding-tasks',
    errorTitle: t('onboarding:errorTitle'),
  });

  await page.unrouteAll();
  await openLink(page, CHECKLIST_LINK);
  await page.getByText(t('onboarding:emptyTitle')).waitFor();
  await capture(page, 'onboarding-empty');
});

defineScreenshots('onboarding review', async ({ openAs, capture, t }) => {
  const page = await openAs('chloe.whitmore', TAB_LINK);
  await page.getByText(t('onboarding:views.open'), { exact: true }).click();
  await page.getByText('Maya Okafor').waitFor();
  await capture(page, 'onboarding-hr-joiners');

  await openRow(page, 'Maya Okafor');
  await page.getByText('Fill in emergency contacts').waitFor();
  await capture(page, 'onboarding-hr-checklist');

  await openRow(page, 'Fill in emergency contacts');
  await page.getByText('Chidi Okafor').waitFor();
  await capture(page, 'onboarding-hr-answers');

  await pressButton(page, t('onboarding:sendBack.label', { name: 'Maya' }));
  await page.getByRole('textbox').fill('Please add the country code.');
  await capture(page, 'onboarding-hr-send-back');
  await pressButton(page, t('onboarding:sendBack.confirm'));
  await page.getByText(t('onboarding:sendBack.done', { name: 'Maya' })).waitFor();

  const joinerPage = await openAs('maya.okafor', CHECKLIST_LINK);
  await openRow(joinerPage, 'Fill in emergency contacts');
  await joinerPage.getByText('Please add the country code.').waitFor();
  await capture(joinerPage, 'onboarding-form');

  await joinerPage.getByText(t('onboarding:task.notes.form')).scrollIntoViewIfNeeded();
  await capture(joinerPage, 'onboarding-form-end');
});

defineScreenshots('onboarding templates', async ({ openAs, capture, t }) => {
  const page = await openAs('chloe.whitmore', TAB_LINK);
  await page.getByText('Production and warehouse').waitFor();
  await capture(page, 'onboarding-hr-templates');

  await openRow(page, 'Production and warehouse');
  await page.getByText(t('onboarding:template.duplicate')).waitFor();
  await capture(page, 'onboarding-hr-template');

  await pressButton(page, t('onboarding:template.assign'));
  await capture(page, 'onboarding-hr-assign');
  await pressButton(page, t('common:actions.close'));

  await pressButton(page, t('onboarding:template.edit'));
  await capture(page, 'onboarding-hr-editor');

  await pressButton(page, t('ui:reorder.start'));
  await capture(page, 'onboarding-hr-editor-reorder');
  await pressButton(page, t('ui:reorder.done'));

  await openRow(page, 'Fill in emergency contacts');
  await capture(page, 'onboarding-hr-editor-task');

  await openRow(page, 'Relationship');
  await capture(page, 'onboarding-hr-editor-question');
});

defineScreenshots(
  'onboarding console states',
  async ({ openAs, capture, t }) => {
    const page = await openAs('chloe.whitmore', TAB_LINK);
    await page.getByText(t('onboarding:templates.emptyTitle')).waitFor();
    await capture(page, 'onboarding-hr-templates-empty');

    await page.getByRole('tab', { name: t('onboarding:views.open') }).click();
    await page.getByText(t('onboarding:joiners.openEmpty')).waitFor();
    await capture(page, 'onboarding-hr-joiners-empty');
  },
  { onboardingTemplates: [] },
);
