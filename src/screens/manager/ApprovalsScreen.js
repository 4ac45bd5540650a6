// Approvals: the requests that wait for a manager or an HR admin, and those they have decided.
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalFilters } from '../../components/approval/ApprovalFilters';
import { listEnabledKinds } from '../../components/approval/approvalKinds';
import { ApprovalList } from '../../components/approval/ApprovalList';
import { ApprovalListSkeleton } from '../../components/approval/ApprovalListSkeleton';
import { QueryContent } from '../../components/common';
import { PageLayout } from '../../components/ui';
import { getModule, isModuleEnabled } from '../../config/modules';
import { useApprovals } from '../../hooks/useApprovals';
import { useHome } from '../../hooks/useHome';

const FILTERS_BY_VIEW = {
  pending: { state: 'pending', scope: 'mine' },
  company: { state: 'pending', scope: 'company' },
  decided: { state: 'decided', scope: 'mine' },
};
const VIEWS_BY_ROLE = {
  manager: ['pending', 'decided'],
  hr_admin: ['pending', 'company', 'decided'],
};

export const ApprovalsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('approvals');
  const home = useHome().data;
  const [view, setView] = useState('pending');
  const kinds = listEnabledKinds(home.modules);
  const kind = kinds.includes(route.params?.kind) ? route.params.kind : kinds[0];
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
        views={VIEWS_BY_ROLE[home.employee.role]}
        view={view}
        onKindChange={value => navigation.setParams({ kind: value })}
        onViewChange={setView}
      />
      <QueryContent query={query} skeleton={<ApprovalListSkeleton />} errorTitle={t('errorTitle')}>
        {() => (
          <ApprovalList
            query={query}
            kind={kind}
            view={view}
            onViewChange={setView}
            onOpen={openApproval}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};
