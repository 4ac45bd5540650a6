import { defineScreenshots, fillField, getButton, pressButton, setOffline } from '../support';
import { captureLoadStates } from '../support/loadStates';
import { pickPhoto } from '../support/photos';

const EXPENSES_LINK = '/open/expenses';

const openClaimsTab = async (page, t) =>
  page.getByRole('tab', { name: t('approvals:expense.tab') }).click();

defineScreenshots('expenses', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor', EXPENSES_LINK);
  await getButton(page, /Supplier lunch/).waitFor();
  await capture(page, 'expenses-list');

  for (const [description, name] of [
    [/Train to Leeds/, 'submitted'],
    [/Taxi from station/, 'paid'],
    [/Probe thermometer/, 'draft'],
  ]) {
    await getButton(page, description).click();
    await capture(page, `expenses-detail-${name}`);
    await pressButton(page, t('ui:back'));
  }

  await getButton(page, /Supplier lunch/).click();
  await capture(page, 'expenses-detail-rejected');
  await pressButton(page, t('photo:view', { name: t('expenses:receipt.name') }));
  await capture(page, 'expenses-receipt');
  await pressButton(page, t('ui:close'));
  await pressButton(page, t('expenses:delete.action'));
  await capture(page, 'expenses-delete');
  await pressButton(page.getByRole('dialog'), t('ui:dismissSheet'));
  await pressButton(page, t('expenses:editAction'));
  await capture(page, 'expenses-edit-rejected');
});

defineScreenshots('new claim', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor', EXPENSES_LINK);
  await getButton(page, /Supplier lunch/).waitFor();
  await pressButton(page, t('expenses:newClaim'));
  await capture(page, 'expenses-new-empty');

  await fillField(page, t('expenses:form.amount'), '34.60');
  await pressButton(page, t('expenses:form.submit'));
  await capture(page, 'expenses-new-errors');

  await pressButton(page, t('ui:close'));
  await capture(page, 'expenses-new-discard');
  await pressButton(page, t('discard.cancel'));

  await getButton(page, t('expenses:form.category')).click();
  await capture(page, 'expenses-new-category');
  await pressButton(page, t('actions.done'));
  await fillField(page, t('expenses:form.description'), 'Taxi to supplier visit in Harrogate');
  await page.evaluate(() => localStorage.setItem('preview.isPermissionDenied', 'true'));
  await pressButton(page, t('photo:camera'));
  await getButton(page, t('photo:openSettings')).scrollIntoViewIfNeeded();
  await capture(page, 'expenses-new-camera-denied');

  await pickPhoto(page, t('photo:library'));
  await getButton(page, t('photo:remove')).waitFor();
  await capture(page, 'expenses-new');

  await setOffline(page, true);
  await pressButton(page, t('expenses:form.submit'));
  await getButton(page, /Harrogate/).waitFor();
  await capture(page, 'expenses-waiting');
});

defineScreenshots('expense approvals', async ({ openAs, capture, t }) => {
  const page = await openAs('daniel.reid', '/open/approvals');
  await openClaimsTab(page, t);
  await getButton(page, /Train to Leeds/).waitFor();
  await capture(page, 'expenses-approvals');

  await pressButton(page, t('approvals:bulk.select'));
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').nth(1).click();
  await capture(page, 'expenses-approvals-select');
  await page.route('**/api/approvals/approve', route => {
    const [first, second] = route.request().postDataJSON().items;
    return route.fulfill({ json: { items: [first, { ...second, errorCode: 'already_decided' }] } });
  });
  await pressButton(page, t('approvals:bulk.approve', { count: 2 }));
  await getButton(page, t('actions.done')).waitFor();
  await capture(page, 'expenses-approvals-partial');
  await pressButton(page, t('actions.done'));

  await getButton(page, /Parking at the depot/).click();
  await capture(page, 'expenses-approval-duplicate');
  await pressButton(page, t('approvals:reject'));
  await capture(page, 'expenses-approval-reject');
});

defineScreenshots('to pay', async ({ openAs, capture, t }) => {
  const page = await openAs('chloe.whitmore', '/open/approvals');
  await openClaimsTab(page, t);
  await page.getByRole('radio', { name: t('approvals:views.toPay') }).click();
  await pressButton(page, t('approvals:bulk.all'));
  await capture(page, 'expenses-to-pay');

  await pressButton(page, t('expenses:pay.action'));
  await capture(page, 'expenses-to-pay-confirm');
  await pressButton(page, t('expenses:pay.confirm'));
  await page.getByRole('checkbox').first().waitFor({ state: 'detached' });
  await capture(page, 'expenses-to-pay-done');
});

defineScreenshots(
  'expenses states',
  async ({ openAs, capture, t }) => {
    const page = await openAs('maya.okafor');
    await captureLoadStates(page, {
      capture,
      name: 'expenses',
      link: EXPENSES_LINK,
      apiPath: '/expenses',
      errorTitle: t('expenses:list.errorTitle'),
    });
    await page.unrouteAll();
    await pressButton(page, t('actions.retry'));
    await page.getByText(t('expenses:list.emptyTitle')).waitFor();
    await capture(page, 'expenses-empty');
  },
  { expenseClaims: [] },
);
