// HR's button that withdraws a payslip, after a question.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWithdrawPayslip } from '../../hooks/usePayslips';
import { translateError } from '../../i18n';
import { AppButton, ConfirmSheet, displayToast } from '../ui';

export const WithdrawPayslip = ({ id, ownerName }) => {
  const { t } = useTranslation('payslips');
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const withdraw = useWithdrawPayslip(id);

  const handleWithdrawn = () => {
    setIsAsking(false);
    navigation.goBack();
    displayToast(t('withdraw.done'));
  };

  return (
    <>
      <AppButton
        variant="dangerOutline"
        label={t('withdraw.button')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        isDestructive
        visible={isAsking}
        title={t('withdraw.title')}
        message={t('withdraw.message', { name: ownerName })}
        confirmLabel={t('withdraw.confirm')}
        loading={withdraw.isPending}
        error={withdraw.error && translateError(withdraw.error)}
        onConfirm={() => withdraw.mutate(undefined, { onSuccess: handleWithdrawn })}
        onDismiss={() => setIsAsking(false)}
      />
    </>
  );
};
