// One employee's checklist, for HR admins.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { Checklist } from '../../../components/onboarding/Checklist';
import { formatStartDate, ONBOARDING_ICON } from '../../../components/onboarding/taskText';
import { AppButton, ListEmptyState, ListSkeleton, PageLayout } from '../../../components/ui';
import { useChecklist } from '../../../hooks/useOnboarding';

export const OnboardingJoinerScreen = ({ navigation, route }) => {
  const { t } = useTranslation('onboarding');
  const query = useChecklist(route.params.id);
  const employee = query.data?.employee;
  const hasTasks = query.data?.items.length > 0;
  const assignAction = {
    icon: 'plus',
    label: t('assign.title'),
    onPress: () => navigation.navigate('AssignOnboarding', { employee }),
  };

  return (
    <PageLayout
      title={employee?.fullName ?? t('title')}
      footer={hasTasks && <AppButton variant="secondary" {...assignAction} />}
      scroll={false}
    >
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary />}
        errorTitle={t('joiners.errorTitle')}
        isEmpty={!hasTasks}
        empty={
          <ListEmptyState
            icon={ONBOARDING_ICON}
            title={t('joiners.noTasks')}
            message={t('assign.hint')}
            action={assignAction}
          />
        }
      >
        {checklist => (
          <Checklist
            checklist={checklist}
            message={formatStartDate(checklist.startDate, checklist.today, t)}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};
