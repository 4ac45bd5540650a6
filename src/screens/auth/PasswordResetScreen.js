// Asks for the address to which a password reset link is sent.
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormEmailInput } from '../../components/auth/authInputs';
import { AuthPage } from '../../components/auth/AuthPage';
import { SubmitButton } from '../../components/common';
import { IconTile } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useRequestPasswordReset } from '../../hooks/useSignIn';
import { linkRequestSchema } from '../../rules/authForms';

export const PasswordResetScreen = ({ navigation, route }) => {
  const { t } = useTranslation('auth');
  const requestReset = useRequestPasswordReset();
  const form = useForm({
    initialValues: { email: route.params?.email ?? '' },
    schema: linkRequestSchema,
    onSubmit: async ({ email }) => {
      await requestReset.mutateAsync({ email });
      navigation.navigate('ResetMailSent', { email });
    },
  });

  return (
    <FormikProvider value={form}>
      <AuthPage
        illustration={<IconTile icon="lock-reset" size={52} />}
        heading={t('resetPassword.title')}
        subtitle={t('resetPassword.subtitle')}
      >
        <FormEmailInput returnKeyType="send" onSubmitEditing={form.submitForm} />
        <SubmitButton label={t('resetPassword.submit')} />
      </AuthPage>
    </FormikProvider>
  );
};
