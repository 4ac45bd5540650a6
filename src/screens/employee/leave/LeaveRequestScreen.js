// A leave request, with Cancel for its owner while that is allowed, and for an HR admin.
import { useTranslation } from 'react-i18next';

import { CancelOnBehalfFooter } from '../../../components/allowance/CancelOnBehalfFooter';
import { QueryContent } from '../../../components/common';
import { CancelLeaveFooter } from '../../../components/leave/CancelLeaveFooter';
import { LeaveRequestDetail } from '../../../components/leave/LeaveRequestDetail';
import { ListSkeleton, PageLayout, PageScrollView } from '../../../components/ui';
import { useHome } from '../../../hooks/useHome';
import { useLeaveRequest } from '../../../hooks/useLeave';
import { usesAllowance } from '../../../rules/leaveStatus';

export const LeaveRequestScreen = ({ navigation, route }) => {
  const { t } = useTranslation('leave');
  const query = useLeaveRequest(route.params.id);
  const user = useHome().data.employee;
  // The owner is missing while the data comes from the user's own list.
  const owner = query.data?.employee ?? user;
  const isOwn = owner.id === user.id;
  return (
    <PageLayout title={isOwn ? t('detail.title') : owner.fullName} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary rowCounts={[3]} />}
        errorTitle={t('detail.errorTitle')}
      >
        {detail => (
          <>
            <PageScrollView onRefresh={query.refetch}>
              <LeaveRequestDetail detail={detail} isOwn={isOwn} />
            </PageScrollView>
            {detail.canCancel && (
              <CancelLeaveFooter request={detail.request} onCancelled={navigation.goBack} />
            )}
            {!isOwn && user.role === 'hr_admin' && usesAllowance(detail.request) && (
              <CancelOnBehalfFooter
                request={detail.request}
                employee={owner}
                onCancelled={navigation.goBack}
              />
            )}
          </>
        )}
      </QueryContent>
    </PageLayout>
  );
};
