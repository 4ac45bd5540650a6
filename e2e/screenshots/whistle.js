import {
  createApiClient,
  defineScreenshots,
  demoSeed,
  fillField,
  openLink,
  pressButton,
  setOffline,
} from '../support';
import { captureLoadStates } from '../support/loadStates';
import { attachPhoto, chooseFirstCategory, submitLookup } from '../support/whistle';

const CASES_LINK = '/open/admin/cases';
const DESCRIPTION = 'Pallets are stacked in front of the fire exit in the cold store.';

defineScreenshots('whistle report', async ({ openAs, capture, company, t }) => {
  const page = await openAs('maya.okafor', '/open/whistle');
  await page.getByText(t('whistle:start.title'), { exact: true }).last().waitFor();
  await capture(page, 'whistle-start');

  await pressButton(page, t('whistle:report.title'));
  await capture(page, 'whistle-report-empty');

  await chooseFirstCategory(page, t('whistle:report.category'), t('actions.done'));
  await fillField(
    page,
    t('whistle:report.description'),
    `${DESCRIPTION} ${company.employees['maya.okafor'].email}`,
  );
  await attachPhoto(page, t('photo:library'));
  await page.getByText(t('whistle:photos.name', { number: 1 }), { exact: true }).waitFor();
  await page.getByText(t('whistle:report.readersHint')).scrollIntoViewIfNeeded();
  await setOffline(page, true);
  await capture(page, 'whistle-report-offline');
  await setOffline(page, false);

  await pressButton(page, t('whistle:report.sendAnonymous'));
  await capture(page, 'whistle-report-warning');

  await pressButton(page, t('whistle:ownName.send'));
  await page.getByRole('checkbox', { name: t('whistle:receipt.saved') }).click();
  await capture(page, 'whistle-receipt');

  const hrPage = await openAs('chloe.whitmore', CASES_LINK);
  await hrPage.getByText(DESCRIPTION).waitFor();
  await capture(hrPage, 'whistle-cases-received');

  await hrPage.getByText(DESCRIPTION).click();
  await hrPage.getByText(t('whistle:photos.title')).waitFor();
  await capture(hrPage, 'whistle-case-new');
});

defineScreenshots('whistle follow-up', async ({ openAs, capture, company, t }) => {
  const labels = {
    caseCode: t('whistle:caseCode'),
    pin: t('whistle:pin'),
    open: t('whistle:followUp.open'),
  };
  const [caseCode, lockedCode] = company.caseCodes;
  const page = await openAs(null, '/open/follow-up');
  await page.getByText(t('whistle:followUp.intro')).waitFor();
  await capture(page, 'whistle-follow-up');
  await submitLookup(page, { caseCode, pin: demoSeed.cases[0].pin }, labels);
  await capture(page, 'whistle-thread');

  const api = await createApiClient(null);
  const wrongCredentials = { caseCode: lockedCode, pin: '1234 5678 9012 3456' };
  await Promise.allSettled(
    Array.from({ length: 5 }, () => api.post('/whistle/lookup', wrongCredentials)),
  );
  await openLink(page, '/open/follow-up');
  await submitLookup(page, wrongCredentials, labels);
  await capture(page, 'whistle-locked');
});

defineScreenshots('whistle cases', async ({ openAs, capture, t }) => {
  const page = await openAs('chloe.whitmore', CASES_LINK);
  await page.getByRole('tab', { name: t('whistle:cases.tabs.investigating') }).click();
  await page.getByText(t('whistle:cases.newReply')).waitFor();
  await capture(page, 'whistle-cases-investigating');

  await page.getByText(t('whistle:categories.harassment')).click();
  await pressButton(page, t('whistle:recipient.action'));
  await capture(page, 'whistle-case-recipient');

  await openLink(page, CASES_LINK);
  await page.getByRole('tab', { name: t('whistle:cases.tabs.investigating') }).click();
  await page.getByText(t('whistle:categories.safety')).click();
  await page.getByRole('tab', { name: t('whistle:case.note') }).click();
  await fillField(page, t('whistle:case.writeNote'), 'Inspector confirmed for Thursday.');
  const response = page.waitForResponse('**/messages');
  await pressButton(page, t('whistle:thread.send'));
  await response;
  await capture(page, 'whistle-case-thread');

  await openLink(page, CASES_LINK);
  await page.getByRole('tab', { name: t('whistle:cases.tabs.closed') }).click();
  await page.getByText(t('whistle:categories.data')).click();
  await page.getByRole('button', { name: t('whistle:case.reopen') }).waitFor();
  await capture(page, 'whistle-case-closed');
});

defineScreenshots(
  'whistle states',
  async ({ openAs, capture, t }) => {
    const page = await openAs('chloe.whitmore', CASES_LINK);
    await page.getByText(t('whistle:cases.empty.received')).waitFor();
    await capture(page, 'whistle-cases-empty');
    await captureLoadStates(page, {
      capture,
      name: 'whistle-cases',
      link: CASES_LINK,
      apiPath: '/whistle/cases',
      errorTitle: t('whistle:cases.errorTitle'),
    });
  },
  { cases: [] },
);
