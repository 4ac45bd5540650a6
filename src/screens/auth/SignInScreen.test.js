import { screen, waitFor } from '@testing-library/react-native';

import {
  buildTokens,
  createFakePlatform,
  EMPLOYEE_ID,
  enterText,
  pressButton,
  renderApp,
  respondWith,
} from '../../testing';

const EMAIL = 'maya@fernhill.example';
const UNAUTHENTICATED = respondWith(401, { code: 'unauthenticated' });

const renderSignIn = (routes, options) => renderApp({ isSignedIn: false, routes, ...options });

const submitPassword = async () => {
  await enterText('Work email', ` ${EMAIL} `);
  await enterText('Password', 'correct horse');
  await pressButton('Sign in');
};

const requestLink = async () => {
  await enterText('Work email', EMAIL);
  await pressButton('Email me a link');
};

const waitUntilSignedIn = platform =>
  waitFor(() => expect(platform.controls.state.crashEmployeeId).toBe(EMPLOYEE_ID));

describe('password', () => {
  it('signs in with the trimmed email', async () => {
    const { platform, server } = await renderSignIn({ 'POST /auth/login': buildTokens() });

    await submitPassword();

    await waitUntilSignedIn(platform);
    expect(server.getRequests('POST /auth/login')[0].body).toEqual({
      email: EMAIL,
      password: 'correct horse',
    });
  });

  it('names each empty field', async () => {
    await renderSignIn();

    await pressButton('Sign in');

    expect(await screen.findByText('Enter your work email.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('keeps the input after wrong credentials', async () => {
    await renderSignIn({ 'POST /auth/login': respondWith(401, { code: 'invalid_credentials' }) });

    await submitPassword();

    expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  });

  it('shows the time left after a 429', async () => {
    await renderSignIn({
      'POST /auth/login': respondWith(429, { code: 'too_many_attempts', retryAfterSeconds: 840 }),
    });

    await submitPassword();

    expect(
      await screen.findByText('Too many attempts. Try again in 14 minutes.'),
    ).toBeOnTheScreen();
  });

  it('says that signing in needs a connection', async () => {
    await renderSignIn({}, { platform: createFakePlatform({ isOnline: false }) });

    await submitPassword();

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });
});

describe('magic link', () => {
  it('asks for the email but not for the password', async () => {
    await renderSignIn();

    await pressButton('Email me a link');

    expect(await screen.findByText('Enter your work email.')).toBeOnTheScreen();
    expect(screen.queryByText('Enter your password.')).toBeNull();
  });

  it('signs in with a pasted code', async () => {
    const { platform, server } = await renderSignIn({
      'POST /auth/magic-link': {},
      'POST /auth/magic-link/verify': buildTokens(),
    });
    await requestLink();

    await enterText('Code from the email', ' ABCD ');
    await pressButton('Sign in');

    await waitUntilSignedIn(platform);
    expect(server.getRequests('POST /auth/magic-link/verify')[0].body).toEqual({ code: 'ABCD' });
  });

  it('explains a refused code', async () => {
    await renderSignIn({
      'POST /auth/magic-link': {},
      'POST /auth/magic-link/verify': respondWith(422, { code: 'invalid_code' }),
    });
    await requestLink();

    await enterText('Code from the email', 'ABCD');
    await pressButton('Sign in');

    expect(await screen.findByText(/code is wrong, used or expired/)).toBeOnTheScreen();
  });

  it('sends the mail again', async () => {
    const { server } = await renderSignIn({ 'POST /auth/magic-link': {} });
    await requestLink();

    await pressButton('Send it again');

    expect(server.getRequests('POST /auth/magic-link').map(({ body }) => body.email)).toEqual([
      EMAIL,
      EMAIL,
    ]);
  });
});

it('resets a forgotten password with a pasted code', async () => {
  const { platform, server } = await renderSignIn({
    'POST /auth/forgot-password': {},
    'POST /auth/set-password': buildTokens(),
  });
  await enterText('Work email', EMAIL);
  await pressButton('Forgot password?');
  await pressButton('Send reset link');

  await enterText('Code from the email', 'ABCD');
  await enterText('New password', 'a new password');
  await pressButton('Set password');

  await waitUntilSignedIn(platform);
  expect(server.getRequests('POST /auth/set-password')[0].body).toEqual({
    token: 'ABCD',
    password: 'a new password',
  });
});

it('explains the return to Sign-in after the session expired', async () => {
  await renderApp({
    routes: { 'GET /home': UNAUTHENTICATED, 'POST /auth/refresh': UNAUTHENTICATED },
  });

  expect(await screen.findByText(/Your session has ended. Sign in again/)).toBeOnTheScreen();
});

it('uses the language of the device', async () => {
  await renderSignIn({}, { platform: createFakePlatform({ deviceLanguage: 'de-DE' }) });

  expect(await screen.findByRole('heading', { name: 'Willkommen zurück' })).toBeOnTheScreen();
});
