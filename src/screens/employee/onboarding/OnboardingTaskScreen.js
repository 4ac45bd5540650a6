// One task: a form while it is open for its owner, and otherwise a record with HR's actions.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { SendBackButton } from '../../../components/onboarding/SendBackButton';
import { TaskContent } from '../../../components/onboarding/TaskContent';
import { TaskFormPage } from '../../../components/onboarding/TaskFormPage';
import { TaskSubmission } from '../../../components/onboarding/TaskSubmission';
import { ConfirmedActionRow } from '../../../components/people/ConfirmedActionRow';
import { ListSection, ListSkeleton, PageLayout, PageScrollView } from '../../../components/ui';
import { useHome } from '../../../hooks/useHome';
import { useDeleteTask, useOnboardingTask } from '../../../hooks/useOnboarding';

export const OnboardingTaskScreen = ({ navigation, route }) => {
  const { t } = useTranslation('onboarding');
  const { employee: viewer } = useHome().data;
  const query = useOnboardingTask(route.params.id);
  const deleteTask = useDeleteTask(route.params.id);
  const detail = query.error?.isRefusal ? undefined : query.data;
  const isDone = Boolean(detail?.task.completedAt);
  const isOwner = detail?.employee.id === viewer.id;

  if (isOwner && !isDone) {
    // The key restarts the form if a cached task turns out to have been sent back with answers.
    return <TaskFormPage key={detail.task.sendBackReason} detail={detail} />;
  }
  return (
    <PageLayout
      title={detail && !isOwner ? detail.employee.fullName : t('title')}
      footer={isDone && viewer.role === 'hr_admin' && <SendBackButton detail={detail} />}
      scroll={false}
    >
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary rowCounts={[2]} />}
        errorTitle={t('task.errorTitle')}
      >
        {() => (
          <PageScrollView onRefresh={query.refetch}>
            <TaskContent detail={detail} />
            <TaskSubmission detail={detail} isOwner={isOwner} />
            {!isDone && (
              <ListSection>
                <ConfirmedActionRow
                  isDestructive
                  namespace="onboarding"
                  textKey="removeTask"
                  name={detail.task.title}
                  icon="trash-can-outline"
                  mutation={deleteTask}
                  onDone={navigation.goBack}
                />
              </ListSection>
            )}
          </PageScrollView>
        )}
      </QueryContent>
    </PageLayout>
  );
};
