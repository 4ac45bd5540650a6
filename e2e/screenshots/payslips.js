import { defineScreenshots, expect, openLink, setOffline } from '../support';
import { captureLoadStates } from '../support/loadStates';
import { buildCsv, uploadFiles } from '../support/payslips';

const LIST_LINK = '/open/payslips';
const TAB_LINK = '/open/admin/payslips';

const pressFirst = (page, name) => page.getByRole('button', { name }).first().click();

defineScreenshots('payslips', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor');
  await pressFirst(page, t('payslips:home.lastPay'));
  await capture(page, 'payslips-home');

  await openLink(page, LIST_LINK);
  await page.getByText(/2.615/).first().waitFor();
  await capture(page, 'payslips-list');
  await pressFirst(page, /2.615/);
  await capture(page, 'payslips-detail');
  await setOffline(page, true);
  await page.getByText(t('payslips:pdfOffline')).waitFor();
  await capture(page, 'payslips-offline');
  await setOffline(page, false);
  await pressFirst(page, t('payslips:hideAmounts'));
  await capture(page, 'payslips-hidden');

  await pressFirst(page, t('pdf:open'));
  await expect(page.frameLocator('iframe').locator('img')).toHaveJSProperty('naturalHeight', 2000, {
    timeout: 30_000,
  });
  await capture(page, 'payslips-pdf');

  // This phone has no stored list.
  await captureLoadStates(await openAs('daniel.reid'), {
    capture,
    name: 'payslips',
    link: LIST_LINK,
    apiPath: '/payslips',
    errorTitle: t('payslips:errorTitle'),
  });
});

defineScreenshots('payslip review', async ({ openAs, capture, t }) => {
  const page = await openAs('chloe.whitmore', TAB_LINK);
  await page.getByText(t('payslipBatch:sections.problems')).first().waitFor();
  await capture(page, 'payslip-review');

  for (const problem of ['unmatched_file', 'sum_mismatch']) {
    await openLink(page, TAB_LINK);
    await pressFirst(page, t(`payslipBatch:problems.${problem}.title`));
    await capture(page, `payslip-review-${problem.replace('_', '-')}`);
  }
  await pressFirst(page, t('payslipBatch:remedies.correct'));
  await pressFirst(page, t('actions.save'));
  await capture(page, 'payslip-review-figures');

  await openLink(page, TAB_LINK);
  await pressFirst(page, t('payslipBatch:publish.button', { count: 7 }));
  await capture(page, 'payslip-review-publish');

  await openLink(page, TAB_LINK);
  await pressFirst(page, t('payslipBatch:edit.title'));
  await capture(page, 'payslip-review-edit');
  await pressFirst(page, t('payslips:published.title'));
  await page.getByText(t('payslips:published.find')).waitFor();
  await capture(page, 'payslips-published');
  await pressFirst(page, /Maya Okafor/);
  await pressFirst(page, t('payslips:withdraw.button'));
  await capture(page, 'payslips-withdraw');
});

defineScreenshots(
  'payslips without data',
  async ({ openAs, capture, t }) => {
    const page = await openAs('chloe.whitmore', LIST_LINK);
    await page.getByText(t('payslips:empty.title')).waitFor();
    await capture(page, 'payslips-empty');

    await openLink(page, TAB_LINK);
    await page.getByText(t('payslipBatch:steps.title')).waitFor();
    await capture(page, 'payslip-start');
    await pressFirst(page, t('payslipBatch:dates.start'));
    await capture(page, 'payslip-start-dates');
    await pressFirst(page, t('payslipBatch:dates.continue'));
    await page.getByText(t('payslipBatch:files.hint')).waitFor();
    await capture(page, 'payslip-start-files');

    const table = buildCsv('Name,Before tax,Net,Pay date\nMaya Okafor,3450,2615.40,01/02/2027');
    await uploadFiles(page, [table], t('uploads:here.title'));
    await pressFirst(page, t('payslipBatch:columns.title'));
    await capture(page, 'payslip-start-columns');
  },
  { payslips: [], payslipBatch: [] },
);
