// The sign-in routes.
import { CheckMailScreen } from '../../screens/auth/CheckMailScreen';
import { ConfirmEmailScreen } from '../../screens/auth/ConfirmEmailScreen';
import { MagicLinkScreen } from '../../screens/auth/MagicLinkScreen';
import { PasswordResetScreen } from '../../screens/auth/PasswordResetScreen';
import { ResetMailSentScreen } from '../../screens/auth/ResetMailSentScreen';
import { SetPasswordScreen } from '../../screens/auth/SetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { CompanySetupScreen } from '../../screens/setup/CompanySetupScreen';
import { ConfirmSetupScreen } from '../../screens/setup/ConfirmSetupScreen';

export const authRoutes = [
  { name: 'SignIn', getComponent: () => SignInScreen },
  { name: 'CheckMail', getComponent: () => CheckMailScreen },
  { name: 'PasswordReset', getComponent: () => PasswordResetScreen },
  { name: 'ResetMailSent', getComponent: () => ResetMailSentScreen },
  { name: 'CompanySetup', getComponent: () => CompanySetupScreen },
];

// A link from a mail can be opened signed in or signed out.
export const authLinkRoutes = [
  { name: 'MagicLink', getComponent: () => MagicLinkScreen, mailLink: 'sign-in' },
  {
    name: 'AcceptInvite',
    getComponent: () => SetPasswordScreen,
    mailLink: 'invite',
    initialParams: { purpose: 'invite' },
  },
  {
    name: 'ChoosePassword',
    getComponent: () => SetPasswordScreen,
    mailLink: 'reset-password',
    initialParams: { purpose: 'reset' },
  },
  { name: 'ConfirmEmail', getComponent: () => ConfirmEmailScreen, mailLink: 'confirm-email' },
  { name: 'ConfirmSetup', getComponent: () => ConfirmSetupScreen, mailLink: 'setup' },
];
