// Onboarding: the employee's own checklist.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { Checklist } from '../../../components/onboarding/Checklist';
import { ONBOARDING_ICON } from '../../../components/onboarding/taskText';
import { ListEmptyState, ListSkeleton, PageLayout } from '../../../components/ui';
import { useGoHome } from '../../../hooks/useGoHome';
import { useChecklist } from '../../../hooks/useOnboarding';
import { getFirstName } from '../../../rules/names';

const getMessageKey = (openCount, taskCount) => {
  if (openCount === 0) {
    return 'finished';
  }
  if (openCount === taskCount) {
    return 'welcome';
  }
  return openCount < taskCount / 2 ? 'nearlyFinished' : 'started';
};

export const OnboardingScreen = () => {
  const { t } = useTranslation('onboarding');
  const query = useChecklist();
  const goHome = useGoHome();

  const formatMessage = ({ employee, items }) => {
    const count = items.filter(task => !task.completedAt).length;
    return t(`messages.${getMessageKey(count, items.length)}`, {
      count,
      name: getFirstName(employee.fullName),
    });
  };

  const emptyState = (
    <ListEmptyState
      icon={ONBOARDING_ICON}
      badgeIcon="check"
      title={t('emptyTitle')}
      message={t('emptyHint')}
      action={{ label: t('common:actions.backToHome'), onPress: goHome }}
    />
  );

  return (
    <PageLayout title={t('title')} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary />}
        errorTitle={t('errorTitle')}
        isEmpty={query.data?.items.length === 0}
        empty={emptyState}
      >
        {checklist => (
          <Checklist
            checklist={checklist}
            message={formatMessage(checklist)}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};
