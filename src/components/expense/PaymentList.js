// "To pay": approved claims by person and currency, which HR exports and marks as paid.
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExpensePayments, useExportClaims } from '../../hooks/useExpenses';
import { useHome } from '../../hooks/useHome';
import { useSelection } from '../../hooks/useSelection';
import { formatAmount } from '../../i18n';
import { sumByCurrency } from '../../rules/claimList';
import { displayErrorToast, QueryContent } from '../common';
import {
  AppIcon,
  CheckboxRow,
  GroupedList,
  InlineMessage,
  ListEmptyState,
  ListItem,
  ListSection,
  ListSkeleton,
  SummaryPanel,
  TextLink,
  ValueRow,
} from '../ui';
import { PaymentFooter } from './PaymentFooter';

const MAX_TOTALS_IN_ROW = 2;

// The total is part of the key, so a row that gains a claim has to be ticked again.
const getPaymentKey = ({ employee, currency, totalMinor }) =>
  `${employee.id}:${currency}:${totalMinor}`;

const PaymentRow = memo(({ payment, isOwn, isSelected, onToggle }) => {
  const { t } = useTranslation('expenses');
  const name = payment.employee.fullName;
  const amount = formatAmount(payment.totalMinor, payment.currency);
  return isOwn ? (
    <ListItem
      leading={<AppIcon name="lock-outline" size={24} color="caption" />}
      title={name}
      subtitle={t('pay.own')}
      figure={amount}
    />
  ) : (
    <CheckboxRow
      aria-label={`${name}, ${amount}`}
      label={name}
      hint={t('pay.claims', { count: payment.claimIds.length })}
      figure={amount}
      value={isSelected}
      onChange={() => onToggle(payment)}
    />
  );
});

const PaymentTotals = ({ payments }) => {
  const { t } = useTranslation('expenses');
  const totals = sumByCurrency(payments).map(([currency, totalMinor]) => ({
    label: t('pay.total', { currency }),
    value: formatAmount(totalMinor, currency),
  }));
  return (
    <ListSection>
      {totals.length > MAX_TOTALS_IN_ROW ? (
        totals.map(total => <ValueRow key={total.label} {...total} />)
      ) : (
        <SummaryPanel items={totals} />
      )}
    </ListSection>
  );
};

export const PaymentList = ({ onShowPending }) => {
  const { t } = useTranslation('expenses');
  const query = useExpensePayments();
  const claimExport = useExportClaims();
  const ownId = useHome().data.employee.id;
  const payments = query.data?.items ?? [];
  const payablePayments = payments.filter(({ employee }) => employee.id !== ownId);
  const selection = useSelection(payablePayments, getPaymentKey);
  const [paidClaimIds, setPaidClaimIds] = useState(null);

  const exportClaims = claimIds =>
    claimExport.mutate(claimIds, {
      onError: displayErrorToast,
    });

  const finishPayment = claimIds => {
    selection.clearSelection();
    setPaidClaimIds(claimIds);
  };

  const header = (paidClaimIds || payments.length > 0) && (
    <>
      {/* Paid claims leave the list, so this is the last chance to export them. */}
      {paidClaimIds && (
        <InlineMessage
          tone="success"
          isAnnounced
          message={t('pay.done', { count: paidClaimIds.length })}
          action={{ label: t('pay.export'), onPress: () => exportClaims(paidClaimIds) }}
        />
      )}
      {payments.length > 0 && <PaymentTotals payments={payments} />}
    </>
  );

  const section = {
    key: 'payments',
    title: t('pay.heading'),
    trailing: payablePayments.length > 0 && (
      <TextLink
        label={t(selection.areAllSelected ? 'approvals:bulk.none' : 'approvals:bulk.all')}
        onPress={selection.toggleAll}
      />
    ),
    footnote: query.data?.isAtLimit && t('pay.atLimit'),
    data: payments,
  };

  return (
    <QueryContent query={query} skeleton={<ListSkeleton />} errorTitle={t('pay.errorTitle')}>
      {() => (
        <>
          <GroupedList
            header={header}
            sections={[section]}
            keyExtractor={getPaymentKey}
            dividerInset="icon"
            renderItem={({ item }) => (
              <PaymentRow
                payment={item}
                isOwn={item.employee.id === ownId}
                isSelected={selection.isSelected(item)}
                onToggle={selection.toggleItem}
              />
            )}
            empty={
              <ListEmptyState
                icon="cash-multiple"
                badgeIcon="check"
                title={t('pay.emptyTitle')}
                message={t('pay.emptyHint')}
                action={{
                  label: t('approvals:empty.showPending'),
                  onPress: onShowPending,
                }}
              />
            }
            onRefresh={query.refetch}
          />
          <PaymentFooter
            isVisible={payablePayments.length > 0}
            payments={selection.selectedItems}
            isExporting={claimExport.isPending}
            onExport={exportClaims}
            onPaid={finishPayment}
          />
        </>
      )}
    </QueryContent>
  );
};
