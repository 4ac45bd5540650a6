// What a task asks for: its title, due date, PDF and text, and why HR sent it back.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { PdfRow } from '../document/PdfRow';
import { AppText, HeadingCard, InlineMessage } from '../ui';
import { TaskStatus } from './TaskStatus';
import { TASK_ICONS } from './taskText';

export const TaskContent = ({ detail: { task, today, description, documentName } }) => {
  const { t } = useTranslation('onboarding');
  return (
    <>
      {task.sendBackReason && (
        <InlineMessage tone="warning" title={`${t('sentBack')}.`} message={task.sendBackReason} />
      )}
      <HeadingCard
        icon={TASK_ICONS[task.type]}
        caption={t(`types.${task.type}`)}
        title={task.title}
        status={<TaskStatus task={task} today={today} />}
      >
        {description !== '' && (
          <AppText selectable style={styles.description}>
            {description}
          </AppText>
        )}
        {documentName && (
          <PdfRow
            fileName={documentName}
            title={task.title}
            linkPath={`/onboarding-tasks/${task.id}/pdf-link`}
          />
        )}
      </HeadingCard>
    </>
  );
};

const styles = StyleSheet.create({
  description: { padding: spacing.lg },
});
