// Lets an HR admin reopen a completed task with a reason.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendBackTask } from '../../hooks/useOnboarding';
import { translateError } from '../../i18n';
import { getFirstName } from '../../rules/names';
import { AppButton, displayToast, ReasonSheet } from '../ui';

export const SendBackButton = ({ detail: { task, employee } }) => {
  const { t } = useTranslation('onboarding', { keyPrefix: 'sendBack' });
  const navigation = useNavigation();
  const sendBackTask = useSendBackTask(task.id);
  const [isOpen, setIsOpen] = useState(false);
  const name = getFirstName(employee.fullName);

  // The refetched task unmounts this button, which would drop the callbacks of `mutate`.
  const handleConfirm = reason =>
    sendBackTask.mutateAsync(reason).then(
      () => {
        setIsOpen(false);
        displayToast(t('done', { name }));
        navigation.goBack();
      },
      () => setIsOpen(true),
    );

  return (
    <>
      <AppButton
        variant="secondary"
        icon="undo-variant"
        label={t('label', { name })}
        onPress={() => setIsOpen(true)}
      />
      <ReasonSheet
        visible={isOpen}
        isDestructive={false}
        title={t('title')}
        message={t('message', { name })}
        placeholder={t('placeholder')}
        cancelLabel={t('cancel')}
        confirmLabel={t('confirm')}
        loading={sendBackTask.isPending}
        error={sendBackTask.error && translateError(sendBackTask.error)}
        onConfirm={handleConfirm}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
};
