import { defineScreenshots, getButton, getDate, pressButton, setOffline } from '../support';
import { selectDates } from '../support/leave';
import { captureLoadStates } from '../support/loadStates';

const LIST_LINK = '/open/absences';

defineScreenshots('absence', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor', LIST_LINK);
  const sicknessRow = getButton(page, new RegExp(`^${t('absence:types.sickness')}`)).first();
  await sicknessRow.waitFor();
  await capture(page, 'absence-list');

  await pressButton(page, t('absence:sickness.report.title'));
  await capture(page, 'absence-report');

  await pressButton(page, t('absence:sickness.report.submit'));
  await page.getByText(t('absence:sickness.report.done')).waitFor();
  await capture(page, 'absence-reported');

  await getButton(page, new RegExp(`${t('absence:status.sick')}$`)).click();
  await getButton(page, t('absence:withdraw.report.action')).waitFor();
  await capture(page, 'absence-detail');

  await pressButton(page, t('absence:withdraw.report.action'));
  await capture(page, 'absence-withdraw');
  await pressButton(page.getByRole('dialog'), t('ui:dismissSheet'));

  await pressButton(page, t('absence:sickness.return.title'));
  await capture(page, 'absence-return');

  const requestPage = await openAs('maya.okafor', `${LIST_LINK}/new`);
  await getButton(requestPage, t('leave:form.send')).waitFor();
  await capture(requestPage, 'absence-request');

  await pressButton(requestPage, t('leave:form.send'));
  await requestPage.getByRole('alert').first().waitFor();
  await setOffline(requestPage, true);
  await capture(requestPage, 'absence-request-errors');
});

defineScreenshots('absence approvers', async ({ openAs, capture, t }) => {
  const page = await openAs('daniel.reid', '/open/approvals');
  await page.getByRole('tab', { name: t('approvals:absence.tab') }).click();
  await page.getByText(t('absence:types.parental')).waitFor();
  await capture(page, 'absence-approvals');

  await getButton(page, /Jonas Berg/).click();
  await capture(page, 'absence-approval');

  const calendarPage = await openAs('daniel.reid', '/open/team-calendar');
  await selectDates(calendarPage, [getDate('mon')]);
  await capture(calendarPage, 'absence-calendar');

  const adminPage = await openAs('chloe.whitmore', LIST_LINK);
  await adminPage.getByRole('tab', { name: t('absence:list.team.tab') }).click();
  await getButton(adminPage, /Jonas Berg/).waitFor();
  await capture(adminPage, 'absence-team');

  await adminPage.getByRole('tab', { name: t('absence:list.review.tab') }).click();
  await adminPage.getByText(t('absence:list.reviewHeading')).waitFor();
  await capture(adminPage, 'absence-reviews');

  await getButton(adminPage, /Ravi Shah/).click();
  await getButton(adminPage, t('absence:review.refund.action')).waitFor();
  await capture(adminPage, 'absence-review');

  await pressButton(adminPage, t('absence:review.refund.action'));
  await capture(adminPage, 'absence-review-confirm');
});

defineScreenshots(
  'absence states',
  async ({ openAs, capture, t }) => {
    const page = await openAs('maya.okafor');
    await captureLoadStates(page, {
      capture,
      name: 'absence',
      link: LIST_LINK,
      apiPath: '/absences',
      errorTitle: t('absence:list.errorTitle'),
    });

    await page.unrouteAll();
    await getButton(page, t('actions.retry')).click();
    await page.getByText(t('absence:list.mine.emptyHint')).waitFor();
    await capture(page, 'absence-empty');
  },
  { absences: [] },
);
