import { defineScreenshots, fillField, openLink, pressButton, setOffline } from '../support';
import { captureLoadStates } from '../support/loadStates';

const LIST_LINK = '/open/surveys';
const TAB_LINK = '/open/admin/surveys';

const openRow = (page, name) => page.getByRole('button', { name }).click();

defineScreenshots('answering a survey', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor', LIST_LINK);
  const goNext = () => pressButton(page, t('surveys:flow.next'));
  await page.getByText('Autumn pulse').waitFor();
  await capture(page, 'surveys-list');

  await openRow(page, 'Winter wellbeing');
  for (let index = 0; index < 2; index++) {
    await page.getByRole('radio').nth(3).click();
    await goNext();
  }
  await page.getByRole('radio').nth(3).click();
  await capture(page, 'surveys-scale');
  await goNext();
  await page.getByRole('radio').first().click();
  await goNext();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await capture(page, 'surveys-multiple');
  await goNext();
  await fillField(page, t('surveys:flow.answerLabel'), 'Keep the canteen open for the late shift.');
  await capture(page, 'surveys-text');

  await setOffline(page, true);
  await pressButton(page, t('surveys:flow.submit'));
  await page.getByText(t('surveys:state.waiting.message')).waitFor();
  await capture(page, 'surveys-waiting');
  await setOffline(page, false);
  await page.getByText(t('surveys:state.sent.message_anonymous')).waitFor();
  await capture(page, 'surveys-sent');

  await pressButton(page, t('actions.done'));
  await openRow(page, 'Winter wellbeing');
  await capture(page, 'surveys-already-submitted');
});

defineScreenshots('managing surveys', async ({ openAs, capture, t }) => {
  const page = await openAs('chloe.whitmore', TAB_LINK);
  await page.getByText('Autumn pulse').waitFor();
  await capture(page, 'surveys-admin');

  await openRow(page, 'Autumn pulse');
  await page.getByText(t('surveys:results.average')).waitFor();
  await capture(page, 'surveys-admin-results');
  const textsLink = page.getByText(t('surveys:results.readAll', { count: 5 }));
  await textsLink.scrollIntoViewIfNeeded();
  await capture(page, 'surveys-admin-results-end');
  await textsLink.click();
  await page.getByText(t('surveys:results.sorted')).waitFor();
  await capture(page, 'surveys-admin-texts');

  await openLink(page, TAB_LINK);
  await openRow(page, 'Winter wellbeing');
  await page.getByText(t('surveys:results.hidden.not_closed.title')).waitFor();
  await capture(page, 'surveys-admin-results-hidden');

  await openLink(page, TAB_LINK);
  await openRow(page, 'Spring team day');
  await openRow(page, 'What shall we do?');
  await page.getByText(t('surveys:editor.removeQuestion')).scrollIntoViewIfNeeded();
  await capture(page, 'surveys-admin-question');

  await openLink(page, TAB_LINK);
  await pressButton(page, t('surveys:manage.new'));
  await capture(page, 'surveys-admin-new');
  await openRow(page, t('surveys:templates.pulse.title'));
  await capture(page, 'surveys-admin-editor');
  await pressButton(page, t('surveys:preview.title'));
  await capture(page, 'surveys-admin-preview');
  await pressButton(page, t('actions.close'));
  await pressButton(page, t('surveys:editor.publish.action'));
  await capture(page, 'surveys-admin-publish');
});

defineScreenshots(
  'survey states',
  async ({ openAs, capture, t }) => {
    const page = await openAs('chloe.whitmore', TAB_LINK);
    await page.getByText(t('surveys:manage.emptyHint')).waitFor();
    await capture(page, 'surveys-admin-empty');

    await captureLoadStates(page, {
      capture,
      name: 'surveys',
      link: LIST_LINK,
      apiPath: '/surveys',
      errorTitle: t('surveys:list.errorTitle'),
    });
    await page.unrouteAll();
    await pressButton(page, t('actions.retry'));
    await page.getByText(t('surveys:list.emptyHint')).waitFor();
    await capture(page, 'surveys-empty');
  },
  { surveys: [] },
);
