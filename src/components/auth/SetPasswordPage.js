// The form that exchanges an invite, reset or set-up code and a new password for a session.
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useForm } from '../../hooks/useForm';
import { useSetPassword } from '../../hooks/useSignIn';
import { MIN_PASSWORD_LENGTH, setPasswordSchema } from '../../rules/authForms';
import { SubmitButton } from '../common';
import { FormPasswordInput, IconTile, InlineMessage, useNextInput } from '../ui';
import { FormCodeInput } from './authInputs';
import { AuthPage } from './AuthPage';
import { LinkFailure } from './LinkResult';

const FIELDS_BY_CODE = {
  invalid_code: 'code',
  password_too_short: 'password',
  password_too_long: 'password',
};

/** Without `linkCode`, the form has a field for pasting the code. */
export const SetPasswordPage = ({ purpose, linkCode, icon, heading, subtitle, children }) => {
  const { t } = useTranslation('auth');
  const { isSignedIn } = useSession();
  const setPassword = useSetPassword(purpose);
  const [nextKeyProps, passwordInputRef] = useNextInput();
  const form = useForm({
    initialValues: { code: linkCode ?? '', password: '' },
    schema: setPasswordSchema,
    fieldsByCode: FIELDS_BY_CODE,
    onSubmit: ({ code, password }) => setPassword.mutateAsync({ token: code, password }),
  });

  if (linkCode && setPassword.error?.code === 'invalid_code') {
    return <LinkFailure error={setPassword.error} purpose={purpose} />;
  }
  return (
    <FormikProvider value={form}>
      <AuthPage
        illustration={<IconTile icon={icon} size={52} />}
        heading={heading}
        subtitle={subtitle}
      >
        {isSignedIn && <InlineMessage tone="warning" message={t('setPassword.replacesSession')} />}
        {!linkCode && <FormCodeInput {...nextKeyProps} />}
        <FormPasswordInput
          ref={passwordInputRef}
          name="password"
          label={t('fields.newPassword')}
          hint={t('fields.newPasswordHint', { length: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
        <SubmitButton label={t('setPassword.submit')} />
        {children}
      </AuthPage>
    </FormikProvider>
  );
};
