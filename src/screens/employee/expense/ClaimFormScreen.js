// New claim, or Edit claim for the parameter `claimId` or `outboxId`.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { ClaimForm } from '../../../components/expense/ClaimForm';
import { PageLayout } from '../../../components/ui';
import { useExpenseClaim } from '../../../hooks/useExpenses';
import { useEditedItem } from '../../../hooks/useOutbox';

const StoredClaimForm = ({ claimId }) => {
  const { t } = useTranslation('expenses');
  return (
    <QueryContent query={useExpenseClaim(claimId)} errorTitle={t('errorTitle')}>
      {claim => <ClaimForm claim={claim} />}
    </QueryContent>
  );
};

export const ClaimFormScreen = ({ route }) => {
  const { t } = useTranslation('expenses');
  const { claimId, outboxId } = route.params ?? {};
  const editedItem = useEditedItem(outboxId);
  const title = t(claimId || editedItem ? 'editClaim' : 'newClaim');
  return (
    <PageLayout title={title} leading="close" scroll={false}>
      {claimId ? <StoredClaimForm claimId={claimId} /> : <ClaimForm editedItem={editedItem} />}
    </PageLayout>
  );
};
