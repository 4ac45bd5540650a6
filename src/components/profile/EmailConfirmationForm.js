// The second step of changing the email: the code that was mailed to the new address.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useForm } from '../../hooks/useForm';
import { useConfirmEmailChange } from '../../hooks/useSignIn';
import { codeEntrySchema } from '../../rules/authForms';
import { FormCodeInput } from '../auth/authInputs';
import { AppButton, AppText, IconTile, displayToast } from '../ui';
import { AccountFormPage } from './AccountFormPage';

export const EmailConfirmationForm = ({ email, onStartOver }) => {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { mutateAsync: confirmEmailChange } = useConfirmEmailChange();
  const form = useForm({
    initialValues: { code: '' },
    schema: codeEntrySchema,
    fieldsByCode: { invalid_code: 'code' },
    onSubmit: async values => {
      await confirmEmailChange(values);
      displayToast(t('changeEmail.done'));
      navigation.goBack();
    },
  });

  return (
    <AccountFormPage
      form={form}
      title={t('changeEmail.title')}
      submitLabel={t('changeEmail.confirm')}
    >
      <IconTile icon="email-fast-outline" size={52} />
      <AppText role="heading" variant="display">
        {t('changeEmail.sentTitle')}
      </AppText>
      <AppText color="textSecondary">{t('changeEmail.sentMessage', { email })}</AppText>
      <FormCodeInput
        hint={t('changeEmail.codeHint')}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <AppButton variant="text" label={t('changeEmail.startOver')} onPress={onStartOver} />
    </AccountFormPage>
  );
};
