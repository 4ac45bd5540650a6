// The Cancel button of a pending or approved request, and its confirmation sheet.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/deviceState';
import { useCancelLeaveRequest } from '../../hooks/useLeave';
import { formatDate, formatDateRange, translateError } from '../../i18n';
import { displayErrorToast } from '../common';
import { AppButton, ConfirmSheet, PageFooter, displayToast } from '../ui';

export const CancelLeaveFooter = ({ request, onCancelled }) => {
  const { t } = useTranslation('leave', { keyPrefix: 'cancel' });
  const { id, status, startDate, endDate, days } = request;
  const isOnline = useIsOnline();
  const cancellation = useCancelLeaveRequest(id);
  const [isConfirming, setIsConfirming] = useState(false);

  const closeSheet = () => {
    setIsConfirming(false);
    cancellation.reset();
  };

  const cancelRequest = () =>
    cancellation.mutate(undefined, {
      onSuccess: () => {
        closeSheet();
        displayToast(t(`${status}.done`));
        onCancelled();
      },
      onError: error => {
        // After a 409 the refetched request has no footer, so the sheet cannot show the reason.
        if (error.status === 409) {
          closeSheet();
          displayErrorToast(error);
        }
      },
    });

  const deadline =
    status === 'approved' && t('deadline', { count: days, date: formatDate(startDate) });
  return (
    <PageFooter hint={isOnline ? deadline : t('needsConnection')}>
      <AppButton
        variant="dangerOutline"
        label={t(`${status}.action`)}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        isDestructive
        title={t(`${status}.title`)}
        message={t('message', { count: days, period: formatDateRange(startDate, endDate) })}
        confirmLabel={t('confirm')}
        cancelLabel={t(`${status}.keep`)}
        loading={cancellation.isPending}
        error={cancellation.error && translateError(cancellation.error)}
        onConfirm={cancelRequest}
        onDismiss={closeSheet}
      />
    </PageFooter>
  );
};
