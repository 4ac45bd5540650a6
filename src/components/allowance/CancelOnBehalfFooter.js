// Lets an HR admin cancel another employee's request, with a reason that the employee sees.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelLeaveOnBehalf } from '../../hooks/useAllowances';
import { translateError } from '../../i18n';
import { getFirstName } from '../../rules/names';
import { formatPeriodWithDays } from '../leave/leaveText';
import { AppButton, displayToast, PageFooter, ReasonSheet } from '../ui';

export const CancelOnBehalfFooter = ({ request, employee, onCancelled }) => {
  const { t } = useTranslation('allowances', { keyPrefix: 'cancel' });
  const cancellation = useCancelLeaveOnBehalf();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getFirstName(employee.fullName);

  const closeSheet = () => {
    setIsConfirming(false);
    cancellation.reset();
  };

  const handleSuccess = () => {
    closeSheet();
    displayToast(t('done'));
    onCancelled();
  };

  return (
    <PageFooter>
      <AppButton
        variant="dangerOutline"
        label={t('action', { name })}
        onPress={() => setIsConfirming(true)}
      />
      <ReasonSheet
        visible={isConfirming}
        title={t('title')}
        message={t('message', { period: formatPeriodWithDays(request) })}
        placeholder={t('placeholder', { name })}
        requiredHint={t('hint', { name })}
        confirmLabel={t('confirm')}
        loading={cancellation.isPending}
        error={cancellation.error && translateError(cancellation.error)}
        onConfirm={reason =>
          cancellation.mutate({ id: request.id, reason }, { onSuccess: handleSuccess })
        }
        onDismiss={closeSheet}
      />
    </PageFooter>
  );
};
