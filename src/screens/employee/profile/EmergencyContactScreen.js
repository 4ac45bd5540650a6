// Edits the person whom HR calls in an emergency.
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../../../components/common';
import { MyContactLoader } from '../../../components/directory/MyContactLoader';
import { AccountFormPage } from '../../../components/profile/AccountFormPage';
import { FormTextInput, InlineMessage, displayToast } from '../../../components/ui';
import { useDeleteMyEmergencyContact, useSetMyEmergencyContact } from '../../../hooks/useDirectory';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { emergencyContactSchema } from '../../../rules/directory';

const EmergencyContactForm = ({ title, contact: { emergencyContact } }) => {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const relationshipRef = useRef(null);
  const phoneRef = useRef(null);

  const closeForm = () => {
    displayToast(t('saved'));
    navigation.goBack();
  };
  const { mutateAsync: setContact } = useSetMyEmergencyContact();
  const deletion = useDeleteMyEmergencyContact({ onSuccess: closeForm });
  const form = useRecordForm({
    initialValues: { name: '', relationship: '', phone: '', ...emergencyContact },
    schema: emergencyContactSchema,
    onSubmit: values => setContact(values).then(closeForm),
  });

  const getNextKeyProps = nextRef => ({
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextRef.current.focus(),
  });

  return (
    <AccountFormPage
      // Edits to a contact that is being deleted need no "discard changes" question.
      form={{ ...form, dirty: form.dirty && !deletion.isPending && !deletion.isSuccess }}
      title={title}
      submitLabel={t('common:actions.save')}
    >
      <InlineMessage tone="brand" icon="lock-outline" message={t('emergency.privacy')} />
      <FormTextInput
        name="name"
        label={t('emergency.name')}
        autoCapitalize="words"
        autoComplete="off"
        {...getNextKeyProps(relationshipRef)}
      />
      <FormTextInput
        ref={relationshipRef}
        name="relationship"
        label={t('emergency.relationship')}
        hint={t('emergency.relationshipHint')}
        {...getNextKeyProps(phoneRef)}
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
