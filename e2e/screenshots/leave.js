import {
  defineScreenshots,
  failRequests,
  getButton,
  getDate,
  openLink,
  setOffline,
} from '../support';
import { captureLoadStates } from '../support/loadStates';
import { selectDates } from '../support/leave';

const HOLIDAYS_LINK = '/open/holidays';
const FORM_LINK = '/open/holidays/new';

defineScreenshots('holidays', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor', HOLIDAYS_LINK);
  await page.getByText(t('leave:list.upcoming')).waitFor();
  await capture(page, 'holidays-list');

  await setOffline(page, true);
  await capture(page, 'holidays-offline');
  await setOffline(page, false);

  await getButton(page, t('leave:status.approved')).first().click();
  await page.getByText(t('leave:timeline.requested'), { exact: true }).waitFor();
  await capture(page, 'holidays-detail');

  await getButton(page, t('leave:cancel.approved.action')).click();
  await capture(page, 'holidays-cancel');

  await openLink(page, HOLIDAYS_LINK);
  await getButton(page, t('leave:status.pending')).click();
  await page.getByText(t('leave:timeline.waitingFor', { name: 'Daniel' })).waitFor();
  await capture(page, 'holidays-detail-pending');

  await openLink(page, HOLIDAYS_LINK);
  await getButton(page, new RegExp(t('leave:balance.changeYear', { year: '.+' }))).click();
  await capture(page, 'holidays-year');
});

defineScreenshots('queued holiday request', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor', HOLIDAYS_LINK);
  await getButton(page, t('leave:newRequest')).click();
  await selectDates(page, [getDate('wed+10'), getDate('wed+11')]);
  await setOffline(page, true);
  await getButton(page, t('leave:form.send')).click();
  await getButton(page, t('outbox:status.waiting')).waitFor();
  await capture(page, 'holidays-queued');

  await getButton(page, t('outbox:status.waiting')).click();
  await capture(page, 'holidays-queued-edit');

  await failRequests(page, '/leave-requests', 422, 'insufficient_allowance');
  await setOffline(page, false);
  await openLink(page, '/');
  await page.getByText(t('outbox:review')).waitFor();
  await capture(page, 'home-refused-item');
});

defineScreenshots('new holiday request', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor', FORM_LINK);
  await page.getByText(t('leave:form.prompt')).waitFor();
  await capture(page, 'holidays-new-blank');

  await selectDates(page, [getDate('wed+10'), getDate('wed+11')]);
  await capture(page, 'holidays-new');

  // A new phone each time, because a restart would restore the form's draft.
  const halfDayPage = await openAs('maya.okafor', FORM_LINK);
  await selectDates(halfDayPage, [getDate('tue+1')]);
  await halfDayPage.getByRole('switch').click();
  await capture(halfDayPage, 'holidays-new-half-day');

  const refusedPage = await openAs('maya.okafor', FORM_LINK);
  await selectDates(refusedPage, [getDate('mon+6'), getDate('fri+12')]);
  await capture(refusedPage, 'holidays-new-refused');
});

defineScreenshots(
  'holidays states',
  async ({ openAs, capture, t }) => {
    const page = await openAs('maya.okafor');
    await captureLoadStates(page, {
      capture,
      name: 'holidays-new',
      link: FORM_LINK,
      apiPath: '/leave-planner',
      errorTitle: t('leave:form.errorTitle'),
    });
    await captureLoadStates(page, {
      capture,
      name: 'holidays',
      link: HOLIDAYS_LINK,
      apiPath: '/leave-requests',
      errorTitle: t('leave:list.errorTitle'),
    });

    await failRequests(page, '/leave-requests', 403, 'access_denied');
    await getButton(page, t('actions.retry')).click();
    await page.getByText(t('ui:accessDenied.title')).waitFor();
    await capture(page, 'holidays-access-denied');

    await page.unrouteAll();
    await openLink(page, HOLIDAYS_LINK);
    await page.getByText(t('leave:list.emptyHint')).waitFor();
    await capture(page, 'holidays-empty');
  },
  { leaveRequests: [] },
);
