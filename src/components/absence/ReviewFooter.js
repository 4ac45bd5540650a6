// HR's choice between refunding the holiday days within a sickness and leaving them as holiday.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReviewSickness } from '../../hooks/useAbsences';
import { translateError } from '../../i18n';
import { getFirstName } from '../../rules/names';
import { displayErrorToast } from '../common';
import { AppButton, ButtonRow, ConfirmSheet, PageFooter, displayToast } from '../ui';

export const ReviewFooter = ({ absence: { id, employee, unreviewedDays }, onReviewed }) => {
  const { t } = useTranslation('absence', { keyPrefix: 'review' });
  const review = useReviewSickness(id);
  const [choice, setChoice] = useState('refund');
  const [isConfirming, setIsConfirming] = useState(false);
  const params = { count: unreviewedDays, name: getFirstName(employee.fullName) };

  const openSheet = nextChoice => {
    review.reset();
    setChoice(nextChoice);
    setIsConfirming(true);
  };

  const sendReview = () =>
    review.mutate(
      { isRefunded: choice === 'refund', days: unreviewedDays },
      {
        onSuccess: () => {
          setIsConfirming(false);
          displayToast(t(`${choice}.done`));
          onReviewed();
        },
        onError: error => {
          // After a 409 the refetched absence may have no footer, so the sheet cannot show the reason.
          if (error.status === 409) {
            setIsConfirming(false);
            displayErrorToast(error);
          }
        },
      },
    );

  return (
    <PageFooter hint={t('question', params)}>
      <ButtonRow>
        <AppButton
          variant="secondary"
          label={t('retain.action')}
          onPress={() => openSheet('retain')}
        />
        <AppButton label={t('refund.action')} onPress={() => openSheet('refund')} />
      </ButtonRow>
      <ConfirmSheet
        visible={isConfirming}
        title={t(`${choice}.title`, params)}
        message={t(`${choice}.message`, params)}
        confirmLabel={t('confirm')}
        loading={review.isPending}
        error={review.error && translateError(review.error)}
        onConfirm={sendReview}
        onDismiss={() => setIsConfirming(false)}
      />
    </PageFooter>
  );
};
