// Approvals: the requests that wait for a manager or an HR admin, and those they have decided.
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalFilters } from '../../components/approval/ApprovalFilters';
import { listEnabledKinds } from '../../components/approval/approvalKinds';
import { ApprovalList } from '../../components/approval/ApprovalList';
import { ApprovalListSkeleton } from '../../components/approval/ApprovalListSkeleton';
import { QueryContent } from '../../components/common';
import { PaymentList } from '../../components/expense/PaymentList';
import { PageLayout } from '../../components/ui';
import { getModule, isModuleEnabled } from '../../config/modules';
import { useApprovals } from '../../hooks/useApprovals';
import { useHome } from '../../hooks/useHome';

const FILTERS_BY_VIEW = {
  pending: { state: 'pending', scope: 'mine' },
  // The payments have their own query. This one supplies the counts in the tabs.
  toPay: { state: 'pending', scope: 'mine' },
  company: { state: 'pending', scope: 'company' },
  decided: { state: 'decided', scope: 'mine' },
};

const listViews = (role, kind) => {
  if (role !== 'hr_admin') {
    return ['pending', 'decided'];
  }
  return ['pending', ...(kind === 'expense' ? ['toPay'] : []), 'company', 'decided'];
};

// Without a choice, the first kind that has a pending request saves a tap.
const findInitialKind = (kinds, summary) =>
  kinds.find(kind => summary.approvals?.[`${kind}Count`] > 0) ?? kinds[0];

export const ApprovalsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('approvals');
  const home = useHome().data;
  const [selectedView, setView] = useState('pending');
  const kinds = listEnabledKinds(home.modules);
  const [initialKind] = useState(() => findInitialKind(kinds, home.summary));
  const kind = [route.params?.kind, initialKind, kinds[0]].find(name => kinds.includes(name));
  const views = listViews(home.employee.role, kind);
  const view = views.includes(selectedView) ? selectedView : 'pending';
  const query = useApprovals({ kind, ...FILTERS_BY_VIEW[view] });

  const openApproval = useCallback(id => navigation.navigate('Approval', { id }), [navigation]);
  const teamCalendar = getModule('teamCalendar');
  const calendarAction = isModuleEnabled(teamCalendar, home) && {
    icon: teamCalendar.icon,
    label: t('leave:team.title'),
    onPress: () => navigation.navigate(teamCalendar.route),
  };

  return (
    <PageLayout title={t('title')} action={calendarAction} scroll={false}>
      <ApprovalFilters
        kinds={kinds}
        kind={kind}
        counts={query.firstPage?.counts}
        views={views}
        view={view}
        onKindChange={value => navigation.setParams({ kind: value })}
        onViewChange={setView}
      />
      {view === 'toPay' ? (
        <PaymentList onShowPending={() => setView('company')} />
      ) : (
        <QueryContent
          query={query}
          skeleton={<ApprovalListSkeleton />}
          errorTitle={t('errorTitle')}
        >
          {() => (
            <ApprovalList
              key={`${kind}:${view}`}
              query={query}
              kind={kind}
              view={view}
              onViewChange={setView}
              onOpen={openApproval}
            />
          )}
        </QueryContent>
      )}
    </PageLayout>
  );
};
