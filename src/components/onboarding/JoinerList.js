// The progress of the employees whose checklist is unfinished, or finished.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useJoiners } from '../../hooks/useOnboarding';
import { QueryContent } from '../common';
import {
  AppButton,
  GroupedList,
  ListEmptyState,
  ListItem,
  PageFooter,
  PersonAvatar,
  ProgressTrack,
  StatusLabel,
} from '../ui';
import { formatStartDate, ONBOARDING_ICON } from './taskText';

const JoinerRow = ({ joiner, today }) => {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { employee, startDate, doneCount, taskCount, overdueCount } = joiner;
  const progressText = t('progress', { doneCount, totalCount: taskCount });

  return (
    <ListItem
      title={employee.fullName}
      subtitle={
        overdueCount > 0 ? (
          <StatusLabel tone="danger" label={t('joiners.overdue', { count: overdueCount })} />
        ) : (
          formatStartDate(startDate, today, t)
        )
      }
      leading={<PersonAvatar person={employee} />}
      trailing={t('joiners.count', { doneCount, taskCount })}
      onPress={() => navigation.navigate('OnboardingJoiner', { id: employee.id })}
    >
      {doneCount < taskCount && (
        <ProgressTrack progress={doneCount / taskCount} label={progressText} height={6} />
      )}
    </ListItem>
  );
};

/** `state` is open or finished. */
export const JoinerList = ({ state }) => {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const query = useJoiners(state === 'finished');
  const assignAction = {
    icon: 'account-plus-outline',
    label: t('assign.title'),
    onPress: () => navigation.navigate('AssignOnboarding'),
  };

  return (
    <QueryContent
      query={query}
      errorTitle={t('joiners.errorTitle')}
      isEmpty={query.items.length === 0}
      empty={
        <ListEmptyState
          icon={ONBOARDING_ICON}
          title={t(`joiners.${state}Empty`)}
          message={t('joiners.emptyHint')}
          action={assignAction}
        />
      }
    >
      {() => (
        <>
          <GroupedList
            sections={[{ key: state, data: query.items }]}
            keyExtractor={joiner => joiner.employee.id}
            renderItem={({ item }) => <JoinerRow joiner={item} today={query.firstPage.today} />}
            paging={query}
            onRefresh={query.refetch}
          />
          <PageFooter>
            <AppButton {...assignAction} />
          </PageFooter>
        </>
      )}
    </QueryContent>
  );
};
