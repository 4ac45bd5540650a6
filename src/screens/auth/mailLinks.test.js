import { screen, waitFor } from '@testing-library/react-native';

import {
  buildHome,
  buildTokens,
  EMPLOYEE_ID,
  enterText,
  failWithTimeout,
  openLink,
  pressButton,
  renderApp,
  respondWith,
} from '../../testing';

const INVALID_CODE = respondWith(422, { code: 'invalid_code' });
const VERIFY_ROUTE = 'POST /auth/magic-link/verify';

const buildLink = name => `https://hr.example/link/${name}#CODE1`;

const launchFromLink = (name, routes, isSignedIn = false) =>
  renderApp({ url: buildLink(name), isSignedIn, routes });

const waitUntilSignedInAs = (platform, employeeId) =>
  waitFor(() => expect(platform.controls.state.crashEmployeeId).toBe(employeeId));

const submitPassword = async password => {
  await enterText('New password', password);
  await pressButton('Set password');
};

describe('sign-in link', () => {
  it('signs in with one request', async () => {
    const { platform, server } = await launchFromLink('sign-in', { [VERIFY_ROUTE]: buildTokens() });

    await waitUntilSignedInAs(platform, EMPLOYEE_ID);
    expect(server.getRequests(VERIFY_ROUTE).map(({ body }) => body)).toEqual([{ code: 'CODE1' }]);
  });

  it('signs in when it arrives while the app is open', async () => {
    const { platform } = await renderApp({
      isSignedIn: false,
      routes: { [VERIFY_ROUTE]: buildTokens() },
    });

    await openLink(buildLink('sign-in'));

    await waitUntilSignedInAs(platform, EMPLOYEE_ID);
  });

  it('leads back to Sign-in when it is used or expired', async () => {
    await launchFromLink('sign-in', { [VERIFY_ROUTE]: INVALID_CODE });

    await pressButton('Back to sign-in');

    expect(screen.getByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
  });

  it('can be retried after a timeout', async () => {
    const { platform, server } = await launchFromLink('sign-in', {
      [VERIFY_ROUTE]: failWithTimeout,
    });
    server.setRoute(VERIFY_ROUTE, buildTokens());

    await pressButton('Retry');

    await waitUntilSignedInAs(platform, EMPLOYEE_ID);
  });

  it('replaces a session only on request', async () => {
    const { platform, server } = await launchFromLink(
      'sign-in',
      { [VERIFY_ROUTE]: buildTokens({ employeeId: 'another-employee' }) },
      true,
    );
    expect(server.getRequests(VERIFY_ROUTE)).toEqual([]);

    await pressButton('Switch account');

    await waitUntilSignedInAs(platform, 'another-employee');
  });
});

describe.each([
  ['invite', /ask HR for a new invite/],
  ['reset-password', /Ask for a new one with/],
])('%s link', (name, expectedHint) => {
  it('sets the password with the code of the link', async () => {
    const { platform, server } = await launchFromLink(name, {
      'POST /auth/set-password': buildTokens(),
    });

    await submitPassword('a new password');

    await waitUntilSignedInAs(platform, EMPLOYEE_ID);
    expect(server.getRequests('POST /auth/set-password')[0].body).toEqual({
      token: 'CODE1',
      password: 'a new password',
    });
  });

  it('refuses a short password without a request', async () => {
    const { server } = await launchFromLink(name);

    await submitPassword('too short');

    expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
    expect(server.getRequests()).toEqual([]);
  });

  it('says what to do when it is used or expired', async () => {
    await launchFromLink(name, { 'POST /auth/set-password': INVALID_CODE });

    await submitPassword('a new password');

    expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
  });
});

describe('the screen after Set password', () => {
  const setPasswordFromLink = async (name, modules) => {
    await launchFromLink(name, {
      'POST /auth/set-password': buildTokens(),
      'GET /home': buildHome({ modules }),
      'GET /onboarding-tasks': { items: [] },
    });
    await submitPassword('a new password');
  };

  it('is Onboarding for an invitee, even without tasks', async () => {
    await setPasswordFromLink('invite', ['onboarding']);

    expect(await screen.findByRole('heading', { name: 'Onboarding' })).toBeOnTheScreen();
  });

  it('is Home for an invitee while Onboarding is off', async () => {
    await setPasswordFromLink('invite', ['leave']);

    expect(await screen.findByRole('heading', { name: /^Good / })).toBeOnTheScreen();
  });

  it('is Home after a password reset', async () => {
    await setPasswordFromLink('reset-password', ['onboarding']);

    expect(await screen.findByRole('heading', { name: /^Good / })).toBeOnTheScreen();
  });
});

describe('confirm-email link', () => {
  it.each([
    [{}, 'Email confirmed'],
    [INVALID_CODE, 'This link no longer works'],
    [respondWith(422, { code: 'email_taken' }), 'Another account already uses this email address.'],
  ])('answers %j with "%s"', async (response, expected) => {
    await launchFromLink('confirm-email', { 'POST /auth/confirm-email': response }, true);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
