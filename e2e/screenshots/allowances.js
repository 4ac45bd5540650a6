import { defineScreenshots, getButton, getDate, openLink } from '../support';
import { addPublicHoliday, chooseOption } from '../support/allowances';
import { selectDates } from '../support/leave';
import { captureLoadStates } from '../support/loadStates';

const TAB_LINK = '/open/admin/allowances';
const CALENDARS_LINK = '/open/public-holidays';

defineScreenshots('allowances', async ({ openAs, capture, t }) => {
  const page = await openAs('chloe.whitmore', TAB_LINK);
  await getButton(page, /Aisha/).waitFor();
  await capture(page, 'allowances-list');

  await getButton(page, t('allowances:tools.export')).click();
  await capture(page, 'allowances-export');

  await openLink(page, TAB_LINK);
  await getButton(page, t('allowances:tools.bulk')).click();
  await page.getByLabel(t('allowances:bulk.fullTimeDays')).fill('27');
  await capture(page, 'allowances-bulk');
  await getButton(page, t('allowances:bulk.preview')).click();
  await getButton(page, t('allowances:bulk.confirm')).waitFor();
  await capture(page, 'allowances-bulk-preview');

  await openLink(page, '/open/carry-over');
  await page.getByText(t('allowances:carryOver.hint')).waitFor();
  await capture(page, 'allowances-carry-over');
});

defineScreenshots('allowances states', async ({ openAs, capture, t }) => {
  await captureLoadStates(await openAs('chloe.whitmore'), {
    capture,
    name: 'allowances',
    link: TAB_LINK,
    apiPath: '/allowances',
    errorTitle: t('allowances:errorTitle'),
  });
});

defineScreenshots('one allowance', async ({ openAs, capture, t }) => {
  const page = await openAs('chloe.whitmore', TAB_LINK);
  const openEmployee = async name => {
    await openLink(page, TAB_LINK);
    await page.getByRole('searchbox').fill(name);
    await getButton(page, name).click();
    await getButton(page, t('allowances:edit.title')).waitFor();
  };

  await openEmployee('Maya');
  await capture(page, 'allowances-employee');
  await getButton(page, t('leave:status.approved')).first().click();
  await getButton(page, t('allowances:cancel.action', { name: 'Maya' })).click();
  await capture(page, 'allowances-cancel');

  await openEmployee('Maya');
  await getButton(page, t('allowances:record.action')).click();
  await selectDates(page, [getDate('tue+1'), getDate('thu+1')]);
  await capture(page, 'allowances-record');

  await openEmployee('Adeyemi');
  await capture(page, 'allowances-joiner');
  await getButton(page, t('allowances:edit.title')).click();
  await capture(page, 'allowances-edit');
});

defineScreenshots('public holidays', async ({ openAs, capture, t }) => {
  const page = await openAs('chloe.whitmore', CALENDARS_LINK);
  await getButton(page, /England/).waitFor();
  await capture(page, 'allowances-calendars');

  await getButton(page, t('allowances:calendars.add')).click();
  await chooseOption(page, t('allowances:calendars.country'), 'DE');
  await chooseOption(page, t('allowances:calendars.region'), 'DE-BY');
  await capture(page, 'allowances-calendar-new');
  await getButton(page, t('allowances:calendars.add')).click();
  await getButton(page, t('allowances:calendars.delete.action')).scrollIntoViewIfNeeded();
  await capture(page, 'allowances-calendar-actions');
  await getButton(page, t('allowances:calendars.rename')).click();
  await capture(page, 'allowances-calendar-rename');

  await openLink(page, CALENDARS_LINK);
  await getButton(page, /England/).click();
  await getButton(page, /Good Friday/).waitFor();
  await capture(page, 'allowances-calendar');

  await addPublicHoliday(page, {
    action: t('allowances:holiday.add'),
    save: t('actions.save'),
    date: getDate('thu+2'),
  });
  await getButton(page, t('allowances:recount.confirm')).waitFor();
  await capture(page, 'allowances-recount');
  await getButton(page, t('allowances:recount.confirm')).click();
  await getButton(page, /Company day/).click();
  await capture(page, 'allowances-public-holiday');
});

defineScreenshots('holiday suggestions', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor', '/open/holidays/new');
  await page.getByLabel(t('leave:suggestions.title')).waitFor();
  await capture(page, 'allowances-suggestions');

  await page.getByLabel(t('leave:suggestions.title')).getByRole('button').first().click();
  await capture(page, 'allowances-suggestion-selected');
});
