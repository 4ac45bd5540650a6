// Replaces the employee's password, given the current one.
import { useTranslation } from 'react-i18next';

import { AccountFormPage } from '../../../components/profile/AccountFormPage';
import { FormPasswordInput, displayToast, useNextInput } from '../../../components/ui';
import { useForm } from '../../../hooks/useForm';
import { useChangePassword } from '../../../hooks/useProfile';
import { MIN_PASSWORD_LENGTH } from '../../../rules/authForms';
import { changePasswordSchema } from '../../../rules/profileForms';

const FIELDS_BY_CODE = {
  wrong_password: 'currentPassword',
  password_too_short: 'newPassword',
  password_too_long: 'newPassword',
};

export const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation('profile');
  const [nextKeyProps, newPasswordRef] = useNextInput();
  const { mutateAsync: changePassword } = useChangePassword();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: changePasswordSchema,
    fieldsByCode: FIELDS_BY_CODE,
    onSubmit: async values => {
      await changePassword(values);
      displayToast(t('changePassword.done'));
      navigation.goBack();
    },
  });

  return (
    <AccountFormPage
      form={form}
      title={t('changePassword.title')}
      footerHint={t('changePassword.hint')}
      submitLabel={t('changePassword.submit')}
    >
      <FormPasswordInput
        name="currentPassword"
        label={t('changePassword.current')}
        {...nextKeyProps}
      />
      <FormPasswordInput
        ref={newPasswordRef}
        name="newPassword"
        label={t('changePassword.new')}
        hint={t('changePassword.newHint', { length: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
    </AccountFormPage>
  );
};
