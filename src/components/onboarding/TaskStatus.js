// When a task is due or was done. Only a status that needs attention, or success, has a colour.
import { useTranslation } from 'react-i18next';

import { formatDate, formatTimestamp } from '../../i18n';
import { getTaskStatus } from '../../rules/onboardingTasks';
import { AppText, StatusLabel } from '../ui';

const TONES = { done: 'success', overdue: 'danger', dueToday: 'warning', dueSoon: 'warning' };

export const TaskStatus = ({ task, today }) => {
  const { t } = useTranslation('onboarding');
  const status = getTaskStatus(task, today);
  const date = task.completedAt
    ? formatTimestamp(task.completedAt, 'dateTimeYear')
    : formatDate(task.dueDate, 'weekdayShortDayMonthShort');
  const label = t(`status.${status}`, { date });

  return TONES[status] ? (
    <StatusLabel tone={TONES[status]} label={label} />
  ) : (
    <AppText variant="secondary" color="textSecondary">
      {label}
    </AppText>
  );
};
