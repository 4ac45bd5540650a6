// An expense claim in the Approvals list.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ClaimStatusLabel } from '../expense/ClaimStatusLabel';
import { formatClaimAmount, formatClaimSubtitle, getCategoryIcon } from '../expense/claimText';
import { AppText, ListItem, PersonAvatar, PressableArea, RowDivider } from '../ui';
import { ApprovalFact } from './ApprovalFact';
import { useSentLabel } from './useSentLabel';

const ClaimFacts = ({ claim }) => {
  const { t } = useTranslation('expenses');
  return (
    <View style={styles.facts}>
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
    </View>
  );
};

export const ExpenseApprovalCard = memo(({ approval, today, onOpen, isSelecting }) => {
  const { id, employee, createdAt, expense: claim } = approval;
  const sentLabel = useSentLabel(createdAt, today);
  const isPending = claim.status === 'submitted';
  return (
    <PressableArea onPress={() => onOpen(id)}>
      <ListItem
        hasChevron={!isSelecting}
        leading={!isSelecting && <PersonAvatar person={employee} />}
        title={employee.fullName}
        subtitle={
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {claim.description}
          </AppText>
        }
        trailing={
          <>
            <AppText variant="bodyStrong" isTabular>
              {formatClaimAmount(claim)}
            </AppText>
            {isPending ? (
              <AppText variant="caption" color="caption">
                {sentLabel}
              </AppText>
            ) : (
              <ClaimStatusLabel status={claim.status} />
            )}
          </>
        }
      />
      {isPending && <RowDivider />}
      {isPending && <ClaimFacts claim={claim} />}
    </PressableArea>
  );
});

const styles = StyleSheet.create({
  facts: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
