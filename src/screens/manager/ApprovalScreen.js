// One request of any kind, with Reject and Approve while the employee may decide it.
import { useTranslation } from 'react-i18next';

import { APPROVAL_KINDS } from '../../components/approval/approvalKinds';
import { DecisionFooter } from '../../components/approval/DecisionFooter';
import { QueryContent } from '../../components/common';
import { ListSkeleton, PageLayout, PageScrollView } from '../../components/ui';
import { useApproval } from '../../hooks/useApprovals';

export const ApprovalScreen = ({ navigation, route }) => {
  const { t } = useTranslation('approvals');
  const { id, isFromCalendar } = route.params;
  const query = useApproval(id);
  const kind = query.data?.approval.kind;
  const Detail = APPROVAL_KINDS[kind]?.Detail;

  const returnToList = () => {
    // The approver may have left the screen while the decision was being sent.
    if (navigation.isFocused()) {
      navigation.popTo(isFromCalendar ? 'TeamCalendar' : 'Approvals', { kind });
    }
  };

  return (
    <PageLayout title={t(kind ? `${kind}.detailTitle` : 'detailTitle')} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary rowCounts={[2]} />}
        errorTitle={t('detailErrorTitle')}
      >
        {({ approval, canDecide, today }) => (
          <>
            <PageScrollView onRefresh={query.refetch}>
              <Detail approval={approval} today={today} />
            </PageScrollView>
            {canDecide && <DecisionFooter approval={approval} onSettled={returnToList} />}
          </>
        )}
      </QueryContent>
    </PageLayout>
  );
};
