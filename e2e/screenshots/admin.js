// The admin console's own tabs and screens, and company set-up.
import {
  createApiClient,
  defineScreenshots,
  failRequests,
  getButton,
  openLink,
  pressButton,
  setOffline,
  stallRequests,
} from '../support';
import { choosePickerOption } from '../support/admin';
import { captureLoadStates } from '../support/loadStates';

const ADMIN = 'chloe.whitmore';

defineScreenshots('admin tabs', async ({ openAs, capture, t }) => {
  const page = await openAs(ADMIN, '/open/admin');
  await page.getByText(/Aisha/).waitFor();
  await capture(page, 'admin-people');
  await page.getByRole('searchbox').fill('zzz');
  await page.getByText(t('people:noMatch.title')).waitFor();
  await capture(page, 'admin-people-no-match');

  const readyTextByTab = {
    modules: 'moduleSwitches.title',
    branding: 'branding.save',
    settings: 'settings.save',
  };
  for (const [tab, textKey] of Object.entries(readyTextByTab)) {
    await page.getByRole('tab', { name: t(`admin:tabs.${tab}`) }).click();
    await page.getByText(t(`admin:${textKey}`)).waitFor();
    await capture(page, `admin-${tab}`);
  }
  await page.getByRole('button', { name: t('admin:auditLog.title') }).click();
  await page.getByText(/Samir/).first().waitFor();
  await capture(page, 'admin-audit-log');

  // A new phone, because this one has cached both tabs.
  const newPage = await openAs(ADMIN);
  await stallRequests(newPage, '/company/settings');
  await openLink(newPage, '/open/admin/settings');
  await newPage.getByRole('tab').first().waitFor();
  await capture(newPage, 'admin-loading');
  await failRequests(newPage, '/company/branding');
  await newPage.getByRole('tab', { name: t('admin:tabs.branding') }).click();
  await newPage.getByText(t('errors.internal')).waitFor();
  await capture(newPage, 'admin-error');
});

defineScreenshots(
  'admin states',
  async ({ openAs, capture, t }) => {
    const page = await openAs(ADMIN, '/open/audit-log');
    await page.getByText(t('admin:auditLog.emptyTitle')).waitFor();
    await capture(page, 'admin-audit-log-empty');

    await captureLoadStates(page, {
      capture,
      name: 'admin-people',
      link: '/open/admin',
      apiPath: '/employees',
      errorTitle: t('people:errorTitle'),
    });
    await page.unrouteAll();
    await pressButton(page, t('actions.retry'));
    await page.getByText(/Aisha/).waitFor();
    await setOffline(page, true);
    await capture(page, 'admin-people-offline');

    const employeePage = await openAs('maya.okafor', '/open/admin');
    await employeePage.getByText(t('ui:accessDenied.title')).waitFor();
    await capture(employeePage, 'admin-access-denied');
  },
  { auditEntries: [] },
);

defineScreenshots('admin people', async ({ openAs, capture, company, t }) => {
  const page = await openAs(ADMIN, `/open/people/${company.employees['daniel.reid'].id}`);
  const captureForm = async (buttonKey, readyKey, name) => {
    await pressButton(page, t(buttonKey));
    await page.getByRole('button', { name: t(readyKey) }).waitFor();
    await capture(page, name);
    await pressButton(page, t('ui:close'));
  };
  await page.getByText(t('people:fields.reports')).waitFor();
  await capture(page, 'admin-person');
  await captureForm('people:edit.title', 'people:fields.locale', 'admin-person-edit');
  await captureForm('people:schedule.title', 'actions.save', 'admin-person-schedule');
  await captureForm('people:departure.title', 'people:departure.endDate', 'admin-person-departure');

  const { id, email } = company.employees['ben.adeyemi'];
  const api = await createApiClient(company.employees[ADMIN]);
  await api.post(`/employees/${id}/invite`);
  await openLink(page, `/open/people/${id}`);
  await page.getByText(t('people:detail.inviteOpen', { email })).waitFor();
  await capture(page, 'admin-person-invited');
  await pressButton(page, t('people:actions.delete.label'));
  await capture(page, 'admin-person-delete');

  await openLink(page, `/open/people/${company.employees['freya.dunn'].id}`);
  await getButton(page, t('people:actions.reinstate.label')).waitFor();
  await capture(page, 'admin-person-left');

  await openLink(page, '/open/admin');
  await pressButton(page, t('people:invite.title'));
  await pressButton(page, t('people:invite.send'));
  await page.getByText(t('errors.required')).first().waitFor();
  await capture(page, 'admin-invite');
  await page.getByText(t('people:fields.entitledDays')).scrollIntoViewIfNeeded();
  await capture(page, 'admin-invite-allowance');
  await page.getByRole('button', { name: `${t('people:fields.manager')}, ` }).click();
  await page.getByRole('dialog').getByText(/Aisha/).waitFor();
  await capture(page, 'admin-picker');
});

defineScreenshots('company set-up', async ({ openAs, capture, t }) => {
  const page = await openAs(null);
  await pressButton(page, t('setup:title'));
  await choosePickerOption(
    page,
    t('setup:form.country'),
    t('setup:form.otherCountry'),
    t('actions.done'),
  );
  await capture(page, 'admin-setup');
  await page.getByRole('button', { name: t('admin:settings.timeZone') }).click();
  await page.getByRole('searchbox').fill('europe/l');
  await page.getByText('Europe/London').waitFor();
  await capture(page, 'admin-setup-time-zone');
  await openLink(page, '/link/setup#CODE');
  await page.getByText(t('setup:confirmLink.title')).waitFor();
  await capture(page, 'admin-setup-password');
});

defineScreenshots(
  'set-up checklist',
  async ({ openAs, capture, t }) => {
    const page = await openAs(ADMIN);
    await page.getByText(t('setup:checklist.title')).waitFor();
    await capture(page, 'admin-setup-checklist');
  },
  { hasSetupChecklist: true, auditEntries: [] },
);
