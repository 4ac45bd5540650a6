import { screen } from '@testing-library/react-native';

import {
  buildHome,
  enterText,
  failWithTimeout,
  flushUpdates,
  pressButton,
  renderApp,
  respondWith,
} from '../../../testing';
import { buildReporterCase, RECEIPT } from '../../../testing/whistleBuilders';

const CREDENTIALS = { caseCode: RECEIPT.caseCode, pin: RECEIPT.pin };
const LOCKED_RESPONSE = respondWith(429, { code: 'too_many_attempts', retryAfterSeconds: 900 });

const submitCredentials = async () => {
  await pressButton('Follow up a report');
  await enterText('Case code', 'k7qm 4xtd');
  await enterText('Secret PIN', '4829 1637 0554 2718');
  await pressButton('Open case');
};

// The module is off, so Home shows the same link as Sign-in.
const openCase = async ({ lookup = buildReporterCase(), reply, isSignedIn } = {}) => {
  const app = await renderApp({
    isSignedIn,
    home: buildHome({ modules: [] }),
    routes: { 'POST /whistle/lookup': lookup, 'POST /whistle/reply': reply },
  });
  await submitCredentials();
  return app;
};

it('opens a case from Sign-in', async () => {
  await openCase({ isSignedIn: false });

  expect(screen.getByText('Which nights?')).toBeOnTheScreen();
});

it('shows the status and the days left', async () => {
  await openCase();

  expect(screen.getByText('63 days left')).toBeOnTheScreen();
});

it('sends the lookup and the reply without a token', async () => {
  const { server } = await openCase({ reply: buildReporterCase() });

  await enterText('Write a reply', 'Tuesdays.');
  await pressButton('Send');

  expect(
    server
      .getRequests()
      .slice(1)
      .map(({ body, headers }) => [body, headers.Authorization]),
  ).toEqual([
    [CREDENTIALS, undefined],
    [{ ...CREDENTIALS, body: 'Tuesdays.' }, undefined],
  ]);
});

it('keeps a reply that could not be sent, and records no error', async () => {
  const { platform } = await openCase({ reply: failWithTimeout });

  await enterText('Write a reply', 'Tuesdays.');
  await pressButton('Send');

  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('Tuesdays.');
  expect(platform.controls.state.recordedErrors).toEqual([]);
});

it('records nothing of a request that fails after the screen has closed', async () => {
  let resolveRequest;
  const { platform } = await openCase({
    lookup: () => new Promise(resolve => (resolveRequest = resolve)),
  });
  const { state } = platform.controls;
  await pressButton('Back');
  expect(state.isCrashReporterPaused).toBe(true);

  resolveRequest(respondWith(500, { code: 'internal' }));
  await flushUpdates();

  expect(state).toMatchObject({ recordedErrors: [], isCrashReporterPaused: false });
});

it('offers no reply on a closed case', async () => {
  await openCase({ lookup: buildReporterCase({ status: 'closed' }) });

  expect(screen.queryByLabelText('Write a reply')).toBeNull();
});

it('asks for the code and PIN again after it was left', async () => {
  await openCase();

  await pressButton('Back');
  await pressButton('Follow up a report');

  expect(screen.getByLabelText('Secret PIN')).toHaveDisplayValue('');
});

it('explains a wrong code or PIN', async () => {
  await openCase({ lookup: respondWith(404, { code: 'wrong_code_or_pin' }) });

  expect(screen.getByText(/don’t match a case/)).toBeOnTheScreen();
});

it('shows the time left while the code is locked', async () => {
  await openCase({ lookup: LOCKED_RESPONSE });

  expect(screen.getByText(/Try again in (15:00|14:\d\d)/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open case' })).toBeDisabled();
});

it('allows another code during a lock', async () => {
  await openCase({ lookup: LOCKED_RESPONSE });

  await enterText('Case code', 'R3WN8HCP');

  expect(screen.getByRole('button', { name: 'Open case' })).toBeEnabled();
});
