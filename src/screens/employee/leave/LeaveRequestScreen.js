// One of the employee's own leave requests, with Cancel while that is allowed.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { CancelLeaveFooter } from '../../../components/leave/CancelLeaveFooter';
import { LeaveRequestDetail } from '../../../components/leave/LeaveRequestDetail';
import { ListSkeleton, PageLayout, PageScrollView } from '../../../components/ui';
import { useLeaveRequest } from '../../../hooks/useLeave';

export const LeaveRequestScreen = ({ navigation, route }) => {
  const { t } = useTranslation('leave');
  const query = useLeaveRequest(route.params.id);
  return (
    <PageLayout title={t('detail.title')} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary rowCounts={[3]} />}
        errorTitle={t('detail.errorTitle')}
      >
        {detail => (
          <>
            <PageScrollView onRefresh={query.refetch}>
              <LeaveRequestDetail detail={detail} />
            </PageScrollView>
            {detail.canCancel && (
              <CancelLeaveFooter request={detail.request} onCancelled={navigation.goBack} />
            )}
          </>
        )}
      </QueryContent>
    </PageLayout>
  );
};
