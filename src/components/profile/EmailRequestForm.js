// The first step of changing the email: the new address and the password.
import { useTranslation } from 'react-i18next';

import { useForm } from '../../hooks/useForm';
import { useRequestEmailChange } from '../../hooks/useProfile';
import { createChangeEmailSchema } from '../../rules/profileForms';
import { FormEmailInput } from '../auth/authInputs';
import { AppText, FormPasswordInput, useNextInput } from '../ui';
import { AccountFormPage } from './AccountFormPage';

export const EmailRequestForm = ({ currentEmail, initialEmail, onSent }) => {
  const { t } = useTranslation('profile');
  const [nextKeyProps, passwordRef] = useNextInput();
  const { mutateAsync: requestEmailChange } = useRequestEmailChange();
  const form = useForm({
    initialValues: { email: initialEmail, password: '' },
    schema: createChangeEmailSchema(currentEmail),
    fieldsByCode: { wrong_password: 'password', invalid_email: 'email', email_taken: 'email' },
    onSubmit: async values => {
      await requestEmailChange(values);
      onSent(values.email);
    },
  });

  return (
    <AccountFormPage
      form={form}
      title={t('changeEmail.title')}
      submitLabel={t('changeEmail.submit')}
    >
      <AppText color="textSecondary">{t('changeEmail.intro', { email: currentEmail })}</AppText>
      <FormEmailInput label={t('changeEmail.email')} {...nextKeyProps} />
      <FormPasswordInput
        ref={passwordRef}
        name="password"
        label={t('changeEmail.password')}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </AccountFormPage>
  );
};
