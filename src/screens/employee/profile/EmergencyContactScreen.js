// Edits the person whom HR calls in an emergency.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../../../components/common';
import { MyContactLoader } from '../../../components/directory/MyContactLoader';
import { AccountFormPage } from '../../../components/profile/AccountFormPage';
import { FormTextInput, InlineMessage, displayToast, useNextInput } from '../../../components/ui';
import { useDeleteMyEmergencyContact, useSetMyEmergencyContact } from '../../../hooks/useDirectory';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { emergencyContactSchema } from '../../../rules/directory';

const EmergencyContactForm = ({ title, contact: { emergencyContact } }) => {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const [nameKeyProps, relationshipRef] = useNextInput();
  const [relationshipKeyProps, phoneRef] = useNextInput();

  const { mutateAsync: setContact } = useSetMyEmergencyContact();
  const deletion = useDeleteMyEmergencyContact();
  const form = useRecordForm({
    initialValues: { name: '', relationship: '', phone: '', ...emergencyContact },
    schema: emergencyContactSchema,
    onSubmit: async values => {
      await setContact(values);
      displayToast(t('saved'));
      navigation.goBack();
    },
  });

  // An effect, so that the discard guard is already off when the form closes.
  useEffect(() => {
    if (deletion.isSuccess) {
      navigation.goBack();
    }
  }, [deletion.isSuccess, navigation]);

  return (
    <AccountFormPage
      // Edits to a contact that has been deleted need no "discard changes" question.
      form={{ ...form, dirty: form.dirty && !deletion.isSuccess }}
      title={title}
      submitLabel={t('common:actions.save')}
    >
      <InlineMessage tone="brand" icon="lock-outline" message={t('emergency.privacy')} />
      <FormTextInput
        name="name"
        label={t('emergency.name')}
        autoCapitalize="words"
        autoComplete="off"
        {...nameKeyProps}
      />
      <FormTextInput
        ref={relationshipRef}
        name="relationship"
        label={t('emergency.relationship')}
        hint={t('emergency.relationshipHint')}
        {...relationshipKeyProps}
      />
      <FormTextInput
        ref={phoneRef}
        name="phone"
        label={t('phone.label')}
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={form.submitForm}
      />
      {emergencyContact && (
        <DeleteButton
          title={t('emergency.deleteTitle')}
          message={t('emergency.deleteMessage')}
          mutation={deletion}
        />
      )}
    </AccountFormPage>
  );
};

export const EmergencyContactScreen = () => {
  const { t } = useTranslation('directory');
  return <MyContactLoader title={t('emergency.title')} Form={EmergencyContactForm} />;
};
