// Playwright's `test` with the openApp fixture.
import { test as baseTest, expect } from '@playwright/test';
import { buildStorageState, openLink, waitForLiveUpdates } from './phone';

export const test = baseTest.extend({
  /**
   * openApp(employee, { link, device, settings }) returns a page on a new phone, signed in unless `employee`
   * is null. `device` takes browser context options, and `settings` those of the preview. An
   * uncaught error on any phone fails the test.
   */
  openApp: async ({ browser }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async (employee, { link = '/', device, settings } = {}) => {
      const storageState = await buildStorageState(employee, settings);
      const context = await browser.newContext({ ...device, storageState });
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error().stack));
      const page = await context.newPage();
      await Promise.all([employee && waitForLiveUpdates(page), openLink(page, link)]);
      return page;
    });

    // A route handler that is still in flight fails when its context closes.
    const pages = contexts.flatMap(context => context.pages());
    await Promise.all(pages.map(page => page.unrouteAll({ behavior: 'ignoreErrors' })));
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
