// A checklist's progress, its open tasks by due date, and its completed tasks.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '../../i18n';
import { splitTasks } from '../../rules/onboardingTasks';
import { GroupedList, IconTile, ListItem, ProgressCard, StatusLabel } from '../ui';
import { TaskStatus } from './TaskStatus';
import { TASK_ICONS } from './taskText';

const TaskRow = ({ task, today }) => {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const openTask = () => navigation.navigate('OnboardingTask', { id: task.id });

  if (task.completedAt) {
    return (
      <ListItem
        title={task.title}
        titleColor="textSecondary"
        leading={<IconTile icon="check" tone="solid" size={24} isRound />}
        trailing={formatTimestamp(task.completedAt, 'dayMonthShort')}
        hasChevron={false}
        accessibilityHint={t('sections.done')}
        onPress={openTask}
      />
    );
  }
  return (
    <ListItem
      title={task.title}
      subtitle={
        task.sendBackReason ? (
          <StatusLabel tone="danger" label={t('sentBack')} />
        ) : (
          <TaskStatus task={task} today={today} />
        )
      }
      leading={<IconTile icon={TASK_ICONS[task.type]} />}
      onPress={openTask}
    />
  );
};

/** `message` is the sentence under the progress. */
export const Checklist = ({ checklist: { items, today }, message, onRefresh }) => {
  const { t } = useTranslation('onboarding');
  const { openTasks, doneTasks } = splitTasks(items);
  const counts = { doneCount: doneTasks.length, totalCount: items.length };

  return (
    <GroupedList
      header={<ProgressCard title={t('progress', counts)} message={message} {...counts} />}
      sections={[
        { key: 'open', title: t('sections.open'), data: openTasks },
        { key: 'done', title: t('sections.done'), data: doneTasks, dividerInset: 'icon' },
      ]}
      renderItem={({ item }) => <TaskRow task={item} today={today} />}
      onRefresh={onRefresh}
    />
  );
};
