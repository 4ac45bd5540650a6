// The pinned button that publishes the matched payslips, after a question.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublishBatch } from '../../hooks/usePayslips';
import { formatDate, translateError } from '../../i18n';
import { formatPeriodTitle } from '../payslip/payText';
import { AppButton, ConfirmSheet, displayToast, PageFooter } from '../ui';

export const PublishFooter = ({ batch }) => {
  const { t } = useTranslation('payslipBatch');
  const publish = usePublishBatch();
  // The batch as it was when the question opened, so that a later change is refused.
  const [askedBatch, setAskedBatch] = useState(null);
  const { readyCount, revision, dates } = askedBatch ?? batch;

  const closeSheet = () => {
    setAskedBatch(null);
    publish.reset();
  };

  // The promise outlives this footer, which unmounts when the batch closes.
  const handleConfirm = () =>
    publish.mutateAsync(revision).then(
      ({ publishedCount }) => {
        closeSheet();
        displayToast(t('publish.done', { count: publishedCount }));
      },
      () => {}, // The sheet shows publish.error.
    );

  return (
    <PageFooter hint={batch.problemCount > 0 && t('publish.hint', { count: batch.problemCount })}>
      <AppButton
        label={t('publish.button', { count: batch.readyCount })}
        onPress={() => setAskedBatch(batch)}
      />
      <ConfirmSheet
        visible={askedBatch !== null}
        title={t('publish.title', { count: readyCount })}
        message={t('publish.message', {
          period: formatPeriodTitle(dates),
          date: formatDate(dates.payDate, 'dayMonth'),
        })}
        confirmLabel={t('publish.confirm')}
        loading={publish.isPending}
        error={publish.error && translateError(publish.error)}
        onConfirm={handleConfirm}
        onDismiss={closeSheet}
      />
    </PageFooter>
  );
};
