// Captures the states of a screen whose request has not succeeded.
import { failRequests, openLink, stallRequests } from './phone';

/** Writes `<name>-loading` and `<name>-error`. `apiPath` keeps failing until `page.unrouteAll()`. */
export const captureLoadStates = async (page, { capture, name, link, apiPath, errorTitle }) => {
  await stallRequests(page, apiPath);
  const stalledRequest = page.waitForRequest(request => request.url().includes(`/api${apiPath}`));
  await openLink(page, link);
  await stalledRequest;
  await capture(page, `${name}-loading`);

  await failRequests(page, apiPath);
  await openLink(page, link);
  await page.getByText(errorTitle).waitFor();
  await capture(page, `${name}-error`);
};
