// One template's tasks, with the actions that assign, edit, duplicate and delete it.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { ONBOARDING_ICON } from '../../../components/onboarding/taskText';
import { TemplateTaskRow } from '../../../components/onboarding/TemplateTaskRow';
import { ConfirmedActionRow } from '../../../components/people/ConfirmedActionRow';
import {
  AppButton,
  HeadingCard,
  ListItem,
  ListSection,
  ListSkeleton,
  PageLayout,
  PageScrollView,
} from '../../../components/ui';
import { useDeleteTemplate, useTemplate } from '../../../hooks/useOnboarding';

export const OnboardingTemplateScreen = ({ navigation, route }) => {
  const { t } = useTranslation('onboarding');
  const { id } = route.params;
  const query = useTemplate(id);
  const deleteTemplate = useDeleteTemplate(id);
  const template = query.error?.isRefusal ? undefined : query.data;

  const openPdf = ({ title }, index) =>
    navigation.navigate('PdfViewer', {
      title,
      linkPath: `/onboarding-templates/${id}/pdf-link?taskIndex=${index}`,
    });
  const editTemplate = () => navigation.navigate('EditOnboardingTemplate', { template });
  const duplicateTemplate = () =>
    navigation.navigate('EditOnboardingTemplate', {
      template: { name: t('template.copyName', { name: template.name }), tasks: template.tasks },
    });
  const assignButton = (
    <AppButton
      icon="account-plus-outline"
      label={t('template.assign')}
      onPress={() => navigation.navigate('AssignOnboarding', { templateId: id })}
    />
  );

  return (
    <PageLayout
      title={t('template.title')}
      action={
        template && { icon: 'pencil-outline', label: t('template.edit'), onPress: editTemplate }
      }
      footer={template && assignButton}
      scroll={false}
    >
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary />}
        errorTitle={t('templates.errorTitle')}
      >
        {({ name, tasks }) => (
          <PageScrollView onRefresh={query.refetch}>
            <HeadingCard
              icon={ONBOARDING_ICON}
              caption={t('taskCount', { count: tasks.length })}
              title={name}
            />
            <ListSection title={t('template.tasks')} dividerInset="tile">
              {tasks.map((task, index) => (
                <TemplateTaskRow
                  key={index}
                  task={task}
                  onPress={task.document && (() => openPdf(task, index))}
                />
              ))}
            </ListSection>
            <ListSection dividerInset="icon">
              <ListItem
                title={t('template.duplicate')}
                icon="content-copy"
                hasChevron={false}
                onPress={duplicateTemplate}
              />
              <ConfirmedActionRow
                isDestructive
                namespace="onboarding"
                textKey="deleteTemplate"
                name={name}
                icon="trash-can-outline"
                mutation={deleteTemplate}
                onDone={navigation.goBack}
              />
            </ListSection>
          </PageScrollView>
        )}
      </QueryContent>
    </PageLayout>
  );
};
