import { defineScreenshots, getButton, getDate, setOffline } from '../support';
import { captureLoadStates } from '../support/loadStates';
import { selectDates } from '../support/leave';

const APPROVALS_LINK = '/open/approvals';
const CALENDAR_LINK = '/open/team-calendar';

defineScreenshots('approvals', async ({ openAs, capture, t }) => {
  const page = await openAs('daniel.reid', APPROVALS_LINK);
  const card = getButton(page, /^Maya Okafor/);
  await card.waitFor();
  await capture(page, 'approvals-list');

  await card.click();
  await capture(page, 'approvals-detail');

  await setOffline(page, true);
  await capture(page, 'approvals-offline');
  await setOffline(page, false);

  await getButton(page, t('approvals:reject')).click();
  await capture(page, 'approvals-reject');

  await page.getByRole('textbox').fill('The customer audit is that week.');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('approvals:reject') })
    .click();
  await page.getByText(t('approvals:leave.rejected', { name: 'Maya' })).waitFor();
  await capture(page, 'approvals-toast');

  await page.getByText(t('approvals:views.decided'), { exact: true }).click();
  await page.getByText(t('approvals:leave.rejected', { name: 'Maya' })).click();
  await card.first().waitFor();
  await capture(page, 'approvals-decided');

  await card.first().click();
  await capture(page, 'approvals-detail-rejected');
});

defineScreenshots('team calendar', async ({ openAs, capture }) => {
  const page = await openAs('daniel.reid', CALENDAR_LINK);
  await selectDates(page, [getDate('thu+2')]);
  await getButton(page, /Ravi Shah/).waitFor();
  await capture(page, 'team-calendar');

  await page.getByTestId(`day-${getDate('thu+2').slice(0, 7)}-01`).click();
  await capture(page, 'team-calendar-first-day');
});

defineScreenshots(
  'approvals states',
  async ({ openAs, capture, t }) => {
    const page = await openAs('chloe.whitmore');
    await captureLoadStates(page, {
      capture,
      name: 'team-calendar',
      link: CALENDAR_LINK,
      apiPath: '/team-calendar',
      errorTitle: t('leave:team.errorTitle'),
    });
    await captureLoadStates(page, {
      capture,
      name: 'approvals',
      link: APPROVALS_LINK,
      apiPath: '/approvals',
      errorTitle: t('approvals:errorTitle'),
    });

    await page.unrouteAll();
    await getButton(page, t('actions.retry')).click();
    await page.getByText(t('approvals:empty.pending.hint')).waitFor();
    await capture(page, 'approvals-empty');

    const employeePage = await openAs('maya.okafor', APPROVALS_LINK);
    await employeePage.getByText(t('ui:accessDenied.title')).waitFor();
    await capture(employeePage, 'approvals-access-denied');
  },
  { leaveRequests: [], expenseClaims: [] },
);
