// Edits the phone number that colleagues see.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MyContactLoader } from '../../../components/directory/MyContactLoader';
import { AccountFormPage } from '../../../components/profile/AccountFormPage';
import { FormTextInput, displayToast } from '../../../components/ui';
import { useSetMyPhone } from '../../../hooks/useDirectory';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { phoneSchema } from '../../../rules/directory';

const PhoneForm = ({ title, contact }) => {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const { mutateAsync: setPhone } = useSetMyPhone();
  const form = useRecordForm({
    initialValues: { phone: contact.phone ?? '' },
    schema: phoneSchema,
    onSubmit: async values => {
      await setPhone(values);
      displayToast(t('saved'));
      navigation.goBack();
    },
  });

  return (
    <AccountFormPage form={form} title={title} submitLabel={t('common:actions.save')}>
      <FormTextInput
        autoFocus
        name="phone"
        label={t('phone.label')}
        hint={t('phone.hint')}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={form.submitForm}
      />
    </AccountFormPage>
  );
};

export const MyPhoneScreen = () => {
  const { t } = useTranslation('directory');
  return <MyContactLoader title={t('phone.title')} Form={PhoneForm} />;
};
