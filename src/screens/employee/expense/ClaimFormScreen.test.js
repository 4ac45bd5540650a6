import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createFakePlatform,
  enterText,
  failWithNetworkError,
  flushUpdates,
  getLatestSocket,
  pressButton,
  pressLastButton,
  renderRoute,
  respondWith,
  setOnline,
  terminateApp,
} from '../../../testing';
import {
  buildClaim,
  buildClaimPage,
  buildExpensesHome,
  buildRejectedClaim,
} from '../../../testing/expenseBuilders';

const UPLOAD_RESPONSE = { status: 201, body: { id: 'file-1' } };

const renderExpenses = async ({ claims = [], routes, platform = createFakePlatform() } = {}) => {
  platform.controls.setUploadHandler(() => UPLOAD_RESPONSE);
  return renderRoute('Expenses', {
    platform,
    home: buildExpensesHome(),
    routes: {
      'GET /expenses': buildClaimPage(claims),
      'GET /expenses/claim-1': claims[0],
      'POST /expenses': buildClaim(),
      'PUT /expenses/claim-1': buildClaim(),
      ...routes,
    },
  });
};

const fillNewClaim = async amount => {
  await pressButton('New claim');
  await enterText('Amount', amount);
  await pressButton(/^Category/);
  await pressButton('Done');
  await enterText('Description', 'Taxi to Harrogate');
};

const queueClaimWithPhoto = async platform => {
  await setOnline(platform, false);
  await fillNewClaim('34.60');
  await pressButton('Camera');
  await pressButton('Submit');
};

const listSentClaims = server => server.getRequests('POST /expenses').map(({ body }) => body);

it('submits an amount with a decimal comma in minor units', async () => {
  const { server } = await renderExpenses();
  await fillNewClaim('12,50');

  await pressButton('Submit');

  expect(listSentClaims(server)).toMatchObject([{ amountMinor: 1250, status: 'submitted' }]);
});

it('saves an incomplete draft', async () => {
  const { server } = await renderExpenses();
  await pressButton('New claim');
  await enterText('Amount', '80');

  await pressButton('Save draft');

  expect(listSentClaims(server)).toMatchObject([{ amountMinor: 8000, status: 'draft' }]);
});

it('warns of a claim with the same date, amount and currency', async () => {
  await renderExpenses({ claims: [buildClaim()] });
  await fillNewClaim('14.20');

  await pressButton(/^Date/);
  fireEvent(screen.getByTestId('date-picker'), 'change', '2027-01-07');

  expect(await screen.findByText(/Possible duplicate/)).toBeOnTheScreen();
});

it('shows the reason while a rejected claim is edited, and resubmits it', async () => {
  const { server } = await renderExpenses({ claims: [buildRejectedClaim()] });
  await pressButton('Edit');
  expect(screen.getByText('Rejected: Wrong date')).toBeOnTheScreen();

  await pressButton('Resubmit');

  expect(server.getRequests('PUT /expenses/claim-1')[0].body.status).toBe('submitted');
});

it('disables Submit while the photo is being resized', async () => {
  const { platform } = await renderExpenses();
  await fillNewClaim('12');
  platform.images.resizeImage = () => new Promise(() => {});

  await pressButton('Camera');

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

it('keeps the claim editable and uploads nothing when the resizer fails on a HEIC photo', async () => {
  const { platform } = await renderExpenses();
  await fillNewClaim('34.60');
  platform.controls.queuePickResult({ status: 'picked', image: { fileName: 'IMG_1.HEIC' } });
  platform.controls.setResizeError(new Error('cannot decode image/heic'));

  await pressButton('Library');
  await pressButton('Submit');

  expect(screen.getByText(/couldn’t read that photo/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('34.60');
  expect(platform.controls.uploadRequests).toEqual([]);
});

it.each([
  [413, 'file_too_large', /too large/],
  [422, 'invalid_image', /damaged or isn’t a picture/],
  [400, 'malformed_request', /didn’t arrive complete/],
])('keeps the claim when its upload gets %i %s', async (status, code, expectedMessage) => {
  const { platform } = await renderExpenses();
  platform.controls.queueUploadResponse({ status, body: { code } });
  await fillNewClaim('34.60');
  await pressButton('Camera');

  await pressButton('Submit');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('34.60');
});

it('submits a queued claim with its receipt after a restart and a cache purge', async () => {
  const { platform } = await renderExpenses();
  await queueClaimWithPhoto(platform);
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();

  const { server } = await renderExpenses({ platform: terminateApp(platform) });
  await flushUpdates();

  expect(listSentClaims(server)).toMatchObject([{ amountMinor: 3460, receiptId: 'file-1' }]);
});

it('shows the upload progress of a queued claim', async () => {
  const { platform } = await renderExpenses();
  await queueClaimWithPhoto(platform);
  let finishUpload;
  platform.controls.queueUploadResponse(({ onProgress }) => {
    onProgress(40, 100);
    return new Promise(resolve => {
      finishUpload = resolve;
    });
  });

  await setOnline(platform, true);

  expect(await screen.findByText('Uploading receipt · 40%')).toBeOnTheScreen();
  finishUpload(UPLOAD_RESPONSE);
  await flushUpdates();
});

it('makes a queued claim editable with the reason when it is refused', async () => {
  const routes = { 'POST /expenses': respondWith(422, { code: 'future_date' }) };
  const { platform } = await renderExpenses({ routes });
  await queueClaimWithPhoto(platform);
  await setOnline(platform, true);

  await pressButton('Edit');

  expect(screen.getByText('Not sent. The date can’t be in the future.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('34.60');
});

it('sends an edit after a lost response as the next revision of the same clientId', async () => {
  const { platform, server } = await renderExpenses({
    routes: { 'POST /expenses': failWithNetworkError },
  });
  await fillNewClaim('12');
  await pressButton('Submit');
  await setOnline(platform, false);
  await pressButton(/Taxi to Harrogate/);
  await enterText('Amount', '13');
  await pressButton('Submit');
  server.setRoute('POST /expenses', buildClaim());

  await setOnline(platform, true);

  const sentClaims = listSentClaims(server);
  const { clientId } = sentClaims[0];
  expect(sentClaims.at(-1)).toMatchObject({ clientId, revision: 2, amountMinor: 1300 });
});

it('keeps the receipt of a claim that was delivered while its form was open', async () => {
  const { platform, server } = await renderExpenses();
  await queueClaimWithPhoto(platform);
  await pressButton(/Taxi to Harrogate/);
  await setOnline(platform, true);

  await enterText('Amount', '36');
  await pressButton('Submit');

  expect(listSentClaims(server)[1]).toMatchObject({ amountMinor: 3600, keepReceipt: true });
});

it('sends nothing after a waiting claim is discarded', async () => {
  const { platform, server } = await renderExpenses();
  await queueClaimWithPhoto(platform);
  await pressButton(/Taxi to Harrogate/);

  await pressButton('Discard');
  await pressLastButton('Discard');
  await setOnline(platform, true);

  expect(listSentClaims(server)).toEqual([]);
});

it('restores the typed values after the session has expired', async () => {
  const { platform, server } = await renderExpenses();
  await fillNewClaim('34.60');
  server.setRoute('GET /expenses', respondWith(401, { code: 'unauthenticated' }));
  server.setRoute('POST /auth/refresh', respondWith(401, { code: 'unauthenticated' }));
  server.setRoute('GET /home', respondWith(401, { code: 'unauthenticated' }));
  act(() => getLatestSocket().receiveEvent({ topic: 'expenses' }));
  await screen.findByRole('button', { name: 'Sign in' });

  await renderExpenses({ platform: terminateApp(platform) });
  await pressButton('New claim');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('34.60');
});

it('asks for the photo again when a restored one has been purged', async () => {
  const { platform } = await renderExpenses();
  await fillNewClaim('34.60');
  await pressButton('Camera');
  await renderExpenses({ platform: terminateApp(platform) });
  await pressButton('New claim');

  await pressButton('Submit');

  expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
});
