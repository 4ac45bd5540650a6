// The company's onboarding templates, with the button that creates one.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTemplates } from '../../hooks/useOnboarding';
import { QueryContent } from '../common';
import { AppButton, GroupedList, IconTile, ListEmptyState, ListItem, PageFooter } from '../ui';
import { ONBOARDING_ICON } from './taskText';

export const TemplateList = () => {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const query = useTemplates();
  const newAction = {
    icon: 'plus',
    label: t('template.new'),
    onPress: () => navigation.navigate('EditOnboardingTemplate'),
  };

  const renderTemplate = ({ item }) => (
    <ListItem
      title={item.name}
      subtitle={t('taskCount', { count: item.taskCount })}
      leading={<IconTile icon={ONBOARDING_ICON} />}
      onPress={() => navigation.navigate('OnboardingTemplate', { id: item.id })}
    />
  );

  return (
    <QueryContent
      query={query}
      errorTitle={t('templates.errorTitle')}
      isEmpty={query.data?.items.length === 0}
      empty={
        <ListEmptyState
          icon={ONBOARDING_ICON}
          title={t('templates.emptyTitle')}
          message={t('templates.emptyHint')}
          action={newAction}
        />
      }
    >
      {({ items }) => (
        <>
          <GroupedList
            sections={[{ key: 'all', data: items }]}
            renderItem={renderTemplate}
            onRefresh={query.refetch}
          />
          <PageFooter>
            <AppButton {...newAction} />
          </PageFooter>
        </>
      )}
    </QueryContent>
  );
};
