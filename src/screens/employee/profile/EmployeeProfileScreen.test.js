import { act, screen } from '@testing-library/react-native';

import {
  buildHome,
  enterText,
  pressControl,
  pressLastButton,
  renderRoute,
  respondWith,
} from '../../../testing';

const NO_CONTENT = respondWith(204);

describe('details', () => {
  it('shows the manager', async () => {
    await renderRoute('Profile');

    expect(screen.getByText('Daniel Reid')).toBeOnTheScreen();
  });

  it('tells the only HR admin how to get an approver', async () => {
    const employee = { role: 'hr_admin', manager: undefined, hasApprover: false };
    await renderRoute('Profile', { home: buildHome({ employee }) });

    expect(screen.getByText(/Name a manager or add a second HR admin/)).toBeOnTheScreen();
  });
});

describe('language', () => {
  const chooseGerman = async () => {
    await pressLastButton(/Language/);
    await pressControl('radio', 'Deutsch');
  };

  it('switches to German once it is saved', async () => {
    await renderRoute('Profile', { routes: { 'PATCH /me': NO_CONTENT } });

    await chooseGerman();

    expect(screen.getByRole('button', { name: 'Abmelden' })).toBeOnTheScreen();
  });

  it('says that a connection is needed while offline', async () => {
    const { platform } = await renderRoute('Profile');
    act(() => platform.controls.setOnline(false));

    await chooseGerman();

    expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
  });
});

describe('sign-out', () => {
  it('returns to Sign-in after the confirmation', async () => {
    await renderRoute('Profile', { routes: { 'POST /auth/logout': NO_CONTENT } });

    await pressLastButton('Sign out');
    await pressLastButton('Sign out');

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });
});

describe('change password', () => {
  const submitPasswords = async (newPassword, response = NO_CONTENT) => {
    const { server } = await renderRoute('Profile', { routes: { 'PUT /me/password': response } });
    await pressLastButton('Change password');
    await enterText('Current password', 'old passphrase');
    await enterText('New password', newPassword);
    await pressLastButton('Save password');
    return server;
  };

  it('sends both passwords', async () => {
    const server = await submitPasswords('new passphrase');

    expect(server.getRequests('PUT /me/password')).toMatchObject([
      { body: { currentPassword: 'old passphrase', newPassword: 'new passphrase' } },
    ]);
  });

  it('closes the form after a save', async () => {
    await submitPasswords('new passphrase');

    expect(screen.queryByLabelText('New password')).not.toBeOnTheScreen();
  });

  it('refuses a short password', async () => {
    await submitPasswords('short');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 10 characters.');
  });

  it('shows a wrong current password at its field', async () => {
    await submitPasswords('new passphrase', respondWith(422, { code: 'wrong_password' }));

    expect(screen.getByHintText('That isn’t your current password.')).toHaveDisplayValue(
      'old passphrase',
    );
  });

  it('asks before a changed form is closed', async () => {
    await submitPasswords('short');

    await pressLastButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('change email', () => {
  const NEW_EMAIL = 'maya@fernhill.example';

  const requestChange = async email => {
    const { server } = await renderRoute('Profile', {
      routes: { 'POST /me/email': respondWith(202) },
    });
    await pressLastButton(/Email/);
    await enterText('New email', email);
    await enterText('Your password', 'old passphrase');
    await pressLastButton('Send confirmation');
    return server;
  };

  const submitCode = async () => {
    await enterText('Code from the email', '7K3QD-0MZ8X');
    await pressLastButton('Confirm email');
  };

  it('refuses the current address in another case', async () => {
    await requestChange('Maya.Okafor@fernhill.example');

    expect(screen.getByRole('alert')).toHaveTextContent('That’s already your email address.');
  });

  it('shows the new address after the code is confirmed', async () => {
    const server = await requestChange(NEW_EMAIL);
    server.setRoute('POST /auth/confirm-email', NO_CONTENT);
    server.setRoute('GET /home', buildHome({ employee: { email: NEW_EMAIL } }));

    await submitCode();

    expect(await screen.findByText(NEW_EMAIL)).toBeOnTheScreen();
  });

  it('says that the address is taken', async () => {
    const server = await requestChange(NEW_EMAIL);
    server.setRoute('POST /auth/confirm-email', respondWith(422, { code: 'email_taken' }));

    await submitCode();

    expect(screen.getByRole('alert')).toHaveTextContent(/Another account already uses/);
  });

  it('keeps the typed address when returning to the first step', async () => {
    await requestChange(NEW_EMAIL);

    await pressLastButton('Change the address or resend');

    expect(screen.getByLabelText('New email')).toHaveDisplayValue(NEW_EMAIL);
  });
});
