// The rows that correct or withdraw an absence, with the confirmation of a withdrawal.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWithdrawAbsence } from '../../hooks/useAbsences';
import { translateError } from '../../i18n';
import { ConfirmSheet, ListItem, ListSection, displayToast } from '../ui';

export const AbsenceActions = ({ detail: { absence, canEdit }, onEdit, onWithdrawn }) => {
  const { t } = useTranslation('absence');
  const withdrawal = useWithdrawAbsence(absence.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const textKey = absence.type === 'sickness' ? 'withdraw.report' : 'withdraw.request';

  const closeSheet = () => {
    setIsConfirming(false);
    withdrawal.reset();
  };

  const withdrawAbsence = () =>
    withdrawal.mutate(undefined, {
      onSuccess: () => {
        closeSheet();
        displayToast(t('withdraw.done'));
        onWithdrawn();
      },
    });

  return (
    <>
      <ListSection dividerInset="icon">
        {canEdit && (
          <ListItem icon="pencil-outline" title={t('sickness.edit.title')} onPress={onEdit} />
        )}
        <ListItem
          icon="close-circle-outline"
          title={t(`${textKey}.action`)}
          titleColor="danger"
          hasChevron={false}
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      <ConfirmSheet
        visible={isConfirming}
        isDestructive
        title={t(`${textKey}.title`)}
        message={t(absence.refundedDays ? 'withdraw.refundWarning' : 'withdraw.message')}
        confirmLabel={t('withdraw.confirm')}
        loading={withdrawal.isPending}
        error={withdrawal.error && translateError(withdrawal.error)}
        onConfirm={withdrawAbsence}
        onDismiss={closeSheet}
      />
    </>
  );
};
