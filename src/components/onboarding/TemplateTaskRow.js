// A template's task, with its due date relative to the start date.
import { useTranslation } from 'react-i18next';

import { IconTile, ListItem } from '../ui';
import { formatOffset, TASK_ICONS } from './taskText';

export const TemplateTaskRow = ({ task, onPress }) => {
  const { t } = useTranslation('onboarding');
  const details = [
    formatOffset(task.offsetDays, t),
    task.document && 'PDF',
    task.fields && t('fieldCount', { count: task.fields.length }),
  ];
  return (
    <ListItem
      title={task.title}
      subtitle={details.filter(Boolean)}
      leading={<IconTile icon={TASK_ICONS[task.type]} />}
      onPress={onPress}
    />
  );
};
