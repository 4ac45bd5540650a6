// One of the employee's own claims, with what they can still do with it.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { ClaimFooter } from '../../../components/expense/ClaimFooter';
import { ClaimSummary } from '../../../components/expense/ClaimSummary';
import { ClaimTimeline } from '../../../components/expense/ClaimTimeline';
import { InlineMessage, ListSkeleton, PageLayout, PageScrollView } from '../../../components/ui';
import { useExpenseClaim } from '../../../hooks/useExpenses';
import { useHome } from '../../../hooks/useHome';

export const ClaimScreen = ({ route }) => {
  const { t } = useTranslation('expenses');
  const query = useExpenseClaim(route.params.id);
  const ownId = useHome().data.employee.id;
  return (
    <PageLayout title={t('approvals:expense.detailTitle')} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary rowCounts={[3]} />}
        errorTitle={t('errorTitle')}
      >
        {claim => (
          <>
            <PageScrollView onRefresh={query.refetch}>
              {claim.isDuplicate && <InlineMessage tone="warning" message={t('duplicate.own')} />}
              <ClaimSummary claim={claim} />
              {claim.status === 'draft' ? (
                <InlineMessage tone="info" icon="lock-outline" message={t('draftHint')} />
              ) : (
                <ClaimTimeline claim={claim} />
              )}
            </PageScrollView>
            {claim.employeeId === ownId && <ClaimFooter claim={claim} />}
          </>
        )}
      </QueryContent>
    </PageLayout>
  );
};
