// Follows "Email me a link": signs in with the mail's code, or sends the mail again.
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormCodeInput } from '../../components/auth/authInputs';
import { AuthPage } from '../../components/auth/AuthPage';
import { ResendMail } from '../../components/auth/ResendMail';
import { SubmitButton } from '../../components/common';
import { IconTile } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useRequestMagicLink, useVerifyMagicLink } from '../../hooks/useSignIn';
import { codeEntrySchema } from '../../rules/authForms';

export const CheckMailScreen = ({ route }) => {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const verifyLink = useVerifyMagicLink();
  const requestLink = useRequestMagicLink();
  const form = useForm({
    initialValues: { code: '' },
    schema: codeEntrySchema,
    fieldsByCode: { invalid_code: 'code' },
    onSubmit: values => verifyLink.mutateAsync(values),
  });

  return (
    <FormikProvider value={form}>
      <AuthPage
        illustration={<IconTile icon="email-fast-outline" size={52} />}
        heading={t('checkMail.title')}
        subtitle={t('checkMail.signInSent', { email })}
      >
        <FormCodeInput returnKeyType="go" onSubmitEditing={form.submitForm} />
        <SubmitButton label={t('signIn.submit')} />
        <ResendMail mutation={requestLink} email={email} />
      </AuthPage>
    </FormikProvider>
  );
};
