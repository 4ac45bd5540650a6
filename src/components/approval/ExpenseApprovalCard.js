// An expense claim in the Approvals list.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ClaimStatusLabel } from '../expense/ClaimStatusLabel';
import { formatClaimAmount, formatClaimSubtitle, getCategoryIcon } from '../expense/claimText';
import { AppText } from '../ui';
import { ApprovalCard } from './ApprovalCard';
import { ApprovalFact } from './ApprovalFact';

export const ExpenseApprovalCard = memo(cardProps => {
  const { t } = useTranslation('expenses');
  const claim = cardProps.approval.expense;
  return (
    <ApprovalCard
      {...cardProps}
      isPending={claim.status === 'submitted'}
      subtitle={
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {claim.description}
        </AppText>
      }
      figure={formatClaimAmount(claim)}
      status={<ClaimStatusLabel status={claim.status} />}
    >
      <ApprovalFact icon={getCategoryIcon(claim)}>{formatClaimSubtitle(claim)}</ApprovalFact>
      {claim.receiptId ? (
        <ApprovalFact icon="paperclip">{t('receipt.attached')}</ApprovalFact>
      ) : (
        <ApprovalFact icon="paperclip-off">{t('receipt.notNeeded')}</ApprovalFact>
      )}
      {claim.previousRejection && (
        <ApprovalFact icon="history">{t('timeline.resubmitted')}</ApprovalFact>
      )}
      {claim.isDuplicate && (
        <ApprovalFact icon="alert-outline" color="warning">
          {t('duplicate.short')}
        </ApprovalFact>
      )}
    </ApprovalCard>
  );
});
