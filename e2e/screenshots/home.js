// Home for an employee and a manager, and its states.
import {
  defineScreenshots,
  demoSeed,
  failRequests,
  getButton,
  relaunchApp,
  setOffline,
  stallRequests,
} from '../support';

defineScreenshots('home', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor');
  await page.getByText(t('home:away.title')).waitFor();
  await capture(page, 'home-employee');

  await getButton(page, t('payslips:home.lastPay')).click();
  await capture(page, 'home-pay-shown');

  await setOffline(page, true);
  await page.getByText(t('ui:offline.title')).waitFor();
  await capture(page, 'home-offline');

  await setOffline(page, false);
  await page.getByText(/^Jonas Berg/).scrollIntoViewIfNeeded();
  await capture(page, 'home-away');

  const managerPage = await openAs('daniel.reid');
  await managerPage.getByText(t('home:groups.manage')).waitFor();
  await capture(managerPage, 'home-manager');
});

defineScreenshots(
  'home without modules',
  async ({ openAs, capture, t }) => {
    const page = await openAs('maya.okafor');
    await page.getByText(t('home:empty.title')).waitFor();
    await capture(page, 'home-empty');
  },
  { company: { ...demoSeed.company, enabledModules: [] } },
);

// The stored copy of Home would hide both states, so each launch starts without it.
const relaunchWithoutCache = async page => {
  await page.addInitScript(() => {
    // The script also runs on about:blank, which has no storage.
    const keys = location.host ? Object.keys(localStorage) : [];
    keys
      .filter(key => localStorage.getItem(key).includes('"queryKey"'))
      .forEach(key => localStorage.removeItem(key));
  });
  await relaunchApp(page);
};

defineScreenshots('home states', async ({ openAs, capture, t }) => {
  const page = await openAs('maya.okafor');
  await stallRequests(page, '/home');
  await relaunchWithoutCache(page);
  await page.getByRole('progressbar').waitFor();
  await capture(page, 'home-loading');

  await failRequests(page, '/home');
  await relaunchWithoutCache(page);
  await page.getByText(t('home:errorTitle')).waitFor();
  await capture(page, 'home-error');
});
