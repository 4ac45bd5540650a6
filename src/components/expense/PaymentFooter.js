// Export and Mark paid for the ticked `payments`.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/deviceState';
import { usePayClaims } from '../../hooks/useExpenses';
import { formatAmount, translateError } from '../../i18n';
import { sumByCurrency } from '../../rules/claimList';
import { AppButton, ButtonRow, ConfirmSheet, PageFooter } from '../ui';

const summarizePayments = payments => ({
  claimIds: payments.flatMap(payment => payment.claimIds),
  totalText: sumByCurrency(payments)
    .map(([currency, totalMinor]) => formatAmount(totalMinor, currency))
    .join(' + '),
});

export const PaymentFooter = ({ isVisible, payments, isExporting, onExport, onPaid }) => {
  const { t } = useTranslation('expenses');
  const isOnline = useIsOnline();
  const payment = usePayClaims();
  // A copy, so that a live update cannot change what the open sheet confirms.
  const [confirmed, setConfirmed] = useState(null);
  const selected = summarizePayments(payments);
  const claimCount = selected.claimIds.length;
  const isDisabled = !isOnline || claimCount === 0;
  const selectionHint =
    claimCount > 0
      ? `${t('pay.claims', { count: claimCount })} · ${selected.totalText}`
      : t('pay.hint');

  const closeSheet = () => {
    setConfirmed(null);
    payment.reset();
  };

  const markPaid = () =>
    payment.mutate(confirmed.claimIds, {
      onSuccess: () => {
        closeSheet();
        onPaid(confirmed.claimIds);
      },
    });

  return (
    <>
      {isVisible && (
        <PageFooter hint={isOnline ? selectionHint : t('pay.needsConnection')}>
          <ButtonRow>
            <AppButton
              variant="secondary"
              label={t('pay.export')}
              disabled={isDisabled}
              loading={isExporting}
              onPress={() => onExport(selected.claimIds)}
            />
            <AppButton
              label={t('pay.action')}
              disabled={isDisabled}
              onPress={() => setConfirmed(selected)}
            />
          </ButtonRow>
        </PageFooter>
      )}
      {confirmed && (
        <ConfirmSheet
          visible
          title={t('pay.confirmTitle', { count: confirmed.claimIds.length })}
          message={t('pay.confirmMessage', { total: confirmed.totalText })}
          confirmLabel={t('pay.confirm')}
          loading={payment.isPending}
          error={payment.error && translateError(payment.error)}
          onConfirm={markPaid}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
};
